import { expect } from '@playwright/test';

import { REVIEWER } from '../../../backend/tests/support/people';

export async function signInToConsole(page, server, { email, password } = REVIEWER) {
  await page.goto(`${server.url}/console/`);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export const openSection = (page, name) => page.getByRole('navigation').getByRole('link', { name }).click();

/** On a page that is not yet signed in. `queue` is 'Students' or 'Businesses'. */
export async function approveInConsole(page, server, queue, name) {
  await signInToConsole(page, server);
  await openSection(page, queue);
  await page.getByRole('list').getByRole('button', { name }).click();
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText(`Approved ${name}.`)).toBeVisible();
}
