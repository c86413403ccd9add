import { randomUUID } from 'node:crypto';

import { businessForm, PASSWORD, samplePdf } from '../support';
import { liveAdvert } from '../support/adverts';
import { slotInDays } from '../support/hiring';

// Each list has the status for: nobody, a user with no role, another student, another business,
// a reviewer, the student, the business.
const everyone = (status) => Array(7).fill(status);
const signedIn = (status) => [401, ...Array(6).fill(status)];
const members = (status) => [401, 403, status, status, 403, status, status];
const students = (status) => [401, 403, status, 403, 403, status, 403];
const businesses = (status) => [401, 403, 403, status, 403, 403, status];
const reviewers = (status) => [401, 403, 403, 403, status, 403, 403];
const theBusiness = (status) => [401, 403, 403, 404, 403, 403, status];
const thePair = (status) => [401, 403, 404, 404, 403, status, status];

const page = { limit: 5, cursor: undefined };
const credentials = () => ({ email: `${randomUUID()}@example.com`, password: PASSWORD });
const approval = { verification: 'verified', rejectReason: null, revision: 1 };
const redirectFlow = {
  redirect_uri: 'studentjobs://unlisted',
  code_challenge: 'x'.repeat(43),
  code_challenge_method: 'S256',
  state: 's',
  mode: 'register',
};
const toOwnApp = ({ nobody }) => ({ ...redirectFlow, redirect_uri: `${nobody.url}/app/auth` });

function studentBody({ student }, caller) {
  const { name, university, course, neighbourhood, availability, cvKey, studyProofKey, idDocKey } =
    caller.cvKey ? caller : student;
  return { name, university, course, neighbourhood, availability, cvKey, studyProofKey, idDocKey };
}

const businessBody = () => businessForm({ location: { lat: 41.4, lon: 2.16 }, photoKey: null });

/**
 * Every route: what each caller gets, and a good request, made from the cast and the caller.
 * They run in this order on one cast, so those that remove something come late.
 */
export const ROUTES = [
  ['GET /', everyone(302)],
  ['GET /health', everyone(200)],
  ['GET /auth/about', everyone(200)],
  ['POST /auth/register', everyone(201), () => ({ body: credentials() })],
  [
    'POST /auth/login',
    everyone(200),
    ({ newcomer }) => ({
      body: { email: newcomer.email, password: PASSWORD, code: undefined, codeVerifier: 'x' },
    }),
  ],
  ['POST /auth/refresh', everyone(401), () => ({ body: { refreshToken: 'unknown' } })],
  ['POST /auth/logout', everyone(204), () => ({ body: { refreshToken: 'unknown' } })],
  ['POST /auth/delete-account', everyone(401), () => ({ body: credentials() })],
  ['GET /auth/authorize', everyone(200), (cast) => ({ query: toOwnApp(cast) })],
  [
    'POST /auth/authorize',
    everyone(303),
    (cast) => ({
      query: { ...toOwnApp(cast), mode: undefined },
      form: { email: cast.newcomer.email, password: PASSWORD },
    }),
  ],
  ['GET /auth/reset', everyone(200), () => ({ query: { code: 'unknown' } })],
  ['POST /auth/reset', everyone(400), () => ({ query: { code: 'unknown' }, form: { password: PASSWORD } })],

  ['GET /me', signedIn(200)],
  ['PUT /me/student', students(200), (cast, caller) => ({ body: studentBody(cast, caller) })],
  ['PATCH /me/student', students(200), (cast, caller) => ({ body: studentBody(cast, caller) })],
  ['PUT /me/business', businesses(200), () => ({ body: businessBody() })],
  ['PATCH /me/business', businesses(200), () => ({ body: businessBody() })],
  ['PUT /me/push-token', signedIn(200), () => ({ body: { pushToken: randomUUID() } })],
  ['POST /files', signedIn(201), () => ({ upload: { kind: 'cv', name: 'cv.pdf', bytes: samplePdf() } })],
  ['GET /files/:key', [401, 404, 404, 404, 200, 404, 404], ({ student }) => ({ id: student.idDocKey })],
  ['GET /files/:key', [401, 404, 404, 404, 404, 200, 200], ({ student }) => ({ id: student.cvKey })],

  [
    'GET /adverts',
    signedIn(200),
    () => ({
      query: {
        ...page,
        day: 1,
        neighbourhood: 'd06',
        type: 'cafe',
        startFrom: '08:00',
        startTo: '12:00',
        fitsMe: true,
        sort: 'pay',
      },
    }),
  ],
  ['GET /adverts/:id', signedIn(200), ({ advert }) => ({ id: advert.id })],
  ['GET /adverts/:id', [401, 404, 404, 404, 404, 404, 200], ({ draft }) => ({ id: draft.id })],
  ['GET /me/adverts', businesses(200), () => ({ query: { ...page, state: 'live' } })],
  ['POST /adverts', businesses(201), () => ({ body: liveAdvert({ questions: ['Why?'] }) })],
  ['PATCH /adverts/:id', theBusiness(200), ({ advert }) => ({ id: advert.id, body: liveAdvert() })],
  ['DELETE /adverts/:id', theBusiness(204), ({ draft }) => ({ id: draft.id })],

  [
    'POST /applications',
    students(201),
    ({ openAdvert: { id, questions } }) => ({ body: { advertId: id, answers: ['Today'], questions } }),
  ],
  ['GET /applications', members(200), () => ({ query: { ...page, status: 'applied', advertId: undefined } })],
  ['GET /applications/:id', thePair(200), ({ application }) => ({ id: application.id })],
  [
    'PUT /applications/:id/appointment',
    theBusiness(200),
    ({ application }) => ({ id: application.id, body: slotInDays() }),
  ],
  [
    'POST /applications/:id/status',
    [401, 403, 404, 404, 403, 403, 200],
    ({ application }) => ({ id: application.id, body: { status: 'trial', appointment: slotInDays() } }),
  ],

  ['GET /threads', members(200), () => ({ query: { ...page, hidden: false, closed: false } })],
  ['GET /threads/:id', thePair(200), ({ threadId }) => ({ id: threadId })],
  [
    'GET /threads/:id/messages',
    thePair(200),
    ({ threadId }) => ({ id: threadId, query: { limit: 5, before: undefined, after: undefined } }),
  ],
  ['GET /notifications', signedIn(200), () => ({ query: page })],
  ['POST /notifications/read', signedIn(204), () => ({ body: { ids: [randomUUID()] } })],
  ['GET /me/badges', signedIn(200)],

  [
    'POST /reports',
    [401, 403, 404, 404, 403, 201, 400],
    ({ business, advert, threadId }) => ({
      body: { targetUserId: business.id, advertId: advert.id, threadId, reason: 'spam', note: 'Note' },
    }),
  ],
  ['POST /blocks', members(201), ({ waitingBusiness }) => ({ body: { blockedId: waitingBusiness.id } })],
  ['GET /blocks', members(200), () => ({ query: page })],
  ['DELETE /blocks/:blockedId', members(204), ({ waitingBusiness }) => ({ id: waitingBusiness.id })],

  ['GET /review/students', reviewers(200), () => ({ query: { ...page, verification: 'verified' } })],
  [
    'POST /review/students/:userId',
    reviewers(200),
    ({ waitingStudent }) => ({ id: waitingStudent.id, body: approval }),
  ],
  ['GET /review/businesses', reviewers(200), () => ({ query: { ...page, verification: 'verified' } })],
  [
    'POST /review/businesses/:id',
    reviewers(200),
    ({ waitingBusiness }) => ({ id: waitingBusiness.businessId, body: approval }),
  ],
  ['GET /review/reports', reviewers(200), () => ({ query: { ...page, state: 'open' } })],
  [
    'POST /review/reports/:id',
    reviewers(200),
    ({ report }) => ({ id: report.id, body: { state: 'dismissed', action: null } }),
  ],
  ['GET /review/users', reviewers(200), () => ({ query: { ...page, q: 'test' } })],
  [
    'POST /review/users/:id',
    reviewers(200),
    ({ waitingStudent }) => ({ id: waitingStudent.id, body: { suspended: true } }),
  ],
  ['GET /review/reviewers', reviewers(200), () => ({ query: page })],
  ['POST /review/reviewers', reviewers(201), () => ({ body: credentials() })],
  ['DELETE /review/reviewers/:id', reviewers(204), ({ colleague }) => ({ id: colleague.id })],
  ['GET /review/audit', reviewers(200), () => ({ query: page })],

  ['POST /me/role', [401, 200, 200, 409, 409, 200, 409], () => ({ body: { role: 'student' } })],
  ['PUT /me/password', signedIn(200), () => ({ body: { password: PASSWORD, newPassword: PASSWORD } })],
  ['DELETE /me', signedIn(204), () => ({ body: { password: PASSWORD } })],
];

// Through UTF-8, since half of a surrogate pair can't be put in an address.
const asText = (value) =>
  Buffer.from(typeof value === 'object' ? JSON.stringify(value) : String(value)).toString();

const fields = (values = {}) =>
  new URLSearchParams(
    Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .flatMap(([name, value]) => [value].flat().map((one) => [name, asText(one)])),
  );

function multipart({ kind, name, bytes }) {
  const parts = new FormData();
  parts.set('kind', asText(kind));
  parts.set('file', new Blob([Buffer.isBuffer(bytes) ? bytes : asText(bytes)]), asText(name));
  return parts;
}

/** The method, path and body of a route's request. */
export function spellOut(route, { id, query, body, form, upload } = {}) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:\w+/, () => encodeURIComponent(asText(id)));
  return [method, `${path}?${fields(query)}`, upload ? multipart(upload) : form ? fields(form) : body];
}
