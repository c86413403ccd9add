import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { newBusiness, newStudent, ok, refused, signInReviewer, startTestServer } from '../support';
import { liveAdvert } from '../support/adverts';
import { sendTexts, shortlistedScene, slotInDays } from '../support/hiring';

let server, reviewer;
before(async () => {
  server = await startTestServer();
  reviewer = await signInReviewer(server);
});
after(() => server.close());

const approval = (revision) => ({ verification: 'verified', revision });
const rejection = (revision) => ({
  verification: 'rejected',
  rejectReason: 'The photo is blurred',
  revision,
});
const notifications = async (user) => (await ok(user.get('/notifications'))).items;

test('the queues list pending cases oldest first, in pages, with their total', async () => {
  for (const name of ['One', 'Two', 'Three']) {
    await newStudent(server, { name, verified: false });
    await newBusiness(server, { name, verified: false });
  }
  await newStudent(server, { name: 'Done' });
  await newBusiness(server, { name: 'Done' });
  for (const path of ['/review/students', '/review/businesses']) {
    const first = await ok(reviewer.get(`${path}?limit=2`));
    const second = await ok(reviewer.get(`${path}?limit=2&cursor=${first.nextCursor}`));
    const names = [...first.items, ...second.items].map(({ name }) => name);
    assert.deepEqual([names, first.total, second.nextCursor], [['One', 'Two', 'Three'], 3, null]);
    assert.equal((await ok(reviewer.get(`${path}?verification=verified`))).items[0].name, 'Done');
    await refused(reviewer.get(`${path}?verification=maybe`), 400, 'invalid', 'verification');
    await refused(reviewer.get(`${path}?cursor=x`), 400, 'bad_cursor', 'cursor');
  }
});

test('a rejection needs a reason, which its owner sees, and saving resubmits', async () => {
  const student = await newStudent(server, { verified: false });
  const path = `/review/students/${student.id}`;
  await refused(
    reviewer.post(path, { ...rejection(1), rejectReason: '  ' }),
    400,
    'required',
    'rejectReason',
  );
  const rejected = await ok(reviewer.post(path, rejection(1)));
  assert.deepEqual([rejected.revision, rejected.idDocKey], [2, student.idDocKey]);
  assert.equal((await ok(student.get('/me'))).student.rejectReason, 'The photo is blurred');

  assert.equal((await ok(student.patch('/me/student', { course: 'Law' }))).verification, 'pending');
  const approved = await ok(reviewer.post(path, { ...rejection(3), verification: 'verified' }));
  assert.deepEqual([approved.verification, approved.rejectReason], ['verified', null]);
  const told = (await notifications(student)).map(({ kind, verification }) => `${kind} ${verification}`);
  assert.deepEqual(told, ['verification verified', 'verification rejected']);
});

test('a decision is refused once the profile has changed', async () => {
  const student = await newStudent(server, { verified: false });
  const business = await newBusiness(server, { verified: false });
  await ok(student.patch('/me/student', { name: 'Somebody Else' }));
  await ok(business.patch('/me/business', { address: 'Elsewhere 2' }));
  await refused(reviewer.post(`/review/students/${student.id}`, approval(1)), 409, 'stale_review');
  await refused(reviewer.post(`/review/businesses/${business.businessId}`, approval(1)), 409, 'stale_review');
  assert.deepEqual(await notifications(student), []);
});

test('of racing decisions on one revision, exactly one counts', async () => {
  const business = await newBusiness(server, { verified: false });
  const decisions = [approval(1), rejection(1), approval(1), rejection(1)];
  const answers = await Promise.all(
    decisions.map((decision) => reviewer.post(`/review/businesses/${business.businessId}`, decision)),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409, 409, 409]);
  assert.equal((await notifications(business)).length, 1);
});

test('a rejected business loses its adverts, applicants, chats and appointments until it is approved', async () => {
  const { student, business, advert, application, threadId } = await shortlistedScene(server);
  const path = `/review/businesses/${business.businessId}`;
  const applicationPath = `/applications/${application.id}`;
  await ok(business.post(`${applicationPath}/status`, { status: 'interview', appointment: slotInDays() }));

  await ok(reviewer.post(path, rejection(2)));
  assert.equal((await ok(student.get(`/adverts/${advert.id}`))).state, 'closed');
  assert.ok(!(await ok(student.get('/adverts'))).items.some(({ id }) => id === advert.id));
  assert.equal((await ok(student.get(applicationPath))).appointment, null);
  assert.ok(
    (await notifications(student)).some(({ kind, cancelled }) => kind === 'appointment' && cancelled),
  );

  async function assertLockedOut() {
    await refused(business.get(applicationPath), 403, 'not_verified');
    await refused(business.post(`${applicationPath}/status`, { status: 'hired' }), 403, 'not_verified');
    await refused(business.get(`/files/${student.cvKey}`), 404, 'not_found');
    await refused(business.post('/adverts', liveAdvert()), 403, 'not_verified');
    assert.equal((await sendTexts(business, threadId, ['Hello']))[0].ok, false);
  }
  await assertLockedOut();
  assert.equal(
    (await ok(business.patch('/me/business', { contactRole: 'Manager' }))).verification,
    'pending',
  );
  await assertLockedOut();

  await ok(reviewer.post(path, approval(4)));
  await ok(business.get(applicationPath));
  await ok(business.get(`/files/${student.cvKey}`));
  assert.equal((await sendTexts(business, threadId, ['Hello']))[0].ok, true);
  assert.equal((await ok(student.get(`/adverts/${advert.id}`))).state, 'closed');
});

test('a deleted account leaves the queue and can’t be decided', async () => {
  const business = await newBusiness(server, { verified: false });
  await ok(business.delete('/me', { password: business.password }));
  const { items } = await ok(reviewer.get('/review/businesses?limit=100'));
  assert.ok(!items.some(({ id }) => id === business.businessId));
  await refused(reviewer.post(`/review/businesses/${business.businessId}`, approval(1)), 404, 'not_found');
});
