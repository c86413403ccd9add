import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, test } from 'node:test';

import { newBusiness, ok, refused, signIn, signInReviewer, startTestServer } from '../support';
import { liveAdvert } from '../support/adverts';
import { connectDevice, sendTexts, shortlistedScene, slotInDays } from '../support/hiring';

let server, reviewer;
before(async () => {
  server = await startTestServer();
  reviewer = await signInReviewer(server);
});
after(() => server.close());

const report = (reporter, target, fields = {}) =>
  reporter.post('/reports', { targetUserId: target.id, reason: 'unsafe', ...fields });
const resolve = ({ id }, state, action = undefined) =>
  reviewer.post(`/review/reports/${id}`, { state, action });
const caseOf = async ({ id }, state = 'open') =>
  (await ok(reviewer.get(`/review/reports?state=${state}&limit=100`))).items.find((item) => item.id === id);

test('a report keeps the advert as it was, and one taken down can’t be reopened', async () => {
  const { student, business, advert } = await shortlistedScene(server);
  const filed = await report(student, business, { advertId: advert.id, note: ' Asks for a deposit ' });
  assert.deepEqual([filed.status, filed.body.state, filed.body.note], [201, 'open', 'Asks for a deposit']);
  await ok(business.patch(`/adverts/${advert.id}`, { description: 'Nothing to see' }));
  const { evidence } = await caseOf(filed.body);
  assert.deepEqual([evidence.advert.description, evidence.advert.payPerHour], [liveAdvert().description, 10]);

  assert.equal((await ok(resolve(filed.body, 'actioned', 'take_down'))).action, 'take_down');
  assert.ok(!(await ok(student.get('/adverts'))).items.some(({ id }) => id === advert.id));
  await refused(business.patch(`/adverts/${advert.id}`, { state: 'live' }), 409, 'illegal_move');
  await refused(resolve(filed.body, 'dismissed'), 409, 'stale_review');
});

test('a report keeps the last 20 messages, also after a block, and nobody is told who sent it', async () => {
  const { student, business, threadId } = await shortlistedScene(server);
  const texts = Array.from({ length: 24 }, (_, index) => `Message ${index}`);
  await sendTexts(business, threadId, texts);
  await sendTexts(student, threadId, ['Stop']);
  await ok(business.post('/blocks', { blockedId: student.id }));
  const told = await ok(business.get('/notifications'));

  const filed = await ok(report(student, business, { threadId, reason: 'harassment' }));
  const { messages } = (await caseOf(filed)).evidence;
  assert.deepEqual(
    messages.map(({ from, text }) => [from, text]),
    [...texts.slice(-19).map((text) => ['target', text]), ['reporter', 'Stop']],
  );
  const shown = JSON.stringify([await caseOf(filed), await ok(resolve(filed, 'dismissed'))]);
  for (const clue of [student.id, student.name, student.email]) assert.ok(!shown.includes(clue), clue);
  assert.deepEqual(await ok(business.get('/notifications')), told);
});

test('a report can’t copy other people’s chats or drafts, or pin an advert on the wrong person', async () => {
  const { student, business, advert, threadId } = await shortlistedScene(server);
  const stranger = await newBusiness(server);
  const draft = await ok(business.post('/adverts', { title: 'Secret' }));
  await refused(report(stranger, business, { threadId }), 404, 'not_found');
  await refused(report(student, stranger, { threadId }), 404, 'not_found');
  await refused(report(student, stranger, { advertId: advert.id }), 404, 'not_found');
  await refused(report(student, business, { advertId: draft.id }), 404, 'not_found');
  await refused(report(student, student), 400, 'invalid', 'targetUserId');
  await refused(report(student, business, { reason: 'rude' }), 400, 'invalid', 'reason');
  await refused(report(student, business, { note: 'x'.repeat(1001) }), 400, 'too_long', 'note');

  const aboutApplicant = await ok(report(business, student, { advertId: advert.id }));
  await refused(resolve(aboutApplicant, 'actioned', 'take_down'), 400, 'invalid', 'action');
  await refused(resolve(aboutApplicant, 'dismissed', 'suspend'), 400, 'invalid', 'action');
  assert.equal((await caseOf(aboutApplicant)).state, 'open');
});

test('a suspension signs out everywhere, closes sockets and adverts, and can be lifted', async (t) => {
  const { student, business, advert, application } = await shortlistedScene(server);
  const path = `/applications/${application.id}`;
  await ok(business.post(`${path}/status`, { status: 'trial', appointment: slotInDays() }));
  const filed = await ok(report(student, business));
  const { socket } = await connectDevice(t, business);
  await Promise.all([once(socket, 'disconnect'), ok(resolve(filed, 'actioned', 'suspend'))]);
  const { email, password, refreshToken } = business;
  await refused(business.get('/me'), 401, 'unauthenticated');
  await refused(server.anonymous.post('/auth/refresh', { refreshToken }), 401, 'unauthenticated');
  await refused(server.anonymous.post('/auth/login', { email, password }), 403, 'suspended');
  assert.equal((await ok(student.get(`/adverts/${advert.id}`))).state, 'closed');
  assert.equal((await ok(student.get(path))).appointment, null);

  await ok(reviewer.post(`/review/users/${business.id}`, { suspended: false }));
  await refused(business.get('/me'), 401, 'unauthenticated');
  await ok((await signIn(server, business)).get(path));
});

test('lifting a suspension does not undo a rejection', async () => {
  const { business, application } = await shortlistedScene(server);
  const rejection = { verification: 'rejected', rejectReason: 'Not registered', revision: 2 };
  await ok(reviewer.post(`/review/businesses/${business.businessId}`, rejection));
  for (const suspended of [true, false])
    await ok(reviewer.post(`/review/users/${business.id}`, { suspended }));
  await refused((await signIn(server, business)).get(`/applications/${application.id}`), 403, 'not_verified');
});

test('a suspended student’s application is on hold, and its chat read-only, until she is let back', async () => {
  const { student, business, advert, application, threadId } = await shortlistedScene(server);
  const path = `/applications/${application.id}`;
  const suspend = (user, suspended) => ok(reviewer.post(`/review/users/${user.id}`, { suspended }));
  await ok(business.post(`${path}/status`, { status: 'interview', appointment: slotInDays() }));
  await suspend(student, true);

  const held = await ok(business.get(path));
  assert.deepEqual([held.onHold, held.appointment, held.student.cvKey], [true, null, null]);
  assert.deepEqual((await ok(business.get('/applications'))).items, []);
  assert.equal((await ok(business.get(`/adverts/${advert.id}`))).applicantCount, 0);
  assert.equal((await ok(business.get('/me/badges'))).applications, 0);
  await refused(business.post(`${path}/status`, { status: 'hired' }), 409, 'illegal_move');
  await refused(business.put(`${path}/appointment`, slotInDays()), 409, 'illegal_move');
  await refused(business.get(`/files/${student.cvKey}`), 404, 'not_found');

  // Restoring one side must not open a chat that the other side's standing keeps shut.
  const decide = (verification, revision) =>
    ok(
      reviewer.post(`/review/businesses/${business.businessId}`, {
        verification,
        revision,
        rejectReason: 'No',
      }),
    );
  const maySend = async () => (await sendTexts(business, threadId, ['Hello']))[0].ok;
  assert.equal(await maySend(), false);
  await decide('rejected', 2);
  await decide('verified', 3);
  assert.equal(await maySend(), false);
  await decide('rejected', 4);
  await suspend(student, false);
  assert.equal(await maySend(), false);
  await decide('verified', 5);
  assert.equal(await maySend(), true);
  await ok(business.get(`/files/${student.cvKey}`));
  await ok(business.post(`${path}/status`, { status: 'hired' }));
});

test('a booking that races with the student’s suspension leaves no appointment', async () => {
  const { student, business, application } = await shortlistedScene(server);
  const path = `/applications/${application.id}`;
  await Promise.all([
    business.post(`${path}/status`, { status: 'trial', appointment: slotInDays() }),
    ok(reviewer.post(`/review/users/${student.id}`, { suspended: true })),
  ]);
  assert.equal((await ok(business.get(path))).appointment, null);
});

test('a suspended student can still delete her account and files, but not an open report', async () => {
  const { student, business, application, threadId } = await shortlistedScene(server);
  await sendTexts(student, threadId, ['An insult']);
  const filed = await ok(report(business, student, { threadId }));
  await ok(reviewer.post(`/review/users/${student.id}`, { suspended: true }));
  const { email, password } = student;
  const leave = (typed) => server.anonymous.post('/auth/delete-account', { email, password: typed });
  await refused(leave('not her password'), 401, 'bad_credentials');
  await ok(reviewer.get(`/files/${student.idDocKey}`));

  await ok(leave(password));
  await refused(reviewer.get(`/files/${student.idDocKey}`), 404, 'not_found');
  await refused(leave(password), 401, 'bad_credentials');
  const left = await ok(business.get(`/applications/${application.id}`));
  assert.deepEqual([left.status, left.student], ['withdrawn', null]);
  assert.equal((await caseOf(filed)).evidence.messages[0].text, 'An insult');
});

test('an open report and its copy outlive both accounts, and a settled one does not', async () => {
  const { student, business, threadId } = await shortlistedScene(server);
  await sendTexts(business, threadId, ['Send me your bank details']);
  const open = await ok(report(student, business, { threadId, note: 'Scam' }));
  const settled = await ok(report(student, business, { threadId, note: 'Scam' }));
  await ok(resolve(settled, 'dismissed'));
  for (const user of [student, business]) await ok(user.delete('/me', { password: user.password }));

  const kept = await caseOf(open);
  assert.deepEqual([kept.targetName, kept.targetUserId], [null, null]);
  assert.equal(kept.evidence.messages[0].text, 'Send me your bank details');
  for (const { note, evidence } of [
    await caseOf(settled, 'dismissed'),
    await ok(resolve(open, 'actioned', 'suspend')),
  ]) {
    assert.deepEqual([note, evidence.messages], [null, null]);
  }
});
