import { expect, newBusiness, newStudent, ok, publishAdvert, test } from './support';
import { button, expectJobs, jobCard, option, shift } from './support/jobs';

const [BARISTA, WAITER, TUTOR] = ['Morning barista', 'Evening waiter', 'Maths tutor'];
const ALL = [WAITER, BARISTA, TUTOR];

/** She lives in the Poble-sec; the waiter fits whole, the barista in part, and the tutor not at all. */
async function town(server) {
  const business = await newBusiness(server);
  await publishAdvert(business, {
    title: WAITER,
    type: 'bar_restaurant',
    neighbourhood: 'n11',
    payPerHour: 10,
    shifts: [shift(4, '19:00', '23:00')],
  });
  const barista = await publishAdvert(business, {
    title: BARISTA,
    questions: ['Have you used an espresso machine?'],
    shifts: [shift(0, '09:00', '13:00'), shift(1, '09:00', '13:00')],
  });
  await publishAdvert(business, {
    title: TUTOR,
    type: 'tutoring',
    neighbourhood: 'n04',
    payPerHour: 18,
    shifts: [shift(2, '16:00', '18:00')],
  });
  const student = await newStudent(server, {
    neighbourhood: 'n11',
    availability: [shift(0, '08:00', '14:00'), shift(1, '10:30', '14:00'), shift(4, '18:00', '24:00')],
  });
  return { business, barista, student };
}

test('Acceptance 9: Tuesday, Gràcia and the fit filter give the empty state when she is busy on Tuesday', async ({
  server,
  openApp,
}) => {
  await publishAdvert(await newBusiness(server), { title: BARISTA });
  const page = await openApp(
    await newStudent(server, { availability: [shift(0, '09:00', '14:00')] }),
    '/jobs',
  );
  await option(page, 'Tuesday').click();
  await button(page, 'Filters (1)').click();
  await button(page, 'Neighbourhoods').click();
  await page.getByLabel('Search neighbourhoods').fill('gracia');
  await option(page, 'All of Gràcia').click();
  await button(page, 'Show 1 job').click();
  await button(page, 'Filters (2)').click();
  await option(page, 'Fits my availability').click();

  await expect(page.getByText('No jobs match – widen filters')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Any / })).toHaveCount(1);
  await button(page, 'Any fit: 1 job').click();
  await expect(option(page, 'Fits my availability')).not.toBeChecked();
  await expect(jobCard(page, BARISTA)).toContainText('0% fit');
});

test('each filter and sort narrows the list, shows its count, and survives a restart', async ({
  server,
  openApp,
}) => {
  const page = await openApp((await town(server)).student, '/jobs');
  await expectJobs(page, ALL);
  await expect(jobCard(page, BARISTA)).toBeInViewport({ ratio: 1 });
  await expect(jobCard(page, BARISTA)).toHaveAccessibleName(
    /11\.50 €\/h, 81% fit, Monday fits, Tuesday clashes/,
  );
  await button(page, 'Filters').click();

  for (const [name, title] of [
    ['Monday', BARISTA],
    ['Tutoring', TUTOR],
    ['Fits my availability', WAITER],
    ['Morning', BARISTA],
    ['Afternoon', TUTOR],
    ['Evening', WAITER],
    ['My neighbourhood', WAITER],
  ]) {
    await expect(option(page, name)).toHaveAccessibleName(`${name}, 1`);
    await option(page, name).click();
    await expectJobs(page, [title]);
    await option(page, name).click();
    await expect(page.getByTestId('job-total')).toHaveText('3 jobs');
  }

  await page.getByLabel('Starts from').fill('16:00');
  await expectJobs(page, [WAITER, TUTOR]);
  await page.getByLabel('Starts by').fill('15:00');
  await expect(page.getByText('Choose a time later than the first.')).toBeVisible();
  await page.getByLabel('Starts by').fill('16:00');
  await expectJobs(page, [TUTOR]);
  await button(page, 'Clear filters').click();

  await button(page, 'Neighbourhoods').click();
  for (const [typed, name] of [
    ['born', 'Sant Pere, Santa Caterina i la Ribera .El Born.'],
    ['poble sec', 'El Poble.sec'],
  ]) {
    await page.getByLabel('Search neighbourhoods').fill(typed);
    await option(page, name).click();
  }
  await button(page, 'Show 2 jobs').click();
  await page.getByRole('radio', { name: 'Highest pay' }).click();
  await expectJobs(page, [TUTOR, WAITER]);

  await page.reload();
  await expectJobs(page, [TUTOR, WAITER]);
  await page.getByRole('button', { name: /^Remove Sant Pere/ }).click();
  await expectJobs(page, [WAITER]);
  await button(page, 'Filters (1)').click();
  await button(page, 'Clear filters').click();
  await page.getByRole('radio', { name: 'Newest' }).click();
  await button(page, 'Filters').click();
  await expectJobs(page, [TUTOR, BARISTA, WAITER]);
});

test('the old list stays while a search is slow, and a slow answer never replaces a newer one', async ({
  server,
  openApp,
}) => {
  const page = await openApp((await town(server)).student, '/jobs');
  await expectJobs(page, ALL);
  const held = new Promise((resolve) => void page.route(/\/adverts\?day=0$/, (route) => void resolve(route)));
  await option(page, 'Monday').click();
  const slow = await held;
  const spinner = page.getByRole('progressbar', { name: 'Loading' });
  await expect(spinner).toBeVisible();
  await expectJobs(page, ALL);
  await option(page, 'Wednesday').click();
  await expectJobs(page, [BARISTA, TUTOR]);
  await expect(spinner).toBeHidden();
  await slow.continue();
  await expect(page.getByTestId('job-total')).toHaveText('2 jobs');
});

test('Job detail opens from the card, names each clash, and follows a change of availability', async ({
  server,
  openApp,
}) => {
  const { student, barista, business } = await town(server);
  const page = await openApp(student, '/jobs');
  const held = new Promise(
    (resolve) => void page.route(`**/adverts/${barista.id}`, (route) => void resolve(route), { times: 1 }),
  );
  await jobCard(page, BARISTA).click();
  await expect(page.getByText('Tue 09:00–10:30 is outside your availability')).toBeVisible();
  await expect(page.getByText('92.00 € a week, before tax')).toBeVisible();
  await (await held).continue();
  await expect(page.getByText('Have you used an espresso machine?')).toBeVisible();
  await expect(button(page, 'Apply')).toBeInViewport();

  await button(page, 'Edit my availability').click();
  await option(page, 'Weekday mornings').click();
  await button(page, 'Save availability').click();
  await expect(page.getByText('You are free for every shift.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(jobCard(page, BARISTA)).toContainText('Fits your week');
  await expectJobs(page, [BARISTA, WAITER, TUTOR]);

  const long = await publishAdvert(business, {
    shifts: [0, 1, 2, 3].map((day) => shift(day, '06:00', '14:00')),
  });
  await page.goto(`/app/job/${long.id}`);
  await expect(page.getByText(/over the 30 hours a week/)).toBeVisible();
  await expect(page.getByText(/Availability starts at 07:00/)).toBeVisible();
  await ok(student.post('/blocks', { blockedId: business.id }));
  await page.reload();
  await expect(page.getByText('This job is no longer available')).toBeVisible();
});

test('the list pages to its end, keeps its place on coming back, and marks what she applied for', async ({
  server,
  openApp,
}) => {
  const [business, student] = await Promise.all([newBusiness(server), newStudent(server)]);
  await publishAdvert(business, { title: 'The oldest job' });
  for (let number = 0; number < 24; number++) await publishAdvert(business);
  const page = await openApp(student, '/jobs');
  const oldest = jobCard(page, 'The oldest job');
  await page.getByTestId('job-card').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(oldest).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await oldest.click();
  await button(page, 'Apply').click();
  await expect(page.getByText('Already applied')).toBeVisible();
  await button(page, 'Back').click();
  await expect(oldest).toContainText('Applied');
  await expect(oldest).toBeInViewport();
  await page.getByRole('tab', { name: /Applications/ }).click();
  await expect(page.getByRole('button', { name: 'Filters' })).toHaveCount(0);
  await page.getByRole('tab', { name: /Jobs/ }).click();
  await expect(oldest).toBeInViewport();
});

test('Scenario 3: a Sunday shift stays on Sunday for a phone in New York', async ({ server, openApp }) => {
  const advert = await publishAdvert(await newBusiness(server), {
    title: BARISTA,
    shifts: [shift(6, '10:00', '14:00')],
  });
  expect(advert.shifts).toEqual([shift(6, '10:00', '14:00')]);
  const page = await openApp(await newStudent(server), '/jobs', {
    locale: 'en-US',
    timezoneId: 'America/New_York',
  });
  // Friday evening in New York is already Saturday in Barcelona.
  await page.clock.setFixedTime('2030-01-05T01:00:00Z');
  await page.reload();
  await expect(jobCard(page, BARISTA)).toContainText('Tomorrow 10:00–14:00');
  await option(page, 'Monday').click();
  await expect(page.getByText('No jobs match – widen filters')).toBeVisible();
  await option(page, 'Sunday').click();
  await jobCard(page, BARISTA).click();
  await expect(page.getByText('Sunday 10:00–14:00')).toBeVisible();
});
