import { randomUUID } from 'node:crypto';

import { apiClient, ok } from './client';
import { sampleJpeg, samplePdf } from './samples';

export const PASSWORD = 'correct horse battery';
export const REVIEWER = { email: 'reviewer@example.com', password: PASSWORD };

// These take any `server` with a `url`, in this process or another.

async function enter(server, path, credentials) {
  const { user, accessToken, refreshToken } = await ok(apiClient(server.url).post(path, credentials));
  return Object.assign(apiClient(server.url, accessToken), { id: user.id, refreshToken, ...credentials });
}

export const signIn = (server, { email, password }) => enter(server, '/auth/login', { email, password });

export const signInReviewer = (server) => signIn(server, REVIEWER);

/** An account with no profile, and with no role unless one is given. */
export async function newUser(server, role = undefined) {
  const email = `${randomUUID()}@example.com`;
  const user = await enter(server, '/auth/register', { email, password: PASSWORD });
  if (role) await ok(user.post('/me/role', { role }));
  return user;
}

const reviewers = new WeakMap();

/** Straight in the database when the server is in this process, which leaves no notification behind. */
async function approve(server, path) {
  if (server.context) {
    const [, , queue, id] = path.split('/');
    const [table, key] = queue === 'students' ? ['student_profiles', 'user_id'] : ['businesses', 'id'];
    const decision = { verification: 'verified', revision: 2, decided_at: new Date() };
    await server.context.db.updateTable(table).set(decision).where(key, '=', id).execute();
    return;
  }
  if (!reviewers.has(server)) reviewers.set(server, signInReviewer(server));
  const { accessToken } = await reviewers.get(server);
  const decide = (token) =>
    apiClient(server.url, token).post(path, { verification: 'verified', revision: 1 });
  const first = await decide(accessToken);
  await ok(first.status === 401 ? decide((await signInReviewer(server)).accessToken) : first);
}

export async function studentForm(user, fields = {}) {
  return {
    name: 'Test Student',
    university: 'Universitat de Barcelona',
    course: 'Biology',
    neighbourhood: 'n31',
    availability: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, start: '07:00', end: '24:00' })),
    cvKey: (await ok(user.upload('cv', samplePdf('Sample CV'), 'cv.pdf'))).key,
    studyProofKey: (await ok(user.upload('studyProof', samplePdf('Sample enrolment'), 'proof.pdf'))).key,
    idDocKey: (await ok(user.upload('idDoc', await sampleJpeg(), 'id.jpg'))).key,
    ...fields,
  };
}

export const businessForm = (fields = {}) => ({
  name: 'Test Café',
  taxId: 'B12345674',
  type: 'cafe',
  neighbourhood: 'n31',
  address: 'Carrer de Verdi 1',
  contactRole: 'Owner',
  ...fields,
});

/** Verified and free all week, unless told otherwise. */
export async function newStudent(server, { verified = true, ...fields } = {}) {
  const user = await newUser(server, 'student');
  const form = await studentForm(user, fields);
  await ok(user.put('/me/student', form));
  if (verified) await approve(server, `/review/students/${user.id}`);
  return Object.assign(user, form);
}

export async function newBusiness(server, { verified = true, ...fields } = {}) {
  const user = await newUser(server, 'business');
  const { id, name } = await ok(user.put('/me/business', businessForm(fields)));
  if (verified) await approve(server, `/review/businesses/${id}`);
  return Object.assign(user, { businessId: id, name });
}
