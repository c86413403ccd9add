import { expect, newBusiness, newStudent, ok, publishAdvert, test } from './support';
import { button, jobCard, option, shift } from './support/jobs';

const savedWeek = async (student) => (await ok(student.get('/me'))).student.availability;

async function centreOf(page, slot) {
  const { x, y, width, height } = await page.getByTestId(`slot-${slot}`).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * A real touch, which the browser may take for a scroll. With `hold`, it waits for painting to start.
 * With `until`, it rests at its end until the stroke shows those times.
 */
async function dragFinger(page, fromSlot, end, { hold, until = undefined }) {
  const from = await centreOf(page, fromSlot);
  const to = typeof end === 'string' ? await centreOf(page, end) : { ...from, ...end };
  const surface = page.getByTestId('paint-surface');
  const device = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => device.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', from);
  if (hold) await expect(surface).toContainText('–');
  for (const part of [0.25, 0.5, 0.75, 1]) {
    await touch('touchMove', { x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part });
  }
  if (until) await expect(surface).toContainText(until);
  await touch('touchEnd');
}

test('the grid paints and erases by touch, undoes, copies a day, and lets a swipe scroll', async ({
  server,
  openApp,
}) => {
  const student = await newStudent(server, { availability: [shift(6, '10:00', '11:00')] });
  const page = await openApp(student, '/availability', { isMobile: true });
  await page.getByTestId('slot-0-08:00').tap();
  await expect(button(page, 'Monday: 08:00–08:30')).toBeAttached();

  const before = await centreOf(page, '0-08:00');
  await dragFinger(page, '1-12:30', '1-09:00', { hold: true });
  await expect(button(page, 'Tuesday: 09:00–13:00')).toBeAttached();
  expect(await centreOf(page, '0-08:00')).toEqual(before);
  await dragFinger(page, '1-10:00', '1-10:30', { hold: true });
  await expect(button(page, 'Tuesday: 09:00–10:00, 11:00–13:00')).toBeAttached();
  await dragFinger(page, '2-13:00', '5-13:00', { hold: false });
  await expect(page.getByText('6.5 h free a week')).toBeVisible();
  // Clicks, since the browser drops a tap that comes right after a flick.
  await button(page, 'Undo').click();
  await expect(page.getByText('4.5 h free a week')).toBeVisible();

  await button(page, 'Edit or copy Tuesday').click();
  await button(page, 'Until: half an hour later').click();
  await button(page, 'Add 16:00–20:30').click();
  await button(page, 'Remove 09:00–10:00').click();
  await option(page, 'Sunday').click();
  await button(page, 'Copy').click();

  // With the page's timers stopped, a busy machine cannot turn the swipe into a hold.
  const top = (await centreOf(page, '3-07:00')).y;
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await dragFinger(page, '3-12:00', '3-07:00', { hold: false });
  await page.clock.resume();
  await expect.poll(async () => (await centreOf(page, '3-07:00')).y).toBeLessThan(top);

  await button(page, 'Save availability').click();
  await expect
    .poll(() => savedWeek(student))
    .toEqual([
      shift(0, '08:00', '08:30'),
      ...[1, 6].flatMap((day) => [shift(day, '11:00', '13:00'), shift(day, '16:00', '20:30')]),
    ]);
});

test('on a small phone, a stroke scrolls the grid from its edges, under Undo and the day names', async ({
  server,
  openApp,
}) => {
  const student = await newStudent(server, { availability: [shift(6, '10:00', '11:00')] });
  const page = await openApp(student, '/availability', {
    isMobile: true,
    viewport: { width: 320, height: 568 },
  });
  const cell = await page.getByTestId('slot-0-08:00').boundingBox();
  expect(Math.min(cell.width, cell.height)).toBeGreaterThanOrEqual(24);

  const save = await button(page, 'Save availability').boundingBox();
  await dragFinger(page, '0-08:00', { y: save.y - 20 }, { hold: true, until: '08:00–24:00' });
  await expect(button(page, 'Monday: 08:00–24:00')).toBeAttached();
  await expect(page.getByTestId('slot-0-23:00')).toBeInViewport();
  await expect(button(page, 'Undo')).toBeInViewport({ ratio: 1 });
  await button(page, 'Undo').tap();
  await expect(button(page, 'Monday: Not free')).toBeAttached();

  const name = await button(page, 'Edit or copy Tuesday').boundingBox();
  await dragFinger(page, '1-21:00', { y: name.y + name.height }, { hold: true, until: '07:00–21:30' });
  await expect(button(page, 'Tuesday: 07:00–21:30')).toBeAttached();
});

test('Scenario 2: Friday until midnight reloads unchanged and fits a shift until midnight', async ({
  server,
  openApp,
}) => {
  const lateFriday = [shift(4, '20:00', '24:00')];
  const advert = await publishAdvert(await newBusiness(server), { shifts: lateFriday });
  const student = await newStudent(server);
  const page = await openApp(student, `/job/${advert.id}`, { hasTouch: false });
  await button(page, 'Edit my availability').click();
  await button(page, 'Clear the week').click();
  await button(page, 'Save availability').click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await button(page, 'Back').click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await button(page, 'Cancel').click();

  await page.getByTestId('slot-4-23:30').scrollIntoViewIfNeeded();
  await page.getByTestId('slot-4-20:00').hover();
  await page.mouse.down();
  const end = await centreOf(page, '4-23:30');
  await page.mouse.move(end.x, end.y, { steps: 4 });
  await page.mouse.up();
  await button(page, 'Save availability').click();
  await expect(page.getByText('Friday 20:00–24:00', { exact: true })).toBeVisible();
  expect(await savedWeek(student)).toEqual(lateFriday);

  await page.goto('/app/jobs');
  await option(page, 'Fits my availability').click();
  await expect(option(page, 'Fits my availability')).toHaveAccessibleName(/, 1$/);
  await expect(jobCard(page, 'Weekend barista')).toContainText('Fits your week');
  await page.goto('/app/availability');
  await expect(button(page, 'Friday: 20:00–24:00')).toBeAttached();
});
