import assert from 'node:assert/strict';
import { test } from 'node:test';

import { freshData, spawnServer } from './support';
import { applicationAt, connectDevice, eventually, newPair, wholeHistory } from './support/hiring';

async function killableServer(t) {
  const data = await freshData();
  let running = await spawnServer(data.env);
  t.after(async () => {
    await running.stop('SIGKILL');
    await data.discard();
  });
  return {
    first: running,
    async crash() {
      await running.stop('SIGKILL');
      running = await spawnServer({ ...data.env, PORT: new URL(running.url).port });
    },
  };
}

/** Behaves as the app does: one outbox, retried with the same ids, and catching up on every connect. */
async function startChatting(t, user, threadId) {
  const { socket, send } = await connectDevice(t, user, {
    reconnection: true,
    reconnectionDelay: 20,
    reconnectionDelayMax: 200,
  });
  const shown = new Map();
  const acknowledged = [];
  let stopped = false;
  t.after(() => void (stopped = true));
  socket.on('message:new', ({ message }) => shown.set(message.seq, message));
  socket.on('connect', async () => {
    let upTo = 0;
    while (shown.has(upTo + 1)) upTo++;
    for (const message of await wholeHistory(user, threadId, upTo).catch(() => []))
      shown.set(message.seq, message);
  });
  const sending = (async () => {
    while (!stopped) {
      await eventually(() => socket.connected || stopped);
      const clientId = `${user.id} ${acknowledged.length}`;
      const reply = await send(threadId, clientId, clientId).catch(() => null);
      if (reply) acknowledged.push(reply.message);
    }
  })();
  return {
    user,
    acknowledged,
    onScreen: () => [...shown.values()].sort((a, b) => a.seq - b.seq),
    dropConnection: () => socket.io.engine.close(),
    async sendAtLeast(count) {
      const target = acknowledged.length + count;
      await eventually(() => acknowledged.length >= target);
    },
    async stop() {
      stopped = true;
      await sending;
    },
  };
}

test('Scenario 5: through dropped sockets and SIGKILL, both sides see each acknowledged message once, in order', async (t) => {
  const server = await killableServer(t);
  const chats = [];
  for (let count = 0; count < 2; count++) {
    const pair = await newPair(server.first);
    chats.push({ pair, threadId: (await applicationAt(pair, 'shortlisted')).threadId });
  }
  for (const chat of chats) {
    chat.sides = await Promise.all(
      Object.values(chat.pair).map((user) => startChatting(t, user, chat.threadId)),
    );
  }
  const everyone = chats.flatMap(({ sides }) => sides);
  const progress = () => Promise.all(everyone.map((side) => side.sendAtLeast(8)));

  for (const fault of [
    ...everyone.map((side) => side.dropConnection),
    server.crash,
    everyone[0].dropConnection,
  ]) {
    await progress();
    await fault();
  }
  await progress();
  await Promise.all(everyone.map((side) => side.stop()));

  for (const { threadId, sides } of chats) {
    const stored = await wholeHistory(sides[0].user, threadId);
    assert.deepEqual(
      stored.map(({ seq }) => seq),
      stored.map((_, index) => index + 1),
    );
    for (const { user, acknowledged, onScreen } of sides) {
      assert.deepEqual(
        stored.filter(({ senderId }) => senderId === user.id),
        acknowledged,
      );
      await eventually(() => onScreen().length >= stored.length);
      assert.deepEqual(onScreen(), stored);
    }
  }
});
