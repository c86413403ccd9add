import { expect, newBusiness, newStudent, newUser, ok, publishAdvert, signInReviewer, test } from './support';
import { field } from './support/accountSteps';
import { chattingPair, say } from './support/chat';
import { checkLayout, checkScreens, checkStates, PHONES, says, tap } from './support/screens';

const STUDENT = 'Maria de la Concepció Fernández-Villaverde i Puigdomènech';
const BUSINESS = 'Cafeteria, Forn i Pastisseria Germans Casadevall-Montserrat';
const REASON = 'The photo is blurred, so we cannot read the name. Please send a sharper one.';

const signedOut = [
  { name: 'welcome', route: '/no-such-screen', shows: says('account.tagline') },
  { name: 'sign-in', reach: tap('account.signIn'), shows: says('account.signInText') },
  {
    name: 'register',
    reach: tap('account.toRegister', 'account.register'),
    shows: says('account.registerText'),
  },
  { name: 'privacy', reach: tap('account.privacy'), shows: says('account.legal.keptTitle') },
  { name: 'terms', reach: tap('common.back', 'account.terms'), shows: says('account.legal.data') },
];

const choose = (role) => async (page, t) => {
  await page.getByRole('radio', { name: t(`account.${role}`) }).click();
  await tap('common.continue')(page, t);
};

const studentSetup = [
  { name: 'role', route: '/', shows: says('account.roleTitle') },
  { name: 'student-details', reach: choose('student'), shows: says('account.aboutYouText') },
  {
    name: 'student-week',
    async reach(page, t) {
      for (const key of ['name', 'university', 'course'])
        await field(page, t(`account.${key}`)).fill(STUDENT);
      await page.getByRole('button', { name: /^(Neighbourhood|Barri)/ }).click();
      await page.getByRole('radio', { name: /Sant Pere/ }).click();
      await tap('common.continue')(page, t);
    },
    shows: says('account.yourWeekText'),
  },
  {
    name: 'student-documents',
    async reach(page, t) {
      await page.getByRole('checkbox').first().click();
      await tap('common.continue', 'account.submit')(page, t);
    },
    shows: says('account.documentsText'),
  },
];

const businessSetup = [
  { name: 'business-identity', route: '/', reach: tap('common.continue'), shows: says('account.taxId') },
  {
    name: 'business-contact',
    async reach(page, t) {
      await field(page, t('account.businessName')).fill(BUSINESS);
      await field(page, t('account.taxId')).fill('b-1234567.4');
      await page.getByRole('radio').first().click();
      await tap('common.continue')(page, t);
    },
    shows: says('account.whereaboutsText'),
  },
];

const studentScreens = [
  { name: 'messages', route: '/messages', shows: () => BUSINESS },
  { name: 'chat', reach: (page) => page.getByTestId('thread').click(), shows: says('chat.unreadDivider') },
  { name: 'profile', route: '/profile', shows: () => STUDENT },
  { name: 'language', reach: tap('account.language'), shows: says('account.phoneLanguage') },
  {
    name: 'delete',
    reach: tap('common.close', 'account.deleteAccount'),
    shows: says('account.deleteStudent'),
  },
  {
    name: 'hidden-chats',
    reach: tap('common.close', 'account.hiddenChats'),
    shows: says('chat.emptyHidden'),
  },
  {
    name: 'password',
    reach: tap('common.back', 'account.changePassword', 'common.save'),
    shows: says('account.newPassword'),
  },
  { name: 'edit-student', reach: tap('common.back', 'account.editProfile'), shows: says('account.save') },
];

const businessScreens = [
  { name: 'business', route: '/business', shows: () => REASON },
  { name: 'edit-business', reach: tap('account.fixIt'), shows: says('account.resubmit') },
];

for (const phone of PHONES) {
  test(`the account and chat screens fit and are accessible in ${phone.language}`, async ({
    server,
    openApp,
  }) => {
    const student = await newStudent(server, { name: STUDENT, course: 'W'.repeat(40), neighbourhood: 'n04' });
    const business = await newBusiness(server, { name: BUSINESS });
    const { id: advertId } = await publishAdvert(business, { title: 'Weekend barista for the terrace' });
    const { id } = await ok(student.post('/applications', { advertId, answers: [] }));
    const { threadId } = await ok(business.post(`/applications/${id}/status`, { status: 'shortlisted' }));
    await say(server, student, threadId, 'Hello! I can start on Saturday.');
    await say(server, business, threadId, `Read https://example.com/${'a'.repeat(60)} first.`);

    const refused = await newBusiness(server, { name: BUSINESS, verified: false });
    const decision = { verification: 'rejected', rejectReason: REASON, revision: 1 };
    await ok((await signInReviewer(server)).post(`/review/businesses/${refused.businessId}`, decision));

    const browser = await checkScreens(openApp, null, phone, signedOut);
    const request = new URLSearchParams({
      redirect_uri: `${server.url}/app/auth`,
      code_challenge: 'c'.repeat(43),
      code_challenge_method: 'S256',
    });
    for (const [name, query] of [
      ['authorize', request],
      ['reset', 'code=spent'],
    ]) {
      await browser.goto(`/auth/${name}?${query}`);
      await browser.getByRole('button').click();
      await expect(browser.getByRole('alert')).toBeVisible();
      await expect(browser.locator('html')).toHaveAttribute('lang', phone.language);
      await checkLayout(browser, `page-${name}-${phone.language}`);
    }
    await checkScreens(openApp, await newUser(server), phone, studentSetup);
    await checkScreens(openApp, await newUser(server, 'business'), phone, businessSetup);
    await checkScreens(openApp, student, phone, studentScreens);
    await checkScreens(openApp, refused, phone, businessScreens);
  });
}

test('each screen that loads data has its loading, error, empty and offline states', async ({
  server,
  openApp,
}) => {
  const { student, threadId, route } = await chattingPair(server);
  for (const screen of [
    { name: 'start', route: '/profile', api: '/me', shows: student.name },
    { name: 'messages', route: '/messages', api: '/threads', shows: 'No messages yet' },
    { name: 'chat', route, api: `/threads/${threadId}/messages`, shows: 'Say hello' },
    { name: 'privacy', route: '/privacy', api: '/auth/about', shows: 'What we keep' },
  ])
    await checkStates(openApp, student, screen);
});
