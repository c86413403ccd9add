import { moveTo } from '../../backend/tests/support/hiring';
import { newBusiness, newStudent, ok, publishAdvert, test } from './support';
import { checkScreens, checkStates, PHONES, says, tap } from './support/screens';

const STUDENT = 'Maria de les Mercès Castellarnauvillavicenciomontserrat i Puigdomènech';
const BUSINESS = 'Cooperativa Gastronòmica de l’Antiga Esquerra de l’Eixample';
const TITLE = 'Barista i ajudant de cuina per als esmorzars de cap de setmana'.slice(0, 60);
const QUESTIONS = [
  'Have you worked with an espresso machine before, and for how long?',
  'When could you start?',
];
const ANSWERS = [`Yes: https://example.com/${'portfolio'.repeat(9)}`, 'Next Monday'];

/** Long names, an advert in each state, an application at each of four statuses, and a block. */
async function hiringScene(server) {
  const business = await newBusiness(server, { name: BUSINESS });
  const student = await newStudent(server, {
    name: STUDENT,
    university: 'Universitat Politècnica de Catalunya · BarcelonaTech',
    availability: [1, 2, 5].map((day) => ({ day, start: '10:00', end: '15:00' })),
  });
  const post = (title) => publishAdvert(business, { title, questions: QUESTIONS });
  let latest;
  for (const [title, ...moves] of [
    ['Waiter', 'rejected'],
    ['Shop assistant', 'shortlisted', 'hired'],
    ['Tutor'],
    [TITLE, 'shortlisted', 'interview'],
  ]) {
    latest = await ok(student.post('/applications', { advertId: (await post(title)).id, answers: ANSWERS }));
    for (const status of moves) await ok(moveTo(business, latest, status));
  }
  await ok(business.patch(`/adverts/${latest.advertId}`, { state: 'closed' }));
  await ok(business.post('/adverts', {}));
  await ok(student.post('/blocks', { blockedId: (await newBusiness(server, { name: BUSINESS })).id }));
  return { business, student, applicationId: latest.id, openAdvert: await post(TITLE) };
}

const businessScreens = ({ applicationId }) => [
  { name: 'adverts', route: '/adverts', shows: says('desk.adverts.untitled') },
  {
    name: 'advert-editor',
    reach: tap('desk.adverts.new', 'desk.editor.publish'),
    shows: says('desk.editor.checkFields'),
  },
  { name: 'applicants', route: '/applicants', shows: () => STUDENT },
  {
    name: 'applicants-advert',
    reach: (page, t) => page.getByRole('button', { name: t('desk.applicants.all') }).click(),
    shows: (t) => `· ${t('desk.adverts.state.closed')}`,
  },
  { name: 'applicant', route: `/hiring/${applicationId}`, shows: says('desk.detail.answers') },
  {
    name: 'applicant-cv',
    reach: async (page, t) => {
      await tap('desk.detail.viewCv')(page, t);
      await page.getByAltText(t('desk.detail.cvPage', { number: 1, total: 1 })).waitFor();
    },
    shows: says('desk.detail.downloadCv'),
  },
  { name: 'appointment', reach: tap('common.close', 'desk.moves.trial'), shows: says('desk.moves.place') },
];

const studentScreens = ({ applicationId, openAdvert }) => [
  { name: 'applications', route: '/applications', shows: () => BUSINESS },
  { name: 'application', route: `/hiring/${applicationId}`, shows: says('desk.detail.answers') },
  { name: 'report', reach: tap('desk.safety.menu', 'desk.safety.report'), shows: says('desk.safety.why') },
  {
    name: 'apply',
    route: `/job/${openAdvert.id}`,
    reach: tap('desk.apply.button'),
    shows: says('desk.apply.send'),
  },
  { name: 'blocked', route: '/blocked', shows: () => BUSINESS },
];

for (const phone of PHONES) {
  test(`the hiring screens read well in ${phone.language}`, async ({ server, openApp }) => {
    const scene = await hiringScene(server);
    await checkScreens(openApp, scene.business, phone, businessScreens(scene));
    await checkScreens(openApp, scene.student, phone, studentScreens(scene));
  });
}

test('the hiring screens load, fail, recover and stay readable offline', async ({ server, openApp }) => {
  const [business, student, author] = [
    await newBusiness(server),
    await newStudent(server),
    await newBusiness(server),
  ];
  const { id: advertId } = await publishAdvert(author);
  const { id } = await ok((await newStudent(server)).post('/applications', { advertId, answers: [] }));
  for (const [user, name, route, api, shows] of [
    [business, 'adverts', '/adverts', '/me/adverts', 'No adverts yet'],
    [author, 'advert-editor', `/advert/${advertId}`, `/adverts/${advertId}`, 'Description'],
    [business, 'applicants', '/applicants', '/applications', 'No applicants yet'],
    [author, 'applicant', `/hiring/${id}`, `/applications/${id}`, 'Test Student'],
    [student, 'applications', '/applications', '/applications', 'No applications yet'],
    [student, 'blocked', '/blocked', '/blocks', 'You have not blocked anyone'],
  ])
    await checkStates(openApp, user, { name, route, api, shows });
});
