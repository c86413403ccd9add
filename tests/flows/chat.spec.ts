import { checkScreen, expect, ok, signInReviewer, test } from './support';
import {
  appliedPair,
  bubble,
  chattingPair,
  faultyLink,
  field,
  readUpTo,
  recordBanners,
  say,
  sendButton,
  shownTexts,
  tapLastBanner,
  tick,
  write,
} from './support/chat';

const tab = (page, name) => page.getByRole('tab', { name });
const READ_ONLY = 'This chat is read-only.';

test('Acceptance 7: shortlisting pushes to the student and opens a chat for both', async ({
  server,
  openApp,
}) => {
  const { student, business, application, move } = await appliedPair(server);
  const hers = await openApp(student, '/messages');
  const banners = await recordBanners(hers);
  await faultyLink(hers);
  const theirs = await openApp(business, `/hiring/${application.id}`);
  await expect(hers.getByText('No chats yet')).toBeVisible();
  await checkScreen(hers, 'messages-empty');

  await theirs.getByRole('button', { name: 'Shortlist' }).click();
  await expect.poll(() => banners).toContain('Shortlisted: Cafè del Sol · Weekend barista');
  await expect(hers.getByTestId('thread')).toContainText('Cafè del Sol');
  await expect(tab(hers, 'Applications')).toContainText('1');

  await theirs.goto('/app/inbox');
  await theirs.getByTestId('thread').click();
  await expect(theirs.getByText('Say hello')).toBeVisible();
  await checkScreen(theirs, 'chat-empty');
  await write(theirs, 'Hola! Can you come this week?');
  await expect(tick(theirs, 'Hola! Can you come this week?', 'Sent')).toBeVisible();
  await expect(hers.getByRole('img', { name: '1 unread' })).toBeVisible();
  await expect(tab(hers, 'Messages')).toContainText('1');
  await checkScreen(hers, 'messages');

  await expect.poll(() => banners.at(-1)).toBe('New message: Cafè del Sol · Weekend barista');
  await tapLastBanner(hers);
  await expect(hers.getByText('Unread messages')).toBeVisible();
  await expect(tick(theirs, 'Hola! Can you come this week?', 'Read')).toBeVisible();
  await field(hers).fill('Yes!');
  await expect(theirs.getByText('typing…')).toBeVisible();
  await field(hers).press('Enter');
  await expect(bubble(theirs, 'Yes!')).toBeVisible();
  await write(theirs, 'Find us at https://example.com/map, not javascript:alert(1) <b>ok</b>');
  await expect(hers.getByTestId('bubble').getByRole('link')).toHaveText(['https://example.com/map']);

  const at = new Date(Date.now() + 2 * 86_400_000).toISOString();
  await move('interview', { at, place: 'Carrer de Verdi 1' });
  await expect(hers.getByTestId('application-strip')).toContainText(/Interview.*Carrer de Verdi 1/);
  await checkScreen(hers, 'chat');
  await hers.getByTestId('application-strip').click();
  await expect(hers).toHaveURL(new RegExp(application.id));
  await expect.poll(() => ok(student.get('/me/badges'))).toMatchObject({ messages: 0, applications: 0 });
  // None came twice across the reload, and none for the chat on screen.
  expect(
    banners.map((banner) => banner.split(':')[0]).filter((title) => title !== 'You are verified'),
  ).toEqual(['Shortlisted', 'New message', 'Interview']);
});

test('Acceptance 10: blocking in the chat makes it read-only and hides the adverts', async ({
  server,
  openApp,
}) => {
  const { student, business, route } = await chattingPair(server);
  const theirs = await openApp(business, route);
  const hers = await openApp(student, '/jobs');
  await expect(hers.getByText('Weekend barista')).toBeVisible();
  await write(theirs, 'Hello');
  await tab(hers, 'Messages').click();
  await hers.getByTestId('thread').click();

  await hers.getByRole('button', { name: 'Report or block' }).click();
  await hers.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(hers.getByText('Block Cafè del Sol?')).toBeVisible();
  await hers.getByRole('button', { name: 'Block', exact: true }).click();
  for (const page of [hers, theirs]) {
    await expect(page.getByText(READ_ONLY)).toBeVisible();
    await expect(field(page)).toHaveCount(0);
  }
  await checkScreen(theirs, 'chat-read-only');

  await hers.getByRole('button', { name: 'Back' }).click();
  await expect(hers.getByText('No chats yet')).toBeVisible();
  await tab(hers, 'Jobs').click();
  await expect(hers.getByText('Weekend barista')).toHaveCount(0);

  await theirs.goto('/app/hidden-chats');
  await expect(theirs.getByTestId('thread')).toContainText('You: Hello');
  await checkScreen(theirs, 'hidden-chats');
  await theirs.getByTestId('thread').click();
  await expect(theirs.getByRole('button', { name: 'Report or block' })).toBeVisible();
  await ok(student.delete(`/blocks/${business.id}`));
  await expect(field(theirs)).toBeVisible();
});

test('a business that loses its verification is told why its chat is read-only', async ({
  server,
  openApp,
}) => {
  const { business, route } = await chattingPair(server);
  const page = await openApp(business, route);
  await expect(field(page)).toBeVisible();
  const decision = { verification: 'rejected', rejectReason: 'Closed down', revision: 2 };
  await ok((await signInReviewer(server)).post(`/review/businesses/${business.businessId}`, decision));
  await expect(page.getByText('Your business is not verified')).toBeVisible();
});

test('with many unread a thread opens at the divider, and only what was in sight is read', async ({
  server,
  openApp,
}) => {
  const { student, business, threadId, route } = await chattingPair(server);
  const lines = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => `Line ${from + index}`);
  const unread = async () => (await ok(student.get(`/threads/${threadId}`))).unread;
  async function expectDividerAbove(page, text) {
    await expect(page.getByRole('button', { name: 'New messages' })).toBeVisible();
    await expect(page.getByText('Unread messages')).toBeInViewport();
    await expect(bubble(page, text)).toBeInViewport();
  }
  await say(server, business, threadId, ...lines(1, 130));
  await readUpTo(server, student, threadId, 60);

  const page = await openApp(student, route);
  await expectDividerAbove(page, 'Line 61');
  await expect.poll(unread).toBeLessThan(70);
  expect(await unread()).toBeGreaterThan(50);
  await checkScreen(page, 'chat-unread');
  await page.getByRole('button', { name: 'New messages' }).click();
  await expect(bubble(page, 'Line 130')).toBeInViewport();
  await expect.poll(unread).toBe(0);

  // Again, now that the phone holds the thread.
  await page.getByRole('button', { name: 'Back' }).click();
  await tab(page, 'Messages').click();
  await say(server, business, threadId, ...lines(131, 160));
  await expect(page.getByRole('img', { name: '30 unread' })).toBeVisible();
  await page.getByTestId('thread').click();
  await expectDividerAbove(page, 'Line 131');
  await write(page, 'Caught up');
  await expect(tick(page, 'Caught up', 'Sent')).toBeInViewport();
  await expect.poll(unread).toBe(0);
});

test('a long thread pages upward in place and holds new messages below', async ({ server, openApp }) => {
  const { student, business, threadId, route, move } = await chattingPair(server);
  await say(server, business, threadId, ...Array.from({ length: 80 }, (_, index) => `Line ${index + 1}`));
  await readUpTo(server, student, threadId, 79);
  const page = await openApp(student, route, { permissions: ['clipboard-read', 'clipboard-write'] });
  const unread = async () => (await ok(student.get(`/threads/${threadId}`))).unread;
  await expect(bubble(page, 'Line 80')).toBeInViewport();
  await expect.poll(unread).toBe(0);

  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(/before=31/, (request) => held.then(() => request.continue()));
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(bubble(page, 'Line 31')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  const top = async () => (await bubble(page, 'Line 33').boundingBox()).y;
  const before = await top();
  release();
  await expect.poll(() => shownTexts(page)).toContain('Line 30');
  await expect.poll(async () => Math.abs((await top()) - before)).toBeLessThan(20);

  await say(server, business, threadId, 'Still there?');
  const jump = page.getByRole('button', { name: 'New messages' });
  await expect(jump).toBeVisible();
  await expect(bubble(page, 'Line 33')).toBeInViewport();
  expect(await unread()).toBe(1);
  await checkScreen(page, 'chat-scrolled');
  await page.getByTestId('application-strip').click();
  await expect(page.getByRole('button', { name: 'Withdraw' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(bubble(page, 'Line 33')).toBeInViewport();
  await jump.click();
  await expect(bubble(page, 'Still there?')).toBeInViewport();
  await expect.poll(unread).toBe(0);

  await page.getByText('Still there?').hover();
  await page.mouse.down();
  await expect(page.getByText('Message copied')).toBeVisible();
  await page.mouse.up();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe('Still there?');

  await field(page).fill('😀'.repeat(2001));
  await expect(page.getByText('2001/2000')).toBeVisible();
  await expect(sendButton(page)).toBeDisabled();
  await checkScreen(page, 'chat-too-long');
  await write(page, 'Here');
  await expect(tick(page, 'Here', 'Sent')).toBeInViewport();

  await move('rejected');
  await expect(page.getByText(READ_ONLY)).toBeVisible();
  await page.goto('/app/messages');
  await expect(page.getByText('No chats yet')).toBeVisible();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(page.getByTestId('thread')).toContainText('You: Here');
});
