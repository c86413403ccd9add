import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import fc from 'fast-check';
import jwt from 'jsonwebtoken';

import { ok, signIn, startTestServer } from './support';
import { applicationAt, connectDevice, eventually, newPair, wholeHistory } from './support/hiring';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const UNAUTHENTICATED = { message: 'unauthenticated', data: { code: 'unauthenticated' } };

test('a handshake needs a live token', async (t) => {
  for (const accessToken of [undefined, 'nonsense', { not: 'text' }]) {
    await assert.rejects(connectDevice(t, { url: server.url, accessToken }), UNAUTHENTICATED);
  }
});

test('signing out ends that device’s socket only', async (t) => {
  const { student } = await newPair(server);
  const [phone, tablet] = [
    await connectDevice(t, student),
    await connectDevice(t, await signIn(server, student)),
  ];
  await ok(student.post('/auth/logout', { refreshToken: student.refreshToken }));
  await eventually(() => phone.socket.disconnected);
  await tablet.caughtUp();
  await assert.rejects(connectDevice(t, student), UNAUTHENTICATED);
});

test('a socket ends when its token expires', async (t) => {
  const { student } = await newPair(server);
  const { sub, sid } = jwt.decode(student.accessToken);
  const brief = {
    url: server.url,
    accessToken: jwt.sign({ sub, sid }, server.context.signingKey, { expiresIn: 4 }),
  };
  const { socket } = await connectDevice(t, brief);
  await eventually(() => socket.disconnected);
  await eventually(() => Date.now() >= jwt.decode(brief.accessToken).exp * 1000);
  await assert.rejects(connectDevice(t, brief), UNAUTHENTICATED);
});

test('blank, over-long and unstorable messages are refused, and 2,000 emoji are not', async (t) => {
  const pair = await newPair(server);
  const { threadId } = await applicationAt(pair, 'shortlisted');
  const device = await connectDevice(t, pair.student);
  for (const text of ['', ' \n', 'x'.repeat(2001), 'x'.repeat(200_000), 'a\0b', '\ud83d', 7, null]) {
    const { error } = await device.send(threadId, text);
    assert.deepEqual([error.code, error.field], ['invalid', 'text']);
    assert.ok(error.message);
  }
  assert.equal((await device.send(threadId, '😀'.repeat(2000))).message.seq, 1);
});

test('whatever is sent gets an acknowledgement, and reaches no other pair', async (t) => {
  const [own, other] = [await newPair(server), await newPair(server)];
  const threadIds = [
    (await applicationAt(own, 'hired')).threadId,
    (await applicationAt(other, 'hired')).threadId,
  ];
  const [device, bystander] = [await connectDevice(t, own.student), await connectDevice(t, other.student)];
  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.integer(),
    fc.uint8Array(),
  );
  const junkOr = (...values) => fc.oneof(fc.constantFrom(...values), junk);
  const fields = fc.record({
    threadId: junkOr(...threadIds),
    channelName: junkOr(...threadIds.map((id) => `thread:${id}`), other.student.id),
    text: junkOr('Hi'),
    clientId: junkOr(undefined, 'same'),
    seq: junkOr(1, 2 ** 31, -1),
    senderId: fc.constant(other.business.id),
  });
  const name = fc.constantFrom(
    'thread:join',
    'message:send',
    'thread:read',
    'thread:typing',
    'error',
    '__proto__',
    'relay',
    7,
  );
  const payloads = fc.oneof({ weight: 4, arbitrary: fc.tuple(fields) }, fc.array(junk, { maxLength: 3 }));
  await fc.assert(
    fc.asyncProperty(name, payloads, async (event, payload) => {
      device.socket.emit(event, ...payload);
      const reply = await device.ask(event, ...payload);
      assert.ok(reply.ok || ['invalid', 'not_found'].includes(reply.error.code), JSON.stringify(reply));
    }),
    { seed: 4, numRuns: 800 },
  );
  await bystander.caughtUp();
  for (const event of ['message:new', 'thread:read', 'thread:typing'])
    assert.deepEqual(bystander.heard(event), []);
  assert.deepEqual(await wholeHistory(other.student, threadIds[1]), []);
});

test('a user gets 120 messages a minute over all devices', async (t) => {
  const limited = await startTestServer({ RATE_LIMIT_FACTOR: '1' });
  t.after(() => limited.close());
  const pair = await newPair(limited);
  const { threadId } = await applicationAt(pair, 'shortlisted');
  const devices = [await connectDevice(t, pair.student), await connectDevice(t, pair.student)];
  const replies = await Promise.all(
    Array.from({ length: 125 }, (_, index) => devices[index % 2].send(threadId, 'Hi')),
  );
  assert.deepEqual(
    replies.flatMap(({ error }) => error?.code ?? []),
    Array(5).fill('rate_limited'),
  );
  assert.equal((await (await connectDevice(t, pair.business)).send(threadId, 'Hi')).ok, true);
});
