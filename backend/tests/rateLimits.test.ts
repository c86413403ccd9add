import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readConfig } from '../src/config';
import { cleanUp } from '../src/jobs/cleanUp';
import { startServer } from '../src/server';
import { apiClient, freshData, newUser, ok, PASSWORD, refused, startTestServer } from './support';

const TRIES = 10;

const signInFrom = ({ url }, forwardedFor, email, password) =>
  apiClient(url).send('POST', '/auth/login', { email, password }, { 'x-forwarded-for': forwardedFor });

async function guessUntilRefused(attempt) {
  for (let count = 0; count < TRIES; count++) await refused(attempt(count), 401, 'bad_credentials');
  await refused(attempt(TRIES), 429, 'rate_limited');
}

test('behind one proxy, the address that counts is the one that the proxy saw', async (t) => {
  const server = await startTestServer({ TRUST_PROXY: '1', RATE_LIMIT_FACTOR: '1' });
  t.after(server.close);
  const { email } = await newUser(server);
  await guessUntilRefused((count) => signInFrom(server, `198.51.100.${count}, 203.0.113.9`, email, 'wrong'));
  await ok(signInFrom(server, '203.0.113.9, 203.0.113.10', email, PASSWORD));

  const query = new URLSearchParams({
    redirect_uri: 'https://jobs.example.com/app/auth',
    code_challenge: 'a'.repeat(43),
    code_challenge_method: 'S256',
  });
  const forwarded = { 'x-forwarded-proto': 'https', 'x-forwarded-host': 'jobs.example.com' };
  await ok(server.anonymous.send('GET', `/auth/authorize?${query}`, undefined, forwarded));
});

test('deleting an account without signing in gives no more tries at its password', async (t) => {
  const server = await startTestServer({ RATE_LIMIT_FACTOR: '1' });
  t.after(server.close);
  const { email } = await newUser(server);
  await guessUntilRefused((count) =>
    server.anonymous.post(count % 2 ? '/auth/login' : '/auth/delete-account', { email, password: 'wrong' }),
  );
});

test('wrong passwords are counted in the database, without the email, until their time is up', async (t) => {
  const { env, discard } = await freshData();
  const start = () => startServer(readConfig({ ...env, RATE_LIMIT_FACTOR: '1' }));
  let server = await start();
  t.after(() => server.close().then(discard));
  const { email } = await newUser(server);
  const attempt = (password) => apiClient(server.url).post('/auth/login', { email, password });
  await guessUntilRefused(() => attempt('wrong'));

  await server.close();
  server = await start();
  await refused(attempt(PASSWORD), 429, 'rate_limited');
  const { db } = server.context;
  const counts = () => db.selectFrom('wrong_guesses').selectAll().execute();
  assert.ok(!JSON.stringify(await counts()).includes(email));

  const expire = () =>
    db
      .updateTable('wrong_guesses')
      .set({ expires_at: new Date(0) })
      .execute();
  await expire();
  await ok(attempt(PASSWORD));
  await expire();
  await cleanUp(server.context);
  assert.deepEqual(await counts(), []);
});
