import { sendTexts, shortlistedScene } from '../../backend/tests/support/hiring';
import { checkScreen, expect, newBusiness, newStudent, ok, PASSWORD, signInReviewer, test } from './support';
import { approveInConsole, openSection, signInToConsole } from './support/console';

test.use({ viewport: { width: 1440, height: 900 }, isMobile: false, hasTouch: false });

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const caseTitle = (page) => page.getByRole('region', { name: 'Case' }).getByRole('heading', { level: 2 });

test('a reviewer reads the documents, zooms, decides, and gets the next case', async ({ page, server }) => {
  const students = [];
  for (const name of ['Aina Roca', '<b>Biel</b> Puig', 'Carla Vila']) {
    students.push(await newStudent(server, { name, verified: false }));
  }
  const [aina, biel, carla] = students;
  await signInToConsole(page, server);
  await expect(caseTitle(page)).toContainText(aina.name);
  await expect(page.getByRole('link', { name: 'Students 3' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'ID document, page 1' })).toBeVisible();
  const proof = page.getByRole('img', { name: 'Study proof, page 1' });
  await expect(proof).toBeVisible({ timeout: 20_000 });
  const inkedPixels = await proof.evaluate((image) => {
    const canvas = new OffscreenCanvas(image.naturalWidth, image.naturalHeight).getContext('2d');
    canvas.drawImage(image, 0, 0);
    return canvas.getImageData(0, 0, image.naturalWidth, 400).data.filter((shade) => shade < 64).length;
  });
  expect(inkedPixels).toBeGreaterThan(1000);
  await checkScreen(page, 'console-students');

  const { width } = await proof.boundingBox();
  await page.getByRole('figure', { name: 'Study proof' }).getByRole('button', { name: 'Zoom in' }).click();
  expect((await proof.boundingBox()).width).toBeGreaterThan(width * 1.4);
  expect(await proof.evaluate(({ parentElement }) => parentElement.scrollLeft)).toBeGreaterThan(width * 0.2);

  const { items } = await ok((await signInReviewer(server)).get('/review/audit'));
  expect(items.map(({ subjectEmail }) => subjectEmail)).toEqual([aina.email, aina.email]);

  await page.getByRole('button', { name: 'Approve' }).dblclick();
  await expect(caseTitle(page)).toContainText(biel.name);
  await press(page, 'Reject');
  await press(page, 'Reject with this reason');
  await expect(page.getByText('This is required.')).toBeVisible();
  await page.getByLabel('Reason').fill('The ID has expired');
  await page.setViewportSize({ width: 390, height: 844 });
  await checkScreen(page, 'console-students-phone');
  await press(page, 'Reject with this reason');
  await expect(caseTitle(page)).toContainText(carla.name);
  expect((await ok(aina.get('/me'))).student.verification).toBe('verified');
  expect((await ok(biel.get('/me'))).student.rejectReason).toBe('The ID has expired');

  await ok(carla.patch('/me/student', { name: 'Someone Else' }));
  await press(page, 'Approve');
  await expect(page.getByText('Not saved')).toBeVisible();
  await expect(caseTitle(page)).toContainText('Someone Else Pending');
  await press(page, 'Approve');
  await expect(page.getByText('No student is waiting')).toBeVisible();
});

test('a rejection that comes too late keeps its reason', async ({ page, server }) => {
  const business = await newBusiness(server, { verified: false });
  await signInToConsole(page, server);
  await openSection(page, 'Businesses');
  await press(page, 'Reject');
  await page.getByLabel('Reason').fill('Not in the register');
  await ok(business.patch('/me/business', { name: 'Renamed' }));
  await press(page, 'Reject with this reason');
  await expect(caseTitle(page)).toContainText('Renamed Pending');
  await expect(page.getByRole('button', { name: 'Reject with this reason' })).toBeEnabled();
  await expect(page.getByLabel('Reason')).toHaveValue('Not in the register');

  await ok(business.delete('/me', { password: business.password }));
  await press(page, 'Reject with this reason');
  await expect(page.getByText('No business is waiting')).toBeVisible();
  await expect(page.getByText('Your reason was: Not in the register')).toBeVisible();
});

test('a reviewer approves a business, finds it again and changes the decision', async ({ page, server }) => {
  const business = await newBusiness(server, { name: 'Cafè Verdi', verified: false });
  await approveInConsole(page, server, 'Businesses', business.name);
  await openSection(page, 'Find');
  await page.getByLabel('Name, email or tax ID').fill('CAFE');
  await press(page, 'Search');
  await press(page, 'Reject');
  await page.getByLabel('Reason').fill('Not in the register');
  await checkScreen(page, 'console-find');
  await press(page, 'Reject with this reason');
  await expect(page.getByRole('heading', { name: 'Cafè Verdi Rejected' })).toBeVisible();
  await openSection(page, 'Audit log');
  await expect(page.getByRole('listitem')).toContainText(['Business rejected', 'Business verified']);
  await checkScreen(page, 'console-audit');
});

test('a reviewer reads the evidence, takes down, suspends, dismisses and lifts', async ({ page, server }) => {
  const { student, business, advert, threadId } = await shortlistedScene(server);
  await sendTexts(business, threadId, ['Pay 50 € for the uniform first']);
  await sendTexts(student, threadId, ['No, thank you']);
  for (const fields of [{ advertId: advert.id }, { threadId }, {}]) {
    await ok(
      student.post('/reports', { targetUserId: business.id, reason: 'fake', note: 'A scam', ...fields }),
    );
  }
  await signInToConsole(page, server);
  await openSection(page, 'Reports');
  await expect(page.getByText(advert.description)).toBeVisible();
  await press(page, 'Take advert down');
  await press(page, 'Confirm');
  await expect(page.getByText('Pay 50 € for the uniform first')).toBeVisible();
  expect((await ok(student.get('/adverts'))).items).toEqual([]);
  await expect(page.getByRole('region', { name: 'Case' })).not.toContainText(student.name);
  await press(page, 'Suspend user');
  await checkScreen(page, 'console-reports');
  await press(page, 'Confirm');
  await expect(page.getByRole('link', { name: 'Reports 1' })).toBeVisible();
  expect((await business.get('/me')).status).toBe(401);
  await press(page, 'Dismiss');
  await expect(page.getByText('There are no open reports.')).toBeVisible();

  await openSection(page, 'Find');
  await page.getByLabel('Name, email or tax ID').fill(business.email);
  await press(page, 'Search');
  await press(page, 'Lift suspension and approve');
  await expect(page.getByText('it can read applicants and CVs')).toBeVisible();
  await press(page, 'Confirm');
  await expect(page.getByRole('button', { name: 'Suspend user' })).toBeVisible();
});

test('only reviewers get in; they manage the team and their own password', async ({ page, server }) => {
  await signInToConsole(page, server, await newBusiness(server, { verified: false }));
  await expect(page.getByRole('alert')).toHaveText('Your account can’t do this.');
  await checkScreen(page, 'console-sign-in');
  await signInToConsole(page, server);
  await openSection(page, 'Team');
  await page.getByLabel('Their email').fill('second@example.com');
  await page.getByLabel('Their first password').fill(PASSWORD);
  await press(page, 'Add reviewer');
  const second = page.getByRole('listitem').filter({ hasText: 'second@example.com' });
  await expect(second).toBeVisible();
  await checkScreen(page, 'console-team');

  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password').fill('another long password');
  await press(page, 'Change password');
  await expect(page.getByText('Your password is changed.')).toBeVisible();
  await second.getByRole('button', { name: 'Remove' }).click();
  await press(page, 'Confirm');
  await expect(second).toBeHidden();
  await press(page, 'Sign out');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('the console rides out a lost network, a stopped server and a stale token', async ({
  page,
  context,
  server,
}) => {
  await newBusiness(server, { verified: false });
  await signInToConsole(page, server);
  await openSection(page, 'Businesses');
  await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
  await context.setOffline(true);
  await expect(page.getByText('Offline.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeDisabled();
  await context.setOffline(false);

  await page.evaluate(() => {
    const stored = JSON.parse(sessionStorage.reviewer);
    sessionStorage.reviewer = JSON.stringify({ ...stored, accessToken: 'no longer valid' });
  });
  await page.reload();
  await expect(caseTitle(page)).toContainText('Test Café');

  await server.stop();
  await press(page, 'Approve');
  await expect(page.getByRole('alert')).toContainText('can’t be reached');
  await server.start();
  await press(page, 'Try again');
  await expect(page.getByText('Approved Test Café.')).toBeVisible();
});

test('by keyboard, a reviewer gets case after case past the first page while a colleague works above', async ({
  page,
  server,
}) => {
  const businesses = [];
  for (let number = 1; number <= 23; number++) {
    businesses.push(await newBusiness(server, { name: `Shop ${number}`, verified: false }));
  }
  const colleague = await signInReviewer(server);
  const approveElsewhere = (number) =>
    ok(
      colleague.post(`/review/businesses/${businesses[number - 1].businessId}`, {
        verification: 'verified',
        revision: 1,
      }),
    );
  async function approve(number) {
    await expect(caseTitle(page)).toHaveText(`Shop ${number} Pending`);
    await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
    await expect(page.getByRole('region', { name: 'Case' })).toBeFocused();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
  }
  await signInToConsole(page, server);
  await openSection(page, 'Businesses');
  await page.getByRole('button', { name: 'Shop 20' }).press('Enter');
  for (const number of [1, 2]) await approveElsewhere(number);
  await approve(20);
  await expect(caseTitle(page)).toContainText('Shop 21');
  await approveElsewhere(21);
  await approve(21);
  await expect(page.getByText('Not saved')).toBeVisible();
  for (const number of [22, 23, 3]) await approve(number);
  await expect(page.getByRole('link', { name: 'Businesses 16' })).toBeVisible();

  await ok(colleague.put('/me/password', { password: PASSWORD, newPassword: 'another long password' }));
  await approve(4);
  await expect(page.getByRole('alert')).toContainText('Your session has ended');
});
