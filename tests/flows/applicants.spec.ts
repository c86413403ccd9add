import { applicationAt, newPair } from '../../backend/tests/support/hiring';
import { expect, newStudent, ok, signInReviewer, test } from './support';
import { button } from './support/accountSteps';

test('a business narrows its applicants and rejects one, who keeps her CV and week to herself', async ({
  server,
  openApp,
}) => {
  const { student, business } = await newPair(server);
  const other = await newStudent(server, { name: 'Pau Vidal' });
  await applicationAt({ student, business }, 'applied', { title: 'Barista' });
  await applicationAt({ student: other, business }, 'interview', { title: 'Waiter' });
  const page = await openApp(business, '/applicants');
  const cards = page.getByTestId('application-card');
  await page.getByRole('radio', { name: '1 In progress' }).click();
  await expect(cards).toHaveText([/Pau Vidal/]);
  await button(page, 'Advert: All adverts').click();
  await page.getByRole('radio', { name: 'Barista, 1' }).click();
  await expect(page.getByText('Nobody is at this stage')).toBeVisible();
  await expect(button(page, 'Advert: Barista')).toBeVisible();
  await page.getByRole('radio', { name: '1 New' }).click();

  await cards.click();
  await expect(button(page, 'Reject')).toBeInViewport();
  await button(page, 'Reject').click();
  await button(page.getByRole('dialog'), 'Reject').click();
  await expect(page.getByTestId('standing')).toContainText('Rejected');
  await expect(page.getByText('no longer shared with you')).toBeVisible();
  await expect(page.getByRole('button', { name: /View CV|Shortlist|Reject/ })).toHaveCount(0);
  await expect(page.getByTestId('applicant-week')).toHaveCount(0);
  expect((await ok(student.get('/applications'))).items).toMatchObject([{ status: 'rejected' }]);
  await button(page, 'Back').click();
  await expect(page.getByRole('radio', { name: '0 New' })).toBeChecked();
  await expect(cards).toHaveCount(0);
});

test('a business that is rejected loses its applicants at once, and its appointments are cancelled', async ({
  server,
  openApp,
}) => {
  const pair = await newPair(server);
  await applicationAt(pair, 'interview');
  const hers = await openApp(pair.student, '/applications');
  const page = await openApp(pair.business, '/applicants');
  await page.getByTestId('application-card').click();
  await expect(button(page, 'View CV')).toBeVisible();

  const reviewer = await signInReviewer(server);
  const [{ id, revision }] = (await ok(reviewer.get('/review/businesses?verification=verified'))).items;
  const rejectReason = 'The tax ID is another firm’s.';
  await ok(reviewer.post(`/review/businesses/${id}`, { verification: 'rejected', rejectReason, revision }));
  await expect(page.getByText('Test Student').filter({ visible: true })).toHaveCount(0);
  await expect(button(page, 'Hire')).toBeHidden();
  await expect(hers.getByTestId('application-card')).toContainText('The appointment was cancelled');

  await button(page, 'Back').click();
  await expect(page.getByText('You can see applicants once')).toBeVisible();
  await expect(page.getByText(rejectReason)).toBeVisible();
  await page.getByRole('tab', { name: /Adverts/ }).click();
  await expect(button(page, 'Reopen')).toBeDisabled();
});
