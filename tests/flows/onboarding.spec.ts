import { checkScreen, expect, newBusiness, newUser, ok, PASSWORD, publishAdvert, test } from './support';
import {
  button,
  chooseFile,
  chooseNeighbourhood,
  enterLogin,
  field,
  fillStudentDetails,
  jpegFile,
  pdfFile,
  reachDocuments,
  upload,
  uploadDocuments,
} from './support/accountSteps';

test('Acceptance 1: a new student onboards with her files, is pending and cannot apply', async ({
  server,
  openApp,
}) => {
  const advert = await publishAdvert(await newBusiness(server));
  const page = await openApp(null);
  await expect(button(page, 'Create account')).toBeVisible();
  await checkScreen(page, 'welcome');
  await button(page, 'Create account').click();
  await expect(field(page, 'Email')).toBeVisible();
  await checkScreen(page, 'register');
  await enterLogin(page, 'Create account', { email: ' Nuria@Example.com ', password: PASSWORD });
  await page.getByRole('radio', { name: 'Student' }).click();
  await checkScreen(page, 'role');
  await button(page, 'Continue').click();

  await fillStudentDetails(page);
  await checkScreen(page, 'student-details');
  await button(page, 'Continue').click();
  await expect(page.getByText('When are you free?')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByText('Mark at least one half hour')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Weekday mornings' }).click();
  await checkScreen(page, 'student-week');
  await button(page, 'Continue').click();
  await button(page, 'Submit for review').click();
  await expect(page.getByText('This is required.')).toHaveCount(3);
  await uploadDocuments(page);
  await checkScreen(page, 'student-documents');
  await button(page, 'Submit for review').click();

  await page.getByRole('tab', { name: /Profile/ }).click();
  await expect(page.getByTestId('verification')).toHaveText('Pending');
  await expect(page.getByRole('heading', { name: 'Núria Puig' })).toBeVisible();
  await checkScreen(page, 'profile');
  await page.goto(`/app/job/${advert.id}`);
  await expect(button(page, 'Apply')).toBeDisabled();
  await expect(page.getByText('You can apply once our team has verified your documents.')).toBeVisible();
});

test('half-finished onboarding survives a restart', async ({ server, openApp }) => {
  const user = await newUser(server, 'student');
  const page = await openApp(user);
  await reachDocuments(page);
  await upload(page, 'cv', pdfFile('mine.pdf'));
  await page.reload();
  await expect(page.getByTestId('upload-cv')).toContainText('mine.pdf');
  await upload(page, 'studyProof', await jpegFile('card.jpg'));
  await upload(page, 'idDoc', await jpegFile('passport.jpg'));
  await button(page, 'Submit for review').click();
  await expect(page).toHaveURL(/\/jobs$/);
  const { student } = await ok(user.get('/me'));
  expect(student).toMatchObject({ name: 'Núria Puig', neighbourhood: 'n31', cvName: 'mine.pdf' });
  expect(student.availability).toHaveLength(5);
});

test('an upload is tried four times, then offers Try again', async ({ server, openApp }) => {
  const page = await openApp(await newUser(server, 'student'));
  await reachDocuments(page);
  let tries = 0;
  await page.route('**/files', (route) => {
    tries++;
    if (tries === 1) return route.abort();
    return tries <= 4 ? route.fulfill({ status: 500, json: { code: 'internal' } }) : route.continue();
  });
  await chooseFile(page, 'cv', pdfFile('mine.pdf'));
  await expect(button(page, 'Try again')).toBeVisible({ timeout: 20_000 });
  expect(tries).toBe(4);
  await button(page, 'Try again').click();
  await expect(page.getByTestId('upload-cv')).toContainText('mine.pdf');
  expect(tries).toBe(5);
});

test('Scenario 12: HEIC bytes named passport.jpg are refused once, with the cause', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await newUser(server, 'student'));
  await reachDocuments(page);
  const uploads = [];
  page.on('request', (request) => request.url().endsWith('/files') && uploads.push(request));
  const buffer = Buffer.concat([
    Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'),
    Buffer.alloc(4096),
  ]);
  await chooseFile(page, 'idDoc', { name: 'passport.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByTestId('upload-idDoc')).toContainText('This photo is in HEIC format');
  await chooseFile(page, 'cv', { ...pdfFile('huge.pdf'), buffer: Buffer.alloc(5 * 2 ** 20 + 1) });
  await expect(page.getByTestId('upload-cv')).toContainText('This file is over 5 MB');
  expect(uploads).toHaveLength(1);
  await upload(page, 'idDoc', await jpegFile('converted.jpg'));
});

test('a file that the server no longer has is asked for again, and the rest is kept', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await newUser(server, 'student'));
  await reachDocuments(page);
  await uploadDocuments(page);
  await page.route(
    '**/me/student',
    (route) => route.continue({ postData: { ...route.request().postDataJSON(), idDocKey: 'erased' } }),
    { times: 1 },
  );
  await button(page, 'Submit for review').click();
  await expect(page.getByTestId('upload-idDoc')).toContainText('Upload it again');
  await expect(page.getByTestId('upload-cv')).toContainText('currículum.pdf');
  await upload(page, 'idDoc', await jpegFile('again.jpg'));
  await button(page, 'Submit for review').click();
  await expect(page).toHaveURL(/\/jobs$/);
});

test('a business onboards with its tax ID as typed, and is pending', async ({ server, openApp }) => {
  const page = await openApp(await newUser(server));
  await page.getByRole('radio', { name: 'Business' }).click();
  await button(page, 'Continue').click();
  await field(page, 'Business name').fill('Cafè del Sol');
  await field(page, 'Tax ID').fill('B12345675');
  await page.getByRole('radio', { name: 'Café' }).click();
  await button(page, 'Continue').click();
  await expect(page.getByText('This is not a valid NIF, NIE or CIF')).toBeVisible();
  await field(page, 'Tax ID').fill('es b-1234567.4');
  await button(page, 'Continue').click();
  await chooseNeighbourhood(page);
  await field(page, 'Address').fill('Plaça del Sol 3');
  await field(page, 'Your role').fill('Owner');
  await button(page, 'Submit for review').click();
  await page.getByRole('tab', { name: /Business/ }).click();
  await expect(page.getByTestId('verification')).toHaveText('Pending');
  await expect(page.getByText('B12345674')).toBeVisible();
  await checkScreen(page, 'business');
});
