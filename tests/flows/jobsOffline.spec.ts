import { expect, newBusiness, newStudent, publishAdvert, test } from './support';
import { button, jobCard, option, savedOnPhone } from './support/jobs';

const banner = (page) => page.getByText('Offline', { exact: true });

test('Acceptance 11: in airplane mode the saved jobs show under the banner, and Apply is disabled', async ({
  server,
  openApp,
}) => {
  await publishAdvert(await newBusiness(server));
  const page = await openApp(await newStudent(server), '/jobs');
  await jobCard(page, 'Weekend barista').click();
  await expect(button(page, 'Apply')).toBeEnabled();
  await button(page, 'Back').click();

  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();
  await expect(page.getByText(/^Last updated: /)).toBeVisible();
  await jobCard(page, 'Weekend barista').click();
  await expect(page.getByText('Make coffee and look after the counter.')).toBeVisible();
  await expect(button(page, 'Apply')).toBeDisabled();
  await button(page, 'Back').click();

  await option(page, 'Tuesday').click();
  await expect(page.getByText(/This isn’t saved on your phone/)).toBeVisible();
  await expect(jobCard(page, 'Weekend barista')).toHaveCount(0);

  await page.context().setOffline(false);
  await expect(banner(page)).toBeHidden();
  await jobCard(page, 'Weekend barista').click();
  await expect(button(page, 'Apply')).toBeEnabled();
});

test('Scenario 10: after a failed refresh, 12 jobs are still there two days later, twice', async ({
  server,
  openApp,
}) => {
  const business = await newBusiness(server);
  for (let number = 1; number <= 12; number++) await publishAdvert(business, { title: `Job ${number}` });
  const page = await openApp(await newStudent(server), '/jobs');
  await jobCard(page, 'Job 12').click();
  await savedOnPhone(page, 'Make coffee');

  // A phone carries its own code, so only the API goes away.
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  for (const days of [0, 2, 4]) {
    await page.clock.setSystemTime(Date.now() + days * 86_400_000);
    await page.goto('/app/jobs');
    await expect(banner(page)).toBeVisible();
    await expect(page.getByTestId('job-total')).toHaveText('12 jobs');
    await jobCard(page, 'Job 12').click();
    await expect(page.getByText('Make coffee and look after the counter.')).toBeVisible();
    await expect(button(page, 'Apply')).toBeDisabled();
    await savedOnPhone(page, '"fetchFailureCount":1');
  }
});
