import { checkScreen, expect, newBusiness, ok, publishAdvert, test } from './support';
import { button, field } from './support/accountSteps';

const pay = (page) => field(page, 'Gross pay per hour (€)');
const ownAdverts = async (business) => (await ok(business.get('/me/adverts'))).items;

async function fillShift(row, days, start, end) {
  for (const day of days) await row.getByRole('checkbox', { name: day }).click();
  await field(row, 'Start').fill(start);
  await field(row, 'End').fill(end);
}

test('Acceptance 2: a pending business drafts from the Barista template, and cannot publish', async ({
  server,
  openApp,
}) => {
  const business = await newBusiness(server, { verified: false });
  const page = await openApp(business, '/adverts');
  await expect(page.getByText('No adverts yet')).toBeVisible();
  await button(page, 'New advert').click();
  await page.getByRole('radio', { name: 'Barista' }).click();

  await expect(field(page, 'Title')).toHaveValue('Barista');
  await expect(page.getByRole('radio', { name: 'Café' })).toBeChecked();
  await expect(field(page, 'Description')).toHaveValue(/friendly barista/);
  await expect(field(page, 'Question 1')).toHaveValue(/espresso machine/);
  await expect(pay(page)).toHaveValue('');
  await checkScreen(page, 'advert-editor');

  await pay(page).fill('11');
  await fillShift(page.getByTestId('shift-row'), ['Monday'], '09:00', '13:00');
  await expect(page.getByText('6/6 completed')).toBeVisible();
  await expect(button(page, 'Publish')).toBeDisabled();
  await expect(page.getByText('You can publish once our team has verified')).toBeVisible();
  await button(page, 'Save draft').click();
  await expect(page.getByTestId('own-advert')).toContainText('Draft');
  expect(await ownAdverts(business)).toMatchObject([{ title: 'Barista', type: 'cafe', state: 'draft' }]);
});

test('Acceptance 12: pay 0 and an end before the start are refused with field errors', async ({
  server,
  openApp,
}) => {
  const business = await newBusiness(server);
  const page = await openApp(business, '/advert/new');
  const row = page.getByTestId('shift-row');
  await page.getByRole('radio', { name: 'Waiter' }).click();
  await pay(page).fill('0');
  await fillShift(row, ['Friday', 'Saturday'], '20', '1730');
  for (const action of ['Save draft', 'Publish']) {
    await button(page, action).click();
    await expect(page.getByText('Pay must be between 1 and 100 €/h.')).toBeInViewport();
    await expect(row).toContainText('End time must be after start time.');
  }
  await checkScreen(page, 'advert-errors');
  expect(await ownAdverts(business)).toEqual([]);

  await pay(page).fill('12');
  await expect(page.getByText('Pay must be between')).toBeHidden();
  await field(row, 'End').fill('00:00');
  await button(page, 'Publish').click();
  await expect(page.getByTestId('own-advert')).toContainText('Fri, Sat 20:00–24:00');
  expect(await ownAdverts(business)).toMatchObject([{ state: 'live', payPerHour: 12 }]);
});

test('Scenario 4: pay is typed with a comma or a dot, and low pay warns but saves', async ({
  server,
  openApp,
}) => {
  const business = await newBusiness(server);
  await publishAdvert(business);
  const page = await openApp(business, '/adverts');
  for (const [typed, euros] of [
    ['9,95', 9.95],
    ['10,2', 10.2],
    ['9.95', 9.95],
    ['8', 8],
  ]) {
    await button(page, 'Edit').click();
    await pay(page).fill(typed);
    await expect(page.getByText('This is below 9.55 €/h')).toHaveCount(euros < 9.55 ? 1 : 0);
    await button(page, 'Save changes').click();
    await expect(page.getByTestId('own-advert')).toContainText(`${euros.toFixed(2)} €/h`);
    expect(await ownAdverts(business)).toMatchObject([{ payPerHour: euros }]);
  }
  await button(page, 'Edit').click();
  for (const [typed, error] of [
    ['9,955', 'at most two decimals'],
    ['0,99', 'between 1 and 100'],
  ]) {
    await pay(page).fill(typed);
    await button(page, 'Save changes').click();
    await expect(page.getByText(error)).toBeVisible();
    await expect(pay(page)).toHaveValue(typed);
  }

  await page.goBack();
  await button(page.getByRole('dialog'), 'Cancel').click();
  await expect(page).toHaveURL(/\/advert\//);
  await expect(pay(page)).toHaveValue('0,99');
  await button(page, 'Back').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(page.getByTestId('own-advert')).toContainText('8.00 €/h');
  await expect(pay(page)).toBeHidden();
});

test('an advert is closed and reopened, and a draft is deleted', async ({ server, openApp }) => {
  const business = await newBusiness(server);
  await publishAdvert(business);
  await ok(business.post('/adverts', {}));
  const page = await openApp(business, '/adverts');
  const cards = page.getByTestId('own-advert');
  await expect(cards).toHaveCount(2);
  await checkScreen(page, 'adverts');
  for (const action of ['Delete', 'Close advert']) {
    await button(cards, action).click();
    await button(page.getByRole('dialog'), action).click();
    await expect(button(page, action)).toHaveCount(0);
  }
  expect(await ownAdverts(business)).toMatchObject([{ state: 'closed' }]);
  await button(cards, 'Reopen').click();
  await expect(button(cards, 'Close advert')).toBeVisible();
  expect(await ownAdverts(business)).toMatchObject([{ state: 'live' }]);
});

test('a save whose answer is lost makes one advert, with the edits made since', async ({
  server,
  openApp,
}) => {
  const business = await newBusiness(server);
  const page = await openApp(business, '/advert/new');
  await page.getByRole('radio', { name: 'Tutor', exact: true }).click();
  await pay(page).fill('14');
  await fillShift(page.getByTestId('shift-row'), ['Monday'], '17', '19');
  const loseAnswer = async (call) => {
    await call.fetch();
    await call.abort('timedout');
  };
  await page.route(`${server.url}/adverts`, loseAnswer, { times: 1 });
  await button(page, 'Save draft').click();
  await expect(button(page, 'Try again')).toBeVisible();
  expect(await ownAdverts(business)).toHaveLength(1);

  await pay(page).fill('15');
  await expect(button(page, 'Try again')).toBeHidden({ timeout: 5000 });
  await button(page, 'Publish').click();
  await expect(page.getByTestId('own-advert')).toContainText('15.00 €/h');
  expect(await ownAdverts(business)).toMatchObject([{ state: 'live', payPerHour: 15 }]);
});

test('an old draft heads a list that is longer than a page', async ({ server, openApp }) => {
  const business = await newBusiness(server);
  await ok(business.post('/adverts', { title: 'Old idea' }));
  for (let count = 0; count < 101; count++) await publishAdvert(business);
  const page = await openApp(business, '/adverts');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Drafts · 1', 'Live · 101']);
  await expect(page.getByText('Old idea')).toBeInViewport();
});
