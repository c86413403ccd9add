import {
  apiClient,
  checkScreen,
  expect,
  newBusiness,
  newStudent,
  ok,
  publishAdvert,
  signInReviewer,
  test,
} from './support';
import { enterLogin, signOut } from './support/accountSteps';
import { button, expectJobs, savedOnPhone } from './support/jobs';

async function openWithOneJob(openApp, server, options = {}) {
  await publishAdvert(await newBusiness(server), { title: 'Barista' });
  const student = await newStudent(server, { name: 'First Student' });
  const page = await openApp(student, '/jobs', options);
  await expectJobs(page, ['Barista']);
  await savedOnPhone(page, 'Barista');
  return page;
}

test('Scenario 9: a refresh that answers 503 leaves her signed in, with the saved list and the banner', async ({
  openApp,
  server,
}) => {
  const page = await openWithOneJob(openApp, server);
  await page.route(/\/(auth\/refresh|health)$/, (route) => route.fulfill({ status: 503 }));
  await page.evaluate(() =>
    localStorage.setItem(
      'session',
      JSON.stringify({ ...JSON.parse(localStorage.getItem('session')), accessToken: 'expired' }),
    ),
  );
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expectJobs(page, ['Barista']);

  await page.unrouteAll();
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
  await expect.poll(() => page.evaluate(() => localStorage.getItem('session'))).not.toContain('expired');
});

test('Scenario 11: after signing out, nothing of the account is stored', async ({ openApp, server }) => {
  const page = await openWithOneJob(openApp, server);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await signOut(page);
  await expect(button(page, 'Create account')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Create account')).toBeVisible();
  expect(
    await page.evaluate(() => Object.keys(localStorage).filter((key) => !key.startsWith('device:'))),
  ).toEqual([]);
});

test('a password change on another device signs this one out, and says so', async ({ openApp, server }) => {
  const student = await newStudent(server);
  const page = await openApp(student, '/messages');
  await expect(page.getByText('No chats yet')).toBeVisible();
  await ok(student.put('/me/password', { password: student.password, newPassword: 'a longer secret' }));
  await expect(page.getByText('Sign in to continue.')).toBeVisible();
  await expect(page).toHaveURL(/\/welcome$/);
});

test('a suspended business is signed out, told why at sign-in, and can delete its account', async ({
  openApp,
  server,
}) => {
  const business = await newBusiness(server);
  const page = await openApp(business, '/inbox');
  await expect(page.getByText('No chats yet')).toBeVisible();
  await ok((await signInReviewer(server)).post(`/review/users/${business.id}`, { suspended: true }));
  await expect(page).toHaveURL(/\/welcome$/);

  await button(page, 'Sign in').click();
  await enterLogin(page, 'Sign in', business);
  await expect(page.getByText('This account is suspended.')).toBeVisible();
  await checkScreen(page, 'sign-in-suspended');
  await button(page, 'Delete account').click();
  await checkScreen(page, 'delete-suspended');
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(page).toHaveURL(/\/welcome$/);
  const { email, password } = business;
  expect((await apiClient(server.url).post('/auth/login', { email, password })).body.code).toBe(
    'bad_credentials',
  );
});

test('a signed-in screen sends a stranger to Welcome', async ({ openApp }) => {
  await expect(button(await openApp(null, '/availability'), 'Create account')).toBeVisible();
});

test('the app follows the phone’s language', async ({ openApp, server }) => {
  const page = await openWithOneJob(openApp, server, { locale: 'ca-ES' });
  await expect(page.getByRole('tab', { name: 'Ofertes' })).toBeVisible();
  await expect(page.getByTestId('job-card')).toContainText('11,50 €/h');
});
