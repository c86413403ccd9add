import {
  businessForm,
  expect,
  newBusiness,
  newStudent,
  ok,
  PASSWORD,
  publishAdvert,
  sampleJpeg,
  test,
} from './support';
import { button, option, shift } from './support/jobs';
import { checkLayout, checkScreens, checkStates, PHONES } from './support/screens';

const BUSINESS = 'Cafeteria CasadevallMontserratPuigdomènechVillaverde';
const TITLE = 'Barista i ajudant de cuina per a la terrassa, cap de setmana';
const ADDRESS = 'Carrer de Sant Pere Més Baix 102, baixos segona';

const words = (key) => (t) => t(key);
const tap = (key) => (page, t) => button(page, t(key)).click();

const screens = [
  { name: 'jobs', route: '/jobs', shows: () => TITLE },
  { name: 'jobs-panel', reach: tap('jobs.filters.open'), shows: words('jobs.filters.sort') },
  { name: 'jobs-areas', reach: tap('jobs.filters.areas'), shows: words('jobs.areas.search') },
  {
    name: 'jobs-empty',
    async reach(page, t) {
      await option(page, t('jobs.areas.whole', { name: 'Gràcia' })).click();
      await button(page, t('common.close')).click();
      await button(page, `${t('jobs.filters.open')} (1)`).click();
    },
    shows: words('jobs.empty.title'),
  },
  {
    name: 'job',
    async reach(page, t) {
      await page.getByRole('button', { name: t('jobs.empty.neighbourhood') }).click();
      await page.getByTestId('job-card').click();
    },
    shows: () => ADDRESS,
  },
  {
    name: 'job-week',
    reach: (page) => page.getByTestId('week-picture').scrollIntoViewIfNeeded(),
    shows: words('jobs.detail.early'),
  },
  { name: 'availability', reach: tap('jobs.grid.edit'), shows: words('jobs.grid.hint') },
  {
    name: 'availability-day',
    reach: (page) => page.getByRole('button', { name: /: 08:00–14:00/ }).click(),
    shows: words('jobs.grid.copyTo'),
  },
];

for (const phone of PHONES) {
  test(`the job screens fit and are accessible in ${phone.language}`, async ({ server, openApp }) => {
    const business = await newBusiness(server, { name: BUSINESS, address: ADDRESS });
    await publishAdvert(business, {
      title: TITLE,
      type: 'bar_restaurant',
      neighbourhood: 'n04',
      questions: ['Have you used an espresso machine?'],
      shifts: [shift(0, '09:00', '13:00'), shift(1, '06:30', '15:00'), shift(2, '17:00', '24:00')],
    });
    const student = await newStudent(server, {
      verified: false,
      availability: [shift(0, '08:00', '14:00'), shift(1, '10:30', '14:00'), shift(2, '15:00', '24:00')],
    });
    await checkScreens(openApp, student, phone, screens);
  });
}

test('Jobs and Job detail have their loading, error, empty and offline states', async ({
  server,
  openApp,
}) => {
  const student = await newStudent(server);
  await checkStates(openApp, student, {
    name: 'jobs',
    route: '/jobs',
    api: '/adverts',
    shows: 'No jobs yet',
  });
  const { id, title } = await publishAdvert(await newBusiness(server));
  await checkStates(openApp, student, {
    name: 'job',
    route: `/job/${id}`,
    api: `/adverts/${id}`,
    shows: title,
  });
});

test('Job detail shows the business’s picture, and none of its details once it is deleted', async ({
  server,
  openApp,
}) => {
  const [business, student] = await Promise.all([newBusiness(server), newStudent(server)]);
  const { key } = await ok(business.upload('photo', await sampleJpeg(), 'front.jpg'));
  await ok(business.put('/me/business', businessForm({ photoKey: key })));
  const { id } = await publishAdvert(business);
  await ok(student.post('/applications', { advertId: id, answers: [] }));
  const page = await openApp(student, `/job/${id}`);
  const picture = page.getByRole('img', { name: business.name });
  await picture.scrollIntoViewIfNeeded();
  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await expect(button(page, 'Report or block')).toBeVisible();

  await ok(business.delete('/me', { password: PASSWORD }));
  await page.reload();
  await expect(page.getByText('Deleted user')).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([/Shifts/]);
  await expect(button(page, 'Report or block')).toHaveCount(0);
  await checkLayout(page, 'job-deleted');
});
