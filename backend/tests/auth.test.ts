import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, before, test } from 'node:test';

import jwt from 'jsonwebtoken';

import { issueResetCode } from '../src/services/oneTimeCodes';
import {
  apiClient,
  newUser,
  ok,
  PASSWORD,
  refused,
  signIn,
  signInReviewer,
  startTestServer,
} from './support';

let server, api, db;
before(async () => {
  server = await startTestServer({ OPERATOR_CONTACT: 'help@example.com' });
  api = server.anonymous;
  db = server.context.db;
});
after(() => server.close());

const refresh = (refreshToken) => api.post('/auth/refresh', { refreshToken });
const userRow = (id) => db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

test('an email is trimmed and case-insensitive, and the password is kept as an Argon2id hash', async () => {
  const created = await api.post('/auth/register', { email: ' Nuria@Example.COM ', password: PASSWORD });
  assert.equal(created.status, 201);
  assert.deepEqual(created.body.user, { id: created.body.user.id, email: 'nuria@example.com', role: null });
  assert.match((await userRow(created.body.user.id)).password_hash, /^\$argon2id\$/);
  await refused(
    api.post('/auth/register', { email: 'NURIA@example.com', password: PASSWORD }),
    409,
    'email_taken',
    'email',
  );
  await ok(api.post('/auth/login', { email: 'nuria@EXAMPLE.com', password: PASSWORD }));
});

test('bad input names its field, and a wrong password looks like an unknown email', async () => {
  const user = await newUser(server);
  await refused(api.post('/auth/register', { email: 'nope', password: PASSWORD }), 400, 'bad_email', 'email');
  await refused(
    api.post('/auth/register', { email: 'a@example.com', password: '1234567' }),
    400,
    'too_short',
    'password',
  );
  await refused(
    api.post('/auth/register', { email: [user.email], password: PASSWORD }),
    400,
    'invalid',
    'email',
  );
  await refused(api.post('/auth/login'), 400, 'required', 'email');
  await refused(api.post('/auth/login', 'text'), 400, 'invalid');
  await refused(api.post('/auth/login', { email: 'x'.repeat(110_000) }), 413, 'too_large');
  assert.deepEqual(
    await refused(api.post('/auth/login', { email: user.email, password: 'wrong' }), 401, 'bad_credentials'),
    await refused(
      api.post('/auth/login', { email: 'no@example.com', password: 'wrong' }),
      401,
      'bad_credentials',
    ),
  );
});

test('the role is chosen once, and is never reviewer', async () => {
  const user = await newUser(server);
  await refused(user.post('/me/role', { role: 'reviewer' }), 400, 'invalid', 'role');
  assert.equal((await ok(user.post('/me/role', { role: 'student' }))).user.role, 'student');
  await ok(user.post('/me/role', { role: 'student' }));
  await refused(user.post('/me/role', { role: 'business' }), 409, 'role_fixed');
  const reviewer = await signInReviewer(server);
  await refused(reviewer.post('/me/role', { role: 'student' }), 409, 'role_fixed');
  assert.equal((await ok(reviewer.get('/me'))).user.role, 'reviewer');
});

test('an access token lasts 15 minutes, and must be one of ours', async () => {
  const user = await newUser(server);
  const { iat, exp, ...claims } = jwt.decode(user.accessToken);
  assert.equal(exp - iat, 15 * 60);
  for (const token of [
    undefined,
    user.refreshToken,
    jwt.sign({ ...claims, exp: iat - 1 }, server.context.signingKey),
    jwt.sign(claims, 'another key'),
    jwt.sign(claims, '', { algorithm: 'none' }),
  ]) {
    await refused(apiClient(server.url, token).get('/me'), 401, 'unauthenticated');
  }
});

test('a refresh token works until its successor is first used, and is stored hashed', async () => {
  const { refreshToken: first } = await newUser(server);
  const [second, repeated] = await Promise.all([ok(refresh(first)), ok(refresh(first))]);
  assert.notEqual(second.refreshToken, first);
  assert.equal(repeated.refreshToken, second.refreshToken);
  const stored = JSON.stringify(await db.selectFrom('sessions').selectAll().execute());
  assert.ok(!stored.includes(first) && !stored.includes(second.refreshToken));
  const third = await ok(refresh(second.refreshToken));
  await refused(refresh(first), 401, 'unauthenticated');
  await ok(apiClient(server.url, third.accessToken).get('/me'));
});

test('signing out ends that session at once and clears the push token', async () => {
  const phone = await newUser(server);
  const laptop = await signIn(server, phone);
  await ok(phone.put('/me/push-token', { pushToken: 'device-1' }));
  assert.equal((await userRow(phone.id)).push_token, 'device-1');
  assert.equal((await api.post('/auth/logout', { refreshToken: phone.refreshToken })).status, 204);
  await refused(phone.get('/me'), 401, 'unauthenticated');
  await refused(refresh(phone.refreshToken), 401, 'unauthenticated');
  await ok(laptop.get('/me'));
  assert.equal((await userRow(phone.id)).push_token, null);
});

test('a push token belongs to the last account on its device', async () => {
  const users = [await newUser(server), await newUser(server)];
  for (const user of users) await ok(user.put('/me/push-token', { pushToken: 'shared-phone' }));
  assert.equal((await userRow(users[0].id)).push_token, null);
  assert.equal((await userRow(users[1].id)).push_token, 'shared-phone');
});

test('a suspended user is told so at sign-in, and old tokens stop working', async () => {
  const user = await newUser(server);
  await db.updateTable('users').set({ suspended_at: new Date() }).where('id', '=', user.id).execute();
  await refused(api.post('/auth/login', { email: user.email, password: PASSWORD }), 403, 'suspended');
  await refused(user.get('/me'), 401, 'unauthenticated');
  await refused(refresh(user.refreshToken), 401, 'unauthenticated');
});

test('changing the password needs the old one, and ends the other sessions', async () => {
  const user = await newUser(server);
  const other = await signIn(server, user);
  const newPassword = 'a different one';
  await refused(
    user.put('/me/password', { password: 'wrong', newPassword }),
    400,
    'wrong_password',
    'password',
  );
  const { accessToken } = await ok(user.put('/me/password', { password: PASSWORD, newPassword }));
  await ok(apiClient(server.url, accessToken).get('/me'));
  await refused(other.get('/me'), 401, 'unauthenticated');
  await signIn(server, { email: user.email, password: newPassword });
});

test('a reset link sets a password once, and signs the user out everywhere', async () => {
  const user = await newUser(server);
  const path = `/auth/reset?code=${await issueResetCode(server.context, user.email)}`;
  const choose = (password) => api.post(path, new URLSearchParams({ password }));
  assert.match(String((await choose('short')).body), /at least 8/);
  assert.match(String(await ok(choose('a different one'))), /Password saved/);
  assert.match(String((await choose('yet another one')).body), /already used/);
  await refused(user.get('/me'), 401, 'unauthenticated');
  await signIn(server, { email: user.email, password: 'a different one' });
});

test('the service facts need no sign-in', async () => {
  assert.deepEqual(await ok(api.get('/auth/about')), {
    operatorContact: 'help@example.com',
    referencePayPerHour: 9.55,
    documentRetentionDays: 30,
  });
});

const codeVerifier = 'v'.repeat(43);
const authorize = (overrides = {}) =>
  `/auth/authorize?${new URLSearchParams({
    redirect_uri: 'studentparttimejob://auth',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    state: 'a&b',
    ...overrides,
  })}`;

async function codeFor(email, overrides = {}) {
  const reply = await api.post(authorize(overrides), new URLSearchParams({ email, password: PASSWORD }));
  assert.equal(reply.status, 303);
  const { searchParams } = new URL(reply.headers.location);
  assert.equal(searchParams.get('state'), 'a&b');
  return searchParams.get('code');
}

test('the redirect flow registers and signs in, with a code that works once and only with its verifier', async () => {
  const email = 'browser@example.com';
  const code = await codeFor(email, { prompt: 'create' });
  assert.equal((await ok(api.post('/auth/login', { code, codeVerifier }))).user.email, email);
  await refused(api.post('/auth/login', { code, codeVerifier }), 401, 'bad_credentials');
  const another = await codeFor(email, { redirect_uri: `${server.url}/app/auth` });
  await refused(api.post('/auth/login', { code: another, codeVerifier: 'wrong' }), 401, 'bad_credentials');
});

test('the redirect flow takes only S256 and listed addresses', async () => {
  const { email } = await newUser(server);
  for (const overrides of [
    { code_challenge_method: 'plain' },
    { code_challenge: '' },
    { redirect_uri: 'otherapp://auth' },
    { redirect_uri: `${server.url}/app/auth/../other` },
  ]) {
    assert.equal((await api.get(authorize(overrides))).status, 400);
    const reply = await api.post(authorize(overrides), new URLSearchParams({ email, password: PASSWORD }));
    assert.deepEqual([reply.status, reply.headers.location], [400, undefined]);
  }
});

test('the sign-in page speaks the app’s language, and keeps what was typed as text', async () => {
  const form = new URLSearchParams({ email: '"><b>@example.com', password: 'wrong' });
  const page = String((await api.post(authorize({ ui_locales: 'ca' }), form)).body);
  assert.match(page, /lang="ca".*Inicia la sessió.*role="alert"/s);
  assert.match(page, /value="&#34;&#62;&#60;b&#62;@example.com"/);
});

test('no sign-in that races with a password change outlives it', async () => {
  const user = await newUser(server);
  const { email, password } = user;
  let changing = true;
  const tokens = [];
  async function keepSigningIn() {
    while (changing)
      tokens.push((await server.anonymous.post('/auth/login', { email, password })).body.accessToken);
  }
  const racers = [keepSigningIn(), keepSigningIn(), keepSigningIn()];
  await ok(user.put('/me/password', { password, newPassword: 'something else entirely' })).finally(
    () => (changing = false),
  );
  await Promise.all(racers);
  for (const token of tokens) await refused(apiClient(server.url, token).get('/me'), 401, 'unauthenticated');
});
