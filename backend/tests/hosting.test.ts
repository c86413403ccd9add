import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { sql } from 'kysely';
import pino from 'pino';

import { readConfig } from '../src/config';
import { inTransaction } from '../src/db/transaction';
import { startServer } from '../src/server';
import { prepareDataFolder } from '../src/storage/dataFolder';
import { freshData, newUser, ok, PASSWORD, refused, samplePdf, startTestServer } from './support';

let server, api, site;
before(async () => {
  site = fs.mkdtempSync(path.join(os.tmpdir(), 'student-jobs-site-'));
  fs.mkdirSync(path.join(site, 'assets'));
  fs.writeFileSync(path.join(site, 'index.html'), '<p>shell</p>');
  fs.writeFileSync(path.join(site, 'assets/a1.js'), 'code');
  fs.writeFileSync(path.join(site, 'assets/a1.js.gz'), gzipSync('code'));
  const CORS_ORIGINS = 'https://partner.example/';
  server = await startTestServer({
    WEB_DIR: site,
    CONSOLE_DIR: site,
    CORS_ORIGINS,
    RATE_LIMIT_FACTOR: '0.2',
  });
  api = server.anonymous;
});
after(async () => {
  await server.close();
  fs.rmSync(site, { recursive: true });
});

test('wrong settings are all named at once, without their values', () => {
  const env = {
    PORT: 'eighty',
    DATABASE_URL: 'mysql://u:secret@h/d',
    TRUST_PROXY: 'true',
    CORS_ORIGINS: '*',
    PUBLIC_URL: 'https://example.com/jobs',
    WEB_DIR: 'no such folder',
  };
  assert.throws(
    () => readConfig(env),
    ({ message }) => Object.keys(env).every((name) => message.includes(name)) && !message.includes('secret'),
  );
  assert.equal(readConfig({ REFERENCE_PAY_PER_HOUR: '9,80' }).referencePayPerHour, 9.8);
});

test('the defaults listen on loopback, trust no proxy and allow no other origin', () => {
  const { host, trustedProxies, corsOrigins } = readConfig({});
  assert.deepEqual([host, trustedProxies, corsOrigins], ['127.0.0.1', 0, []]);
});

test('DATA_DIR is made owner-only, unless it holds other things too', async () => {
  const [own, shared] = [path.join(site, 'data'), path.join(site, 'assets')];
  fs.mkdirSync(own);
  for (const folder of [own, shared]) {
    fs.chmodSync(folder, 0o755);
    await prepareDataFolder(folder);
  }
  const mode = (entry) => fs.statSync(entry).mode & 0o777;
  assert.deepEqual([mode(own), mode(shared)], [0o700, 0o755]);
  for (const name of ['files', 'signing.key'])
    assert.equal(mode(path.join(server.env.DATA_DIR, name)) & 0o077, 0);
  await assert.rejects(prepareDataFolder(path.join(site, 'index.html')), /DATA_DIR must be a folder/);
});

test('a port that is taken stops the start, with a message that names the setting', async (t) => {
  const { env, discard } = await freshData();
  t.after(discard);
  await assert.rejects(
    startServer(readConfig({ ...env, PORT: new URL(server.url).port })),
    /check HOST and PORT/,
  );
});

test('a failure is logged with its route, and without the address or the row', async (t) => {
  const user = await newUser(server);
  const { db, log } = server.context;
  await sql`alter table users add constraint broken check (push_token is null) not valid`.execute(db);
  t.after(() => sql`alter table users drop constraint broken`.execute(db));
  const lines = [];
  const stream = log[pino.symbols.streamSym];
  log[pino.symbols.streamSym] = { write: (line) => lines.push(line) };
  t.after(() => (log[pino.symbols.streamSym] = stream));
  await refused(user.put('/me/push-token?code=hush', { pushToken: 'hush' }), 500, 'internal');
  const [line] = lines;
  assert.equal(JSON.parse(line).during, 'PUT /me/push-token');
  for (const secret of ['hush', user.email, user.accessToken]) assert.ok(!line.includes(secret));
});

test('only a listed origin is allowed across origins', async () => {
  const allowed = async (origin) =>
    (await api.send('GET', '/health', undefined, { origin })).headers['access-control-allow-origin'];
  assert.equal(await allowed('https://partner.example'), 'https://partner.example');
  assert.equal(await allowed('https://other.example'), undefined);
});

test('a site answers any of its routes with its shell, and hashed assets compressed and cached for good', async () => {
  const get = (address) => fetch(server.url + address);
  assert.equal((await get('/')).url, `${server.url}/app/`);
  for (const address of ['/app', '/app/', '/app/job/1?from=a.b', '/console/']) {
    const page = await get(address);
    assert.deepEqual([await page.text(), page.headers.get('cache-control')], ['<p>shell</p>', 'no-cache']);
    assert.doesNotMatch(page.headers.get('content-security-policy'), /upgrade-insecure/);
  }
  const { headers } = await get('/app/assets/a1.js');
  assert.equal(headers.get('content-encoding'), 'gzip');
  assert.match(headers.get('cache-control'), /immutable/);
  assert.equal((await get('/app/assets/gone.js')).status, 404);
  assert.ok([400, 404].includes((await get('/app/%E0%A4%A')).status));
});

test('failed sign-ins are limited by address and email together, whatever a header claims', async () => {
  const [user, classmate] = [await newUser(server), await newUser(server)];
  const attempt = (email, password, headers = {}) =>
    api.send('POST', '/auth/login', { email, password }, headers);
  for (let count = 0; count < 3; count++) await ok(attempt(user.email, PASSWORD));
  for (let count = 0; count < 2; count++) await refused(attempt(user.email, 'wrong'), 401, 'bad_credentials');
  const limited = await attempt(user.email.toUpperCase(), PASSWORD, { 'x-forwarded-for': '203.0.113.9' });
  assert.deepEqual([limited.status, limited.body.code], [429, 'rate_limited']);
  assert.ok(Number(limited.headers['retry-after']) > 0);
  await ok(attempt(classmate.email, PASSWORD));
});

test('uploads, password guesses and requests are limited for each user', async () => {
  const [busy, calm] = [await newUser(server), await newUser(server)];
  for (let count = 0; count < 12; count++) await ok(busy.upload('cv', samplePdf()));
  await refused(busy.upload('cv', samplePdf()), 429, 'rate_limited');
  const guess = () => busy.put('/me/password', { password: 'wrong', newPassword: PASSWORD });
  for (let count = 0; count < 2; count++) await refused(guess(), 400, 'wrong_password');
  await refused(guess(), 429, 'rate_limited');
  const replies = await Promise.all(Array.from({ length: 121 }, () => busy.get('/me')));
  assert.ok(replies.some(({ status }) => status === 429));
  await ok(calm.upload('cv', samplePdf()));
});

test('a deadlocked transaction runs again, and only the run that commits has effects', async () => {
  const effects = [];
  let runs = 0;
  await inTransaction(server.context, async (tx) => {
    const run = ++runs;
    tx.afterCommit(() => effects.push(run));
    if (run === 1) await sql`do $$ begin raise deadlock_detected; end $$`.execute(tx.db);
  });
  assert.deepEqual(effects, [2]);
});
