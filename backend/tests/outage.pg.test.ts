import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';

import { freshData, newUser, ok, PASSWORD, refused, spawnServer } from './support';

/** A relay to the test database that can be cut, as a restart of PostgreSQL would cut it. */
async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const upstream = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isUp = true;
  const relay = net.createServer((client) => {
    if (!isUp) return client.resetAndDestroy();
    const database = net.connect(upstream);
    for (const socket of [client, database]) sockets.add(socket.on('error', () => {}));
    client.pipe(database).pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    cut() {
      isUp = false;
      sockets.forEach((socket) => socket.destroy());
    },
    mend: () => (isUp = true),
  };
}

test('while the database is down calls get 503, and the same process carries on afterwards', async (t) => {
  const { env, discard } = await freshData();
  const relay = await relayTo(env.DATABASE_URL);
  const server = await spawnServer({ ...env, DATABASE_URL: relay.url });
  t.after(() => server.stop().then(discard));
  const user = await newUser(server, 'student');

  relay.cut();
  for (const path of ['/health', '/me', '/adverts']) await refused(user.get(path), 503, 'unavailable');
  await refused(user.post('/auth/login', { email: user.email, password: PASSWORD }), 503, 'unavailable');
  await refused(user.post('/auth/refresh', { refreshToken: user.refreshToken }), 503, 'unavailable');
  assert.ok(!server.output().includes(user.accessToken) && !server.output().includes(PASSWORD));

  relay.mend();
  await ok(user.get('/health'));
  await ok(user.get('/me'));
});
