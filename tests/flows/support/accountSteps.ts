import { expect, sampleJpeg, samplePdf } from './index';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

export const pdfFile = (name) => ({ name, mimeType: 'application/pdf', buffer: samplePdf(name) });
export const jpegFile = async (name) => ({ name, mimeType: 'image/jpeg', buffer: await sampleJpeg() });

export async function enterLogin(page, action, { email, password }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, action).click();
}

export async function signOut(page) {
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
}

export async function chooseFile(page, kind, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId(`upload-${kind}`).getByRole('button').first().click();
  await (await chooser).setFiles(file);
}

export async function upload(page, kind, file) {
  await chooseFile(page, kind, file);
  await expect(page.getByTestId(`upload-${kind}`)).toContainText(file.name);
}

export async function chooseNeighbourhood(page) {
  await page.getByRole('button', { name: /^Neighbourhood:/ }).click();
  await page.getByRole('radio', { name: /Vila de Gràcia/i }).click();
}

export async function fillStudentDetails(page) {
  await field(page, 'Full name').fill('  Núria Puig ');
  await field(page, 'University').fill('Universitat de Barcelona');
  await field(page, 'Course').fill('Biology');
  await chooseNeighbourhood(page);
}

export async function reachDocuments(page) {
  await fillStudentDetails(page);
  await button(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Weekday mornings' }).click();
  await button(page, 'Continue').click();
}

export async function uploadDocuments(page) {
  await upload(page, 'cv', pdfFile('currículum.pdf'));
  await upload(page, 'studyProof', pdfFile('enrolment.pdf'));
  await upload(page, 'idDoc', await jpegFile('passport.jpg'));
}
