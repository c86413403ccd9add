import fs from 'node:fs';

import sharp from 'sharp';

import { addDays, toCityTime } from '../../domain/cityTime';
import {
  checkScreen,
  expect,
  newBusiness,
  newStudent,
  ok,
  publishAdvert,
  refused,
  signInReviewer,
  test,
} from './support';
import { button } from './support/accountSteps';

const QUESTIONS = ['Have you made coffee before?', 'When can you start?'];
const ANSWERS = ['Two summers in Girona', 'Next Monday'];

const sheet = (page) => page.getByRole('dialog');
const applicationsOf = async (user) => (await ok(user.get('/applications'))).items;

async function setUp(server, questions = QUESTIONS) {
  const business = await newBusiness(server);
  const student = await newStudent(server, {
    name: 'Laia Puig',
    availability: [{ day: 1, start: '10:00', end: '15:00' }],
  });
  const advert = await publishAdvert(business, { questions });
  const apply = () =>
    student.post('/applications', { advertId: advert.id, answers: ANSWERS.slice(0, questions.length) });
  return { business, student, advert, apply };
}

async function typeAnswers(page) {
  await button(page, 'Apply').click();
  for (const [index, question] of QUESTIONS.entries()) await page.getByLabel(question).fill(ANSWERS[index]);
}

async function confirm(page, action) {
  await button(page, action).click();
  await button(sheet(page), action).click();
  await expect(sheet(page)).toBeHidden();
}

test('Acceptance 4: a verified student applies with two answers, and finds it under Applications', async ({
  server,
  openApp,
}) => {
  const { student, business } = await setUp(server);
  const page = await openApp(student, '/jobs');
  await page.getByTestId('job-card').click();
  await button(page, 'Apply').click();
  await button(page, 'Send application').click();
  await expect(sheet(page).getByText('This is required.')).toBeVisible();
  await button(sheet(page), 'Cancel').click();
  await typeAnswers(page);
  await checkScreen(page, 'apply-sheet');
  await button(page, 'Send application').click();
  await expect(page.getByText('Application sent')).toBeVisible();
  await expect(button(page, 'View application')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: /Applications/ }).click();
  await expect(page.getByTestId('application-card')).toContainText('Weekend barista');
  await expect(page.getByTestId('timeline-step')).toHaveText([/^Applied.*\d\d:\d\d$/]);
  expect(await applicationsOf(business)).toMatchObject([{ status: 'applied', answers: ANSWERS }]);
});

test('Acceptance 5: a second application is blocked with "Already applied", until she withdraws', async ({
  server,
  openApp,
}) => {
  const { student, advert, apply } = await setUp(server, []);
  const page = await openApp(student, `/job/${advert.id}`);
  await button(page, 'Apply').click();
  await expect(page.getByText('Already applied')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Already applied')).toBeVisible();
  expect((await refused(apply(), 409, 'already_applied')).message).toBe('Already applied');
  expect(await applicationsOf(student)).toHaveLength(1);

  await button(page, 'View application').click();
  await confirm(page, 'Withdraw');
  await expect(page.getByTestId('standing')).toContainText('Withdrawn');
  await button(page, 'Back').click();
  await button(page, 'Apply').click();
  await expect(page.getByText('Already applied')).toBeVisible();
  expect(await applicationsOf(student)).toMatchObject([{ status: 'applied' }, { status: 'withdrawn' }]);
});

test('Acceptance 6: the business sees profile, CV, availability and answers, and no ID or study proof', async ({
  server,
  openApp,
}) => {
  const { student, business, apply } = await setUp(server);
  const { id } = await ok(apply());
  const page = await openApp(business, '/adverts');
  const received = [];
  page.on('response', (response) => {
    const isApiCall = response.request().resourceType() === 'xhr' && !response.url().includes('socket.io');
    if (isApiCall) received.push(response.text().catch(() => ''));
  });
  await button(page, '1 applicant · 1 new').click();
  const card = page.getByTestId('application-card');
  for (const fact of ['Laia Puig', 'Universitat de Barcelona', '75% fit', 'Applied'])
    await expect(card).toContainText(fact);
  await checkScreen(page, 'applicants');
  await card.click();

  for (const fact of ['Biology', ...QUESTIONS, ...ANSWERS]) await expect(page.getByText(fact)).toBeVisible();
  await expect(page.getByTestId('applicant-week')).toBeVisible();
  await checkScreen(page, 'applicant');
  await expect.poll(async () => (await ok(business.get('/me/badges'))).applications).toBe(0);
  await button(page, 'View CV').click();
  const drawn = await page.getByAltText('Page 1 of 1').getAttribute('src');
  const [red] = (await sharp(Buffer.from(drawn.split(',')[1], 'base64')).stats()).channels;
  expect([red.min < 50, red.mean > 250], 'black words on a white page').toEqual([true, true]);
  const downloading = page.waitForEvent(
    'download',
    (file) => file.suggestedFilename() === 'CV Laia Puig.pdf',
  );
  await button(page, 'Download CV').click();
  expect(fs.readFileSync(await (await downloading).path())).toEqual(
    await ok(student.get(`/files/${student.cvKey}`)),
  );

  const everything =
    (await Promise.all(received)).join() + JSON.stringify(await ok(business.get(`/applications/${id}`)));
  expect(everything).toContain(student.cvKey);
  expect(everything).not.toContain(student.email);
  for (const key of [student.idDocKey, student.studyProofKey]) {
    expect(everything).not.toContain(key);
    await refused(business.get(`/files/${key}`), 404, 'not_found');
  }
});

test('Acceptance 8: after a trial and a hire, her timeline shows each step with its time', async ({
  server,
  openApp,
}) => {
  const { student, business, apply } = await setUp(server);
  const { id } = await ok(apply());
  const hers = await openApp(student, '/applications');
  const theirs = await openApp(business, `/hiring/${id}`, { timezoneId: 'America/New_York' });
  const today = toCityTime(Date.now()).date;
  const card = hers.getByTestId('application-card');
  await expect(card).toContainText('Applied');
  await expect(button(theirs, 'Shortlist')).toBeVisible();
  await expect(button(theirs, 'Hire')).toBeHidden();
  await button(theirs, 'Shortlist').click();

  await button(theirs, 'Set trial').click();
  await expect(theirs.getByLabel('Place')).toHaveValue('Carrer de Verdi 1');
  await theirs.getByLabel('Date').fill(addDays(today, -1));
  await theirs.getByLabel('Time in Barcelona').fill('17:30');
  await button(theirs, 'Confirm').click();
  await expect(theirs.getByText('Choose a time in the future.')).toBeVisible();
  await theirs.getByLabel('Date').fill(addDays(today, 3));
  await checkScreen(theirs, 'appointment-sheet');
  await button(theirs, 'Confirm').click();
  await expect(card).toContainText(/Trial: .*17:30, Carrer de Verdi 1/);
  await checkScreen(hers, 'applications');

  await button(theirs, 'Reschedule').click();
  await theirs.getByLabel('Time in Barcelona').fill('18:15');
  await button(theirs, 'Confirm').click();
  await expect(card).toContainText(/Trial: .*18:15/);
  await confirm(theirs, 'Hire');

  await card.click();
  const { history } = await ok(student.get(`/applications/${id}`));
  await expect(hers.getByTestId('timeline').getByTestId('timeline-step')).toHaveText(
    ['Applied', 'Shortlisted', 'Trial', 'Hired'].map(
      (step, index) => new RegExp(`^${step}.*${toCityTime(history[index].at).time}$`),
    ),
  );
  await checkScreen(hers, 'application');
});

test('Scenario 1: the advert closes while the Apply sheet is open', async ({ server, openApp }) => {
  const { student, business, advert } = await setUp(server);
  const page = await openApp(student, '/jobs');
  await page.getByTestId('job-card').click();
  await typeAnswers(page);
  await ok(business.patch(`/adverts/${advert.id}`, { state: 'closed' }));
  await button(page, 'Send application').click();
  await expect(page.getByText('This job has closed').last()).toBeInViewport();
  expect(await applicationsOf(student)).toEqual([]);
  await expect(page.getByTestId('job-card')).toHaveCount(0);
});

test('questions that change while she types refuse the submit and keep her text', async ({
  server,
  openApp,
}) => {
  const { student, business, advert } = await setUp(server);
  const page = await openApp(student, `/job/${advert.id}`);
  await typeAnswers(page);
  await ok(business.patch(`/adverts/${advert.id}`, { questions: [QUESTIONS[0], 'From which day?'] }));
  await button(page, 'Send application').click();
  await expect(page.getByText('The business changed its questions.')).toBeVisible();
  await expect(page.getByLabel('From which day?')).toHaveValue(ANSWERS[1]);
  await button(page, 'Send application').click();
  await expect(button(page, 'View application')).toBeVisible();
  expect(await applicationsOf(student)).toMatchObject([{ answers: ANSWERS }]);
});

test('offline, her applications still open, and Withdraw is disabled', async ({ server, openApp }) => {
  const { student, apply } = await setUp(server);
  await ok(apply());
  const page = await openApp(student, '/applications');
  await expect(page.getByTestId('application-card')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByTestId('application-card').click();
  await expect(page.getByText(ANSWERS[0])).toBeVisible();
  await expect(button(page, 'Withdraw')).toBeDisabled();
});

test('a business reports, blocks and unblocks an applicant', async ({ server, openApp }) => {
  const { student, business, apply } = await setUp(server);
  const { id } = await ok(apply());
  const page = await openApp(business, '/applicants');
  await page.getByTestId('application-card').click();
  await button(page, 'Report or block').click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'Fake' }).click();
  await page.getByLabel('Note (optional)').fill('The CV is someone else’s');
  await checkScreen(page, 'report');
  await button(page, 'Send report').click();
  await expect(sheet(page)).toBeHidden();
  const reviewer = await signInReviewer(server);
  expect((await ok(reviewer.get('/review/reports'))).items).toMatchObject([
    { reason: 'fake', note: 'The CV is someone else’s' },
  ]);

  await button(page, 'Report or block').click();
  await confirm(page, 'Block');
  await expect(page.getByText('No applicants yet')).toBeVisible();
  await page.goto(`/app/hiring/${id}`);
  await expect(page.getByText(/on hold/)).toBeVisible();
  await expect(page.getByRole('button', { name: /View CV|Shortlist/ })).toHaveCount(0);
  await page.goto('/app/blocked');
  await expect(page.getByText('Laia Puig')).toBeVisible();
  await checkScreen(page, 'blocked');
  await button(page, 'Unblock').click();
  await expect(page.getByText('You have not blocked anyone')).toBeVisible();
  expect(await applicationsOf(student)).toHaveLength(1);
});
