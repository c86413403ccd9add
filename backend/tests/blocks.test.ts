import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { ok, refused, signInReviewer, startTestServer } from './support';
import {
  applicationAt,
  connectDevice,
  eventually,
  moveTo,
  newPair,
  notificationsOf,
  postJob,
  slotInDays,
  wholeHistory,
} from './support/hiring';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const itemsOf = async (user, path) => (await ok(user.get(path))).items;

for (const [blockerRole, blockedRole] of [
  ['student', 'business'],
  ['business', 'student'],
]) {
  test(`a block by the ${blockerRole} works both ways until it is lifted`, async (t) => {
    const pair = await newPair(server);
    const { student, business, [blockerRole]: blocker, [blockedRole]: blocked } = pair;
    const [interview, hired, applied] = [
      await applicationAt(pair, 'interview'),
      await applicationAt(pair, 'hired'),
      await applicationAt(pair, 'applied'),
    ];
    const advert = await postJob(business);
    const device = await connectDevice(t, blocked);
    await device.send(hired.threadId, 'Before');
    await ok(blocker.post('/blocks', { blockedId: blocked.id }));
    const block = await ok(blocker.post('/blocks', { blockedId: blocked.id }));
    assert.deepEqual([block.name, await itemsOf(blocker, '/blocks')], [blocked.name, [block]]);
    assert.deepEqual(await itemsOf(blocked, '/blocks'), []);

    for (const user of [student, business]) {
      assert.deepEqual([await itemsOf(user, '/applications'), await itemsOf(user, '/threads')], [[], []]);
      const { messages, applications } = await ok(user.get('/me/badges'));
      assert.deepEqual([messages, applications], [0, 0]);
      const hidden = await itemsOf(user, '/threads?hidden=true');
      assert.deepEqual(
        hidden.map(({ readOnly, appointment }) => [readOnly, appointment]),
        [
          [true, null],
          [true, null],
        ],
      );
      assert.equal((await wholeHistory(user, hired.threadId)).length, 1);
      assert.equal((await notificationsOf(user, interview)).filter(({ cancelled }) => cancelled).length, 1);
    }
    assert.ok(
      (await itemsOf(student, '/adverts?limit=100')).every((job) => job.business.id !== business.businessId),
    );
    await refused(student.post('/applications', { advertId: advert.id }), 404, 'not_found');
    await refused(business.get(`/files/${student.cvKey}`), 404, 'not_found');
    await refused(moveTo(business, applied, 'shortlisted'), 409, 'illegal_move');
    await refused(
      business.put(`/applications/${interview.id}/appointment`, slotInDays()),
      409,
      'illegal_move',
    );
    await ok(moveTo(student, applied, 'withdrawn'));

    await ok(blocked.delete(`/blocks/${blocker.id}`));
    assert.equal((await device.send(hired.threadId, 'During')).error.code, 'thread_readonly');
    await ok(blocker.delete(`/blocks/${blocked.id}`));
    assert.equal((await device.send(hired.threadId, 'After')).ok, true);
    assert.equal((await itemsOf(business, '/applications')).length, 3);
    await ok(business.get(`/files/${student.cvKey}`));
    await ok(business.put(`/applications/${interview.id}/appointment`, slotInDays()));
  });
}

test('when both block, both must lift it', async () => {
  const pair = await newPair(server);
  const { student, business } = pair;
  await applicationAt(pair, 'shortlisted');
  await Promise.all([
    ok(student.post('/blocks', { blockedId: business.id })),
    ok(business.post('/blocks', { blockedId: student.id })),
  ]);
  await ok(student.delete(`/blocks/${business.id}`));
  assert.equal((await itemsOf(student, '/threads')).length, 0);
  await ok(business.delete(`/blocks/${student.id}`));
  assert.equal((await itemsOf(student, '/threads')).length, 1);
});

test('a shortlisting that races a block leaves no open thread', async () => {
  const pair = await newPair(server);
  for (let round = 0; round < 8; round++) {
    const application = await applicationAt(pair, 'applied');
    await Promise.all([
      moveTo(pair.business, application, 'shortlisted'),
      ok(pair.student.post('/blocks', { blockedId: pair.business.id })),
    ]);
    assert.deepEqual(await itemsOf(pair.student, '/threads'), []);
    await ok(pair.student.delete(`/blocks/${pair.business.id}`));
  }
});

test('nobody blocks themselves, a reviewer or no one', async () => {
  const { student } = await newPair(server);
  await refused(student.post('/blocks', { blockedId: student.id }), 400, 'invalid', 'blockedId');
  for (const blockedId of [(await signInReviewer(server)).id, 'nobody']) {
    await refused(student.post('/blocks', { blockedId }), 404, 'not_found');
  }
});

test('a rejected business is frozen until it is approved, resubmitted or not', async (t) => {
  const pair = await newPair(server);
  const { student, business } = pair;
  const application = await applicationAt(pair, 'trial');
  const [device, reviewer] = [await connectDevice(t, business), await signInReviewer(server)];
  async function decide(verification) {
    const businesses = server.context.db.selectFrom('businesses').select('revision');
    const { revision } = await businesses.where('id', '=', business.businessId).executeTakeFirst();
    const rejectReason = verification === 'rejected' ? 'Wrong address' : undefined;
    await ok(
      reviewer.post(`/review/businesses/${business.businessId}`, { verification, rejectReason, revision }),
    );
  }
  await decide('rejected');
  await ok(business.patch('/me/business', { address: 'Carrer de Verdi 2' }));
  await refused(business.get('/applications'), 403, 'not_verified');
  await refused(business.get(`/applications/${application.id}`), 403, 'not_verified');
  await refused(moveTo(business, application, 'hired'), 403, 'not_verified');
  await refused(business.get(`/files/${student.cvKey}`), 404, 'not_found');
  assert.equal((await device.send(application.threadId, 'Hi')).error.code, 'thread_readonly');
  assert.equal(device.heard('thread:readonly').length, 1);
  assert.equal((await ok(student.get(`/applications/${application.id}`))).appointment, null);
  assert.equal((await notificationsOf(student, application))[0].cancelled, true);
  await decide('verified');
  assert.equal((await device.send(application.threadId, 'Hi')).ok, true);
  await ok(moveTo(business, application, 'hired'));
});

test('suspending a student ends her socket and cancels her appointment', async (t) => {
  const pair = await newPair(server);
  const application = await applicationAt(pair, 'interview');
  const { socket } = await connectDevice(t, pair.student);
  await ok((await signInReviewer(server)).post(`/review/users/${pair.student.id}`, { suspended: true }));
  await eventually(() => socket.disconnected);
  await assert.rejects(connectDevice(t, pair.student), { message: 'unauthenticated' });
  assert.equal((await ok(pair.business.get(`/applications/${application.id}`))).appointment, null);
  assert.equal((await notificationsOf(pair.business, application))[0].cancelled, true);
});
