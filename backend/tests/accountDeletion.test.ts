import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { sql } from 'kysely';

import {
  newBusiness,
  newStudent,
  newUser,
  ok,
  PASSWORD,
  refused,
  samplePdf,
  signInReviewer,
  startTestServer,
} from './support';
import { applicationAt, connectDevice, eventually, notificationsOf, wholeHistory } from './support/hiring';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

async function everythingStored() {
  const { db } = server.context;
  const dumps = [];
  for (const { name } of await db.introspection.getTables()) {
    dumps.push((await sql`select * from ${sql.table(name)}`.execute(db)).rows);
  }
  return JSON.stringify(dumps);
}

for (const [role, otherRole, ending] of [
  ['student', 'business', 'withdrawn'],
  ['business', 'student', 'rejected'],
]) {
  test(`a deleted ${role} leaves only nameless messages and ${ending} applications`, async (t) => {
    const name = `Leaving ${role}`;
    const pair = {
      student: await newStudent(server, role === 'student' ? { name } : {}),
      business: await newBusiness(server, role === 'business' ? { name, address: `${name} street` } : {}),
    };
    const { [role]: leaver, [otherRole]: other } = pair;
    const open = await applicationAt(pair, 'interview', { questions: ['Why?'] });
    const hired = await applicationAt(pair, 'hired');
    const [leaving, staying] = [await connectDevice(t, leaver), await connectDevice(t, other)];
    await leaving.send(hired.threadId, 'Bye');
    await staying.send(hired.threadId, 'Wait');

    await refused(leaver.delete('/me', { password: 'not the password' }), 400, 'wrong_password', 'password');
    assert.equal((await leaver.delete('/me', { password: PASSWORD })).status, 204);
    await refused(leaver.get('/me'), 401, 'unauthenticated');
    await refused(
      leaver.post('/auth/refresh', { refreshToken: leaver.refreshToken }),
      401,
      'unauthenticated',
    );
    await eventually(() => leaving.socket.disconnected);

    const application = await ok(other.get(`/applications/${open.id}`));
    assert.deepEqual([application.status, application.appointment], [ending, null]);
    assert.equal((await ok(other.get(`/applications/${hired.id}`))).status, 'hired');
    const [notification] = await notificationsOf(other, open);
    assert.deepEqual([notification.status, notification.peerName], [ending, null]);
    const thread = await ok(other.get(`/threads/${hired.threadId}`));
    assert.deepEqual([thread.peer, thread.readOnly], [{ userId: null, name: null }, true]);
    const history = await wholeHistory(other, hired.threadId);
    assert.deepEqual(
      history.map(({ senderId, text }) => [senderId, text]),
      [
        [null, 'Bye'],
        [other.id, 'Wait'],
      ],
    );
    assert.equal((await staying.send(hired.threadId, 'Hello?')).error.code, 'thread_readonly');

    if (role === 'student') {
      assert.deepEqual([application.student, application.studentId, application.answers], [null, null, []]);
      for (const key of [leaver.cvKey, leaver.idDocKey, leaver.studyProofKey]) {
        assert.ok(!(await server.context.files.get(key)));
      }
    } else {
      assert.deepEqual([application.advert.state, application.advert.business.name], ['closed', null]);
      assert.ok((await ok(other.get('/adverts'))).items.every(({ id }) => id !== open.advertId));
    }
    const stored = await everythingStored();
    assert.ok(stored.includes(other.email) && !stored.includes(name) && !stored.includes(leaver.email));
    await ok(server.anonymous.post('/auth/register', { email: leaver.email, password: PASSWORD }));
  });
}

test('a half-onboarded account can be deleted, with its uploads', async () => {
  await ok((await newUser(server)).delete('/me', { password: PASSWORD }));
  const user = await newUser(server, 'student');
  const { key } = await ok(user.upload('cv', samplePdf('CV'), 'cv.pdf'));
  await ok(user.delete('/me', { password: PASSWORD }));
  assert.ok(!(await server.context.files.get(key)));
});

test('the last reviewer cannot leave', async () => {
  await refused((await signInReviewer(server)).delete('/me', { password: PASSWORD }), 409, 'last_reviewer');
});
