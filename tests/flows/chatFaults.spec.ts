import { apiClient, checkScreen, expect, newStudent, ok, signInReviewer, test } from './support';
import {
  appliedPair,
  bubble,
  chattingPair,
  faultyLink,
  field,
  recordBanners,
  say,
  sendButton,
  shownTexts,
  tick,
  write,
} from './support/chat';

const storedTexts = async (user, threadId) =>
  (await ok(user.get(`/threads/${threadId}/messages`))).items.map(({ text }) => text);

test('Scenario 5: after a server restart she sees A, then B, once each', async ({ server, openApp }) => {
  const { student, business, threadId, route } = await chattingPair(server);
  const page = await openApp(student, route);
  const link = await faultyLink(page);
  await expect(page.getByText('Say hello')).toBeVisible();

  link.up = false;
  await server.stop();
  await server.start();
  await say(server, business, threadId, 'A');
  link.connections = 0;
  link.up = true;
  await expect.poll(() => link.connections).toBeGreaterThan(0);
  await say(server, business, threadId, 'B');
  await expect.poll(() => shownTexts(page)).toEqual(['A', 'B']);
});

test('Scenario 6: a retry after a lost acknowledgement stores one message, and a draft is never sent by itself', async ({
  server,
  openApp,
}) => {
  const { student, threadId, route } = await chattingPair(server);
  const page = await openApp(student, route);
  const link = await faultyLink(page);
  await expect(page.getByText('Say hello')).toBeVisible();
  // Catching up would otherwise find the stored message before she can retry.
  await page.route(/\/messages\?after=/, (request) =>
    request.fulfill({ json: { items: [], hasMore: false } }),
  );

  link.deaf = true;
  await write(page, 'On my way');
  await expect.poll(() => storedTexts(student, threadId)).toEqual(['On my way']);
  await link.cut();
  await expect(tick(page, 'On my way', 'Not sent')).toBeVisible();
  await checkScreen(page, 'chat-failed');

  Object.assign(link, { up: true, deaf: false });
  await page.reload();
  await page.getByRole('button', { name: 'Send again' }).click();
  await expect(tick(page, 'On my way', 'Sent')).toBeVisible();
  expect(await shownTexts(page)).toEqual(['On my way']);

  await page.context().setOffline(true);
  await field(page).fill('Typed in the metro');
  await expect(sendButton(page)).toBeDisabled();
  await field(page).press('Enter');
  await expect(bubble(page, 'On my way')).toBeVisible();
  await checkScreen(page, 'chat-offline');
  await page.context().setOffline(false);
  await expect(sendButton(page)).toBeEnabled();
  await page.reload();
  await expect(field(page)).toHaveValue('Typed in the metro');
  expect(await storedTexts(student, threadId)).toEqual(['On my way']);
});

test('Scenario 7: a token that expired during sleep is refreshed once, and the socket connects', async ({
  server,
  settings,
  openApp,
}) => {
  const restartWithTokensLasting = async (seconds) => {
    await server.stop();
    settings.ACCESS_TOKEN_SECONDS = seconds;
    await server.start();
    delete settings.ACCESS_TOKEN_SECONDS;
  };
  const { student, business, threadId, route } = await chattingPair(server);
  await restartWithTokensLasting('5');
  const page = await openApp(student, route);
  const link = await faultyLink(page);
  await expect(page.getByText('Say hello')).toBeVisible();

  await page.context().setOffline(true);
  await link.cut();
  await restartWithTokensLasting('900');
  const { accessToken } = JSON.parse(await page.evaluate('localStorage.session'));
  await expect.poll(async () => (await apiClient(server.url, accessToken).get('/me')).status).toBe(401);

  let refreshes = 0;
  page.on('response', (response) => (refreshes += Number(response.url().endsWith('/auth/refresh'))));
  Object.assign(link, { up: true, connections: 0 });
  await page.context().setOffline(false);
  await expect.poll(() => link.connections).toBeGreaterThan(0);
  await write(page, 'Good morning');
  await expect(tick(page, 'Good morning', 'Sent')).toBeVisible();
  await say(server, business, threadId, 'Bon dia');
  await expect(bubble(page, 'Bon dia')).toBeVisible();
  expect(refreshes).toBe(1);
});

test('with the socket down a poll raises the notification, and it is not raised again', async ({
  server,
  openApp,
}) => {
  const { student, move } = await appliedPair(server);
  const page = await openApp(student, '/messages');
  const banners = await recordBanners(page);
  const shortlistings = () => banners.filter((banner) => banner.startsWith('Shortlisted')).length;
  await page.clock.install();
  const link = await faultyLink(page);
  await expect(page.getByText('No chats yet')).toBeVisible();
  await link.cut();

  await move('shortlisted');
  await page.clock.fastForward(30_000);
  await expect.poll(shortlistings).toBe(1);
  await expect(page.getByTestId('thread')).toBeVisible();

  Object.assign(link, { up: true, connections: 0 });
  await page.reload();
  await expect.poll(() => link.connections).toBeGreaterThan(0);
  await move('hired');
  await expect.poll(() => banners.at(-1)).toMatch(/^Hired/);
  expect(shortlistings()).toBe(1);
});

test('with notifications denied, badges still update and Profile says so', async ({ server, openApp }) => {
  const { student, business, threadId } = await chattingPair(server);
  const page = await openApp(student, '/profile', { permissions: [] });
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await say(server, business, threadId, 'One', 'Two');
  await expect(page.getByRole('tab', { name: 'Messages' })).toContainText('2');

  const otherPhone = await openApp(student, `/chat/${threadId}`);
  await expect(bubble(otherPhone, 'Two')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Messages' })).not.toContainText('2');
});

test('a verification result is a badge on Profile until Profile is opened', async ({ server, openApp }) => {
  const student = await newStudent(server, { verified: false });
  const page = await openApp(student, '/messages', { permissions: [] });
  await expect(page.getByText('No chats yet')).toBeVisible();
  const approval = { verification: 'verified', revision: 1 };
  await ok((await signInReviewer(server)).post(`/review/students/${student.id}`, approval));
  const tab = page.getByRole('tab', { name: 'Profile' });
  await expect(tab).toContainText('1');
  await tab.click();
  await expect(page.getByTestId('verification')).toHaveText('Verified');
  await expect(tab).not.toContainText('1');
});
