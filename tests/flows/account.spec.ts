import {
  apiClient,
  checkScreen,
  expect,
  newBusiness,
  newStudent,
  newUser,
  ok,
  PASSWORD,
  signIn,
  signInReviewer,
  test,
} from './support';
import {
  button,
  chooseFile,
  enterLogin,
  field,
  jpegFile,
  pdfFile,
  signOut,
  upload,
} from './support/accountSteps';

test('a wrong password keeps the form, the right one signs in, and signing out lasts', async ({
  server,
  openApp,
}) => {
  const student = await newStudent(server);
  const page = await openApp(null, '/sign-in');
  await enterLogin(page, 'Sign in', { email: student.email, password: 'not the one' });
  await expect(page.getByText('The email or password is wrong.')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(student.email);
  await checkScreen(page, 'sign-in');
  await button(page, 'Show password').click();
  await expect(field(page, 'Password')).not.toHaveAttribute('type', 'password');
  await button(page, 'New here? Create an account').click();
  await expect(field(page, 'Email')).toHaveValue(student.email);
  await button(page, 'I already have an account').click();
  await enterLogin(page, 'Sign in', student);
  await page.getByRole('tab', { name: /Profile/ }).click();
  await expect(page.getByTestId('verification')).toHaveText('Verified');
  await signOut(page);
  await expect(button(page, 'Create account')).toBeVisible();
  await page.goto('/app/profile');
  await expect(page).toHaveURL(/\/welcome$/);
});

test('Continue in browser signs in through the redirect flow', async ({ server, openApp }) => {
  const student = await newStudent(server);
  const page = await openApp(null, '/sign-in');
  const opened = page.waitForEvent('popup');
  await button(page, 'Continue in browser').click();
  const browser = await opened;
  await expect(browser).toHaveURL(/\/auth\/authorize\?.*code_challenge_method=S256/);
  await enterLogin(browser, 'Sign in', student);
  await expect(page).toHaveURL(/\/jobs$/, { timeout: 20_000 });
});

test('from Create account, the browser opens on its own form for that', async ({ openApp }) => {
  const page = await openApp(null, '/register');
  const opened = page.waitForEvent('popup');
  await button(page, 'Continue in browser').click();
  await enterLogin(await opened, 'Create account', { email: 'new@example.com', password: PASSWORD });
  await expect(page).toHaveURL(/\/role$/);
});

test('an edit on an out-of-date screen leaves newer values alone', async ({ server, openApp }) => {
  for (const [user, side, label, typed, newer] of [
    [await newStudent(server), 'student', 'Course', 'course', { neighbourhood: 'n04' }],
    [await newBusiness(server), 'business', 'Your role', 'contactRole', { type: 'shop' }],
  ]) {
    const page = await openApp(user, '/settings/edit');
    await field(page, label).fill('Typed here');
    await ok(user.patch(`/me/${side}`, newer));
    await button(page, 'Save changes').click();
    await expect(page.getByText('Changes saved')).toBeVisible();
    expect((await ok(user.get('/me')))[side]).toMatchObject({ ...newer, [typed]: 'Typed here' });
  }
});

test('a new CV keeps a student verified, and a new name warns before it makes her pending', async ({
  server,
  openApp,
}) => {
  const student = await newStudent(server);
  const page = await openApp(student, '/profile');
  await button(page, 'Replace CV').click();
  await expect(button(page, 'Save changes')).toBeDisabled();
  await upload(page, 'cv', pdfFile('newer.pdf'));
  await button(page, 'Save changes').click();
  await expect(page).toHaveURL(/\/profile$/);
  expect((await ok(student.get('/me'))).student).toMatchObject({
    cvName: 'newer.pdf',
    verification: 'verified',
  });

  await button(page, 'Edit profile').click();
  await field(page, 'Full name').fill('Another Name');
  await expect(page.getByText('goes back to our team')).toBeVisible();
  await checkScreen(page, 'edit-profile');
  await button(page, 'Back').click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Save changes').click();
  await expect(page.getByTestId('verification')).toHaveText('Pending');
  await expect(page.getByRole('heading', { name: 'Another Name' })).toBeVisible();

  await button(page, 'Edit profile').click();
  await field(page, 'Course').fill('Never saved');
  const question = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await question).type()).toBe('beforeunload');
  await (await question).dismiss();
  await expect(field(page, 'Course')).toHaveValue('Never saved');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(/\/profile$/);
});

test('a rejected student sees the whole form with the reason, and can resubmit it unchanged', async ({
  server,
  openApp,
}) => {
  const student = await newStudent(server, { verified: false });
  const decision = { verification: 'rejected', rejectReason: 'Check your name', revision: 1 };
  await ok((await signInReviewer(server)).post(`/review/students/${student.id}`, decision));
  const page = await openApp(student, '/profile');
  await button(page, 'Replace CV').click();
  await expect(field(page, 'Full name')).toBeVisible();
  await button(page, 'Save and resubmit').click();
  await expect(page.getByTestId('verification')).toHaveText('Pending');
});

test('a rejected business reads the reason, adds a picture and resubmits', async ({ server, openApp }) => {
  const business = await newBusiness(server, { verified: false });
  const decision = { verification: 'rejected', rejectReason: 'The address is incomplete', revision: 1 };
  await ok((await signInReviewer(server)).post(`/review/businesses/${business.businessId}`, decision));
  const page = await openApp(business, '/business');
  await expect(page.getByText('The address is incomplete')).toBeVisible();
  await button(page, 'Fix and resubmit').click();
  await field(page, 'Address').fill('Carrer de Verdi 1, baixos');
  await chooseFile(page, 'photo', await jpegFile('front.jpg'));
  await expect(page.getByRole('img', { name: 'Picture' })).toBeVisible();
  await checkScreen(page, 'edit-business');
  await button(page, 'Save and resubmit').click();
  await expect(page.getByTestId('verification')).toHaveText('Pending');
  await expect(page.getByRole('img', { name: 'Picture' })).toHaveJSProperty('naturalWidth', 320);

  await button(page, 'Picture').click();
  await button(page, 'Remove picture').click();
  await button(page, 'Save changes').click();
  await expect.poll(async () => (await ok(business.get('/me'))).business.photoKey).toBeNull();
});

test('changing the password keeps this phone signed in, and the language override lasts', async ({
  server,
  openApp,
}) => {
  const student = await newStudent(server);
  const page = await openApp(student, '/profile');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the one');
  await field(page, 'New password').fill('a longer secret');
  await button(page, 'Save').click();
  await expect(page.getByText('That is not your password.')).toBeVisible();
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/profile$/);
  expect((await signIn(server, { email: student.email, password: 'a longer secret' })).id).toBe(student.id);

  await button(page, 'Language').click();
  await page.getByRole('radio', { name: 'Català' }).click();
  await expect(page.getByTestId('verification')).toHaveText('Verificat');
  await page.reload();
  await expect(page.getByTestId('verification')).toHaveText('Verificat');
});

test('a finished and a half-onboarded account can each be deleted', async ({ server, openApp }) => {
  for (const user of [await newStudent(server), await newUser(server, 'business')]) {
    const page = await openApp(user, '/profile');
    await button(page, 'Delete account').click();
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Delete for good').click();
    await expect(page.getByText('Your account is deleted')).toBeVisible();
    await expect(page).toHaveURL(/\/welcome$/);
    const login = await apiClient(server.url).post('/auth/login', { email: user.email, password: PASSWORD });
    expect(login.status).toBe(401);
  }
});

test.describe('with an operator contact', () => {
  test.use({ settings: { OPERATOR_CONTACT: 'help@example.com' } });

  test('privacy and terms open before sign-in', async ({ openApp }) => {
    const page = await openApp(null);
    await button(page, 'Privacy').click();
    await expect(page.getByText('erased 30 days after the decision')).toBeVisible();
    await expect(page.getByText('Contact: help@example.com')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Terms').click();
    await expect(page.getByText('CartoBCN')).toBeVisible();
  });
});
