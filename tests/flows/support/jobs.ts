import { expect } from '@playwright/test';

export const shift = (day, start, end) => ({ day, start, end });

export const option = (page, name) => page.getByRole('checkbox', { name: new RegExp(`^${name}(, \\d+)?$`) });

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const jobCard = (page, title) =>
  page.getByTestId('job-card').filter({ hasText: title, visible: true });

/** Top to bottom on screen: the list recycles its rows, so their order in the page means nothing. */
export const expectJobs = (page, titles) =>
  expect
    .poll(() =>
      page
        .getByTestId('job-card')
        .evaluateAll((cards) =>
          cards
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map((card) => card.ariaLabel.split(',')[0]),
        ),
    )
    .toEqual(titles);

export const savedOnPhone = (page, text) =>
  expect.poll(() => page.evaluate(() => localStorage.getItem('queries'))).toContain(text);
