import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import {
  newBusiness,
  newStudent,
  newUser,
  ok,
  PASSWORD,
  refused,
  signIn,
  signInReviewer,
  startTestServer,
} from '../support';

let server, reviewer;
before(async () => {
  server = await startTestServer();
  reviewer = await signInReviewer(server);
});
after(() => server.close());

test('finds people by name, email or tax ID, whatever the case, accents and punctuation', async () => {
  const student = await newStudent(server, { name: 'Núria Ferré-Güell' });
  const business = await newBusiness(server, { name: 'Cafè de l’Òpera', taxId: 'A58818501' });
  const visitor = await newStudent(server, { name: 'Łukasz Øberg Yılmaz Weiß' });
  const newcomer = await newUser(server);
  for (const [q, expected] of [
    ['nuria', [student]],
    ['  GUELL núr ', [student]],
    ['ferre-guell', [student]],
    ["cafe de l'opera", [business]],
    ['ÒPERA', [business]],
    ['es a-58.818.501', [business]],
    ['a5881', [business]],
    [student.email.toUpperCase(), [student]],
    [newcomer.email.slice(0, 13), [newcomer]],
    ['lukasz oberg yilmaz weiss', [visitor]],
    [`\u202a<${student.email}>`, [student]],
    ['nuria opera', []],
    ['%', []],
    ["':* | \\", []],
    [reviewer.email, []],
  ]) {
    const { items } = await ok(reviewer.get(`/review/users?${new URLSearchParams({ q })}`));
    assert.deepEqual(
      items.map(({ id }) => id),
      expected.map(({ id }) => id),
      q,
    );
  }
});

test('a search with very many matches pages through emails and names alike', async () => {
  const student = await newStudent(server, { name: 'Martí Soler' });
  await newStudent(server, { name: 'Pau Soler' });
  const business = await newBusiness(server, { name: 'Bar Martínez' });
  const crowd = Array.from({ length: 1000 }, (_, index) => ({ email: `marti${index}@example.com` }));
  await server.context.db.insertInto('users').values(crowd).execute();

  const first = await ok(reviewer.get('/review/users?q=MARTI&limit=2'));
  assert.deepEqual(
    first.items.map(({ id }) => id),
    [student.id, business.id],
  );
  const second = await ok(reviewer.get(`/review/users?q=MARTI&limit=100&cursor=${first.nextCursor}`));
  assert.equal(second.items.filter(({ email }) => email.startsWith('marti')).length, 100);
});

test('a reviewer adds and removes another, whose acts stay in the audit log under their email', async () => {
  const credentials = { email: 'second@example.com', password: PASSWORD };
  const added = await ok(reviewer.post('/review/reviewers', credentials));
  await refused(reviewer.post('/review/reviewers', credentials), 409, 'email_taken', 'email');
  const second = await signIn(server, credentials);
  const student = await newStudent(server, { verified: false });
  await ok(second.get(`/files/${student.idDocKey}`));
  await ok(second.post(`/review/students/${student.id}`, { verification: 'verified', revision: 1 }));
  await refused(second.post(`/review/users/${reviewer.id}`, { suspended: true }), 404, 'not_found');

  await ok(reviewer.delete(`/review/reviewers/${added.id}`));
  await refused(second.get('/review/students'), 401, 'unauthenticated');
  await refused(server.anonymous.post('/auth/login', credentials), 401, 'bad_credentials');
  assert.deepEqual(
    (await ok(reviewer.get('/review/reviewers'))).items.map(({ id }) => id),
    [reviewer.id],
  );

  const first = await ok(reviewer.get('/review/audit?limit=2'));
  const older = await ok(reviewer.get(`/review/audit?limit=2&cursor=${first.nextCursor}`));
  assert.deepEqual(
    [...first.items, ...older.items].map(({ action, actorEmail, subjectEmail }) => [
      actorEmail,
      action,
      subjectEmail,
    ]),
    [
      [reviewer.email, 'reviewer_removed', second.email],
      [second.email, 'student_verified', student.email],
      [second.email, 'document_read', student.email],
      [reviewer.email, 'reviewer_added', second.email],
    ],
  );
});

test('the last reviewer can’t be removed, and nobody else is removed as one', async () => {
  await refused(reviewer.delete(`/review/reviewers/${reviewer.id}`), 409, 'last_reviewer');
  await refused(reviewer.delete('/me', { password: PASSWORD }), 409, 'last_reviewer');
  await refused(reviewer.delete(`/review/reviewers/${(await newUser(server)).id}`), 404, 'not_found');
});
