import { checkScreen, expect, PASSWORD, sampleJpeg, samplePdf, test } from './support';
import { approveInConsole } from './support/console';
import { button, expectJobs, jobCard, option } from './support/jobs';

const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

async function signUp(page, email, role) {
  await button(page, 'Create account').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Password').press('Enter');
  await page.getByRole('radio', { name: role }).click();
  await button(page, 'Continue').click();
}

async function chooseGracia(page) {
  await page.getByRole('button', { name: /^Neighbourhood:/ }).click();
  await field(page, 'Search neighbourhoods').fill('vila de gracia');
  await page.getByRole('radio', { name: 'La Vila de Gràcia' }).click();
}

async function upload(page, label, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, `Add: ${label}`).click();
  await (
    await chooser
  ).setFiles({ name, buffer, mimeType: name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg' });
  await expect(button(page, `Replace: ${label}`)).toBeVisible();
}

test('Acceptance 3: an approved business publishes, and a new student finds the advert, also after a restart', async ({
  openApp,
  server,
}) => {
  const owner = await openApp(null);
  await signUp(owner, ' Owner@Example.com', 'Business');
  await field(owner, 'Business name').fill('Cafè de la Plaça');
  await field(owner, 'Tax ID').fill('b-41.160.557');
  await owner.getByRole('radio', { name: 'Café' }).click();
  await button(owner, 'Continue').click();
  await chooseGracia(owner);
  await field(owner, 'Address').fill('Carrer de Verdi 12');
  await field(owner, 'Your role').fill('Owner');
  await button(owner, 'Submit for review').click();

  await button(owner, 'New advert').first().click();
  await owner.getByRole('radio', { name: 'Barista' }).click();
  const title = await field(owner, 'Title').inputValue();
  await field(owner, 'Gross pay per hour (€)').fill('11,50');
  await option(owner, 'Tuesday').click();
  await field(owner, 'Start').fill('09:00');
  await field(owner, 'End').fill('12:00');
  await expect(button(owner, 'Publish')).toBeDisabled();
  await button(owner, 'Save draft').click();
  await expect(owner.getByRole('heading', { name: 'Drafts' })).toBeVisible();

  await approveInConsole(await openApp(null), server, 'Businesses', 'Cafè de la Plaça');
  await button(owner, 'Edit').click();
  await button(owner, 'Publish').click();
  await expect(owner.getByRole('heading', { name: 'Live' })).toBeVisible();

  const student = await openApp(null);
  await signUp(student, 'student@example.com', 'Student');
  await field(student, 'Full name').fill('Núria Invented');
  await field(student, 'University').fill('UPF');
  await field(student, 'Course').fill('Law');
  await chooseGracia(student);
  await button(student, 'Continue').click();
  await option(student, 'Weekday mornings').click();
  await button(student, 'Continue').click();
  await upload(student, 'CV', 'cv.pdf', samplePdf());
  await upload(student, 'Proof of studies', 'enrolment.pdf', samplePdf());
  await upload(student, 'Photo ID', 'passport.jpg', await sampleJpeg());
  await button(student, 'Submit for review').click();

  await expectJobs(student, [title]);
  for (const name of ['Tuesday', 'Café', 'Fits my availability']) await option(student, name).click();
  await student.getByRole('button', { name: /^Filters/ }).click();
  for (const name of ['Morning', 'My neighbourhood']) await option(student, name).click();
  await button(student, 'Filters (5)').click();
  await expect(jobCard(student, title)).toContainText('Fits your week');
  await checkScreen(student, 'journey-jobs');

  await server.stop();
  await server.start();
  const newPhone = await openApp(null);
  await button(newPhone, 'Sign in').click();
  await field(newPhone, 'Email').fill('STUDENT@example.com');
  await field(newPhone, 'Password').fill(PASSWORD);
  await field(newPhone, 'Password').press('Enter');
  await expect(jobCard(newPhone, title)).toContainText('11.50 €/h');
  await expect(jobCard(newPhone, title)).toContainText('Fits your week');
});
