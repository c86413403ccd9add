import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { startPostgres } from '../../tests/support/postgres.mjs';
import { apiClient, freshData, newBusiness, newStudent, ok, refused, spawnServer } from './support';
import { applicationAt, connectDevice, eventually, wholeHistory } from './support/hiring';

let postgres, data, servers;
before(async () => {
  postgres = await startPostgres();
  data = await freshData(postgres.url);
  servers = await Promise.all([spawnServer(data.env), spawnServer(data.env)]);
});
after(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await data.discard().finally(() => postgres.remove());
});

const PERSISTENT = { reconnection: true, reconnectionDelay: 20, reconnectionDelayMax: 200 };

/** The student uses one process and the business the other. */
async function splitChat() {
  const pair = { student: await newStudent(servers[0]), business: await newBusiness(servers[1]) };
  return { ...(await applicationAt(pair, 'shortlisted')), ...pair };
}

async function expectAgreement(t) {
  const { student, business, threadId, advertId } = await splitChat();
  const [hers, theirs] = [await connectDevice(t, student), await connectDevice(t, business)];
  const isListed = async () => (await ok(student.get('/adverts'))).items.some(({ id }) => id === advertId);
  assert.equal(await isListed(), true);
  const texts = ['Hola', '😀'.repeat(2000), 'Adeu'];
  for (const text of texts) await hers.send(threadId, text);
  await eventually(() => theirs.texts().length === 3);
  assert.deepEqual(theirs.texts().sort(), [...texts].sort());
  await eventually(
    () => theirs.heard('notification:new').filter(({ notification }) => notification.threadId).length === 3,
  );

  await ok(business.post('/blocks', { blockedId: student.id }));
  assert.equal((await hers.send(threadId, 'Hi')).error.code, 'thread_readonly');
  assert.equal(await isListed(), false);
  await eventually(() => hers.heard('thread:readonly').length === 1);

  await ok(apiClient(servers[1].url).post('/auth/logout', { refreshToken: student.refreshToken }));
  await refused(student.get('/me'), 401, 'unauthenticated');
  await eventually(() => hers.socket.disconnected);
}

/** Until both have listened again and told their sockets to catch up. */
async function relayIsSteady(t) {
  const { student, business, threadId } = await splitChat();
  const devices = [await connectDevice(t, student, PERSISTENT), await connectDevice(t, business, PERSISTENT)];
  let steadySince = Date.now();
  for (const { socket } of devices) socket.on('disconnect', () => (steadySince = Date.now()));
  await eventually(async () => {
    await Promise.allSettled(devices.map((device) => device.send(threadId, 'Ping')));
    const heardPeer = devices.map((device, index) =>
      device.heard('message:new').some(({ message }) => message.senderId === [business, student][index].id),
    );
    if (!heardPeer.every(Boolean)) steadySince = Date.now();
    return Date.now() - steadySince > 2500;
  });
  for (const { socket } of devices) socket.close();
}

test('chat, notifications, blocks, search and sign-outs agree across processes', async (t) => {
  await relayIsSteady(t);
  await expectAgreement(t);
});

test('while the database is down calls get 503, and afterwards sockets catch up and agree again', async (t) => {
  const { student, business, threadId } = await splitChat();
  const [hers, theirs] = [await connectDevice(t, student), await connectDevice(t, business)];
  await hers.send(threadId, 'Before');
  await postgres.stop();
  try {
    const reply = await hers
      .send(threadId, 'During', 'once')
      .catch(() => ({ error: { code: 'unavailable' } }));
    assert.equal(reply.error.code, 'unavailable');
    for (const user of [student, business]) await refused(user.get('/threads'), 503, 'unavailable');
    await assert.rejects(connectDevice(t, student), { message: 'unavailable' });
    assert.ok(hers.socket.connected && theirs.socket.connected);
  } finally {
    await postgres.start();
  }
  await eventually(() => hers.socket.disconnected && theirs.socket.disconnected);
  await relayIsSteady(t);
  await (await connectDevice(t, student)).send(threadId, 'During', 'once');
  assert.deepEqual(
    (await wholeHistory(business, threadId)).map(({ text }) => text),
    ['Before', 'During'],
  );
  await expectAgreement(t);
});

test('when a process is killed, the sockets of the others are told to catch up', async (t) => {
  const { socket } = await connectDevice(t, await newStudent(servers[0]), PERSISTENT);
  const firstId = socket.id;
  await servers[1].stop('SIGKILL');
  await eventually(() => socket.connected && socket.id !== firstId);
  assert.equal((await servers[0].stop()).code, 0);
});
