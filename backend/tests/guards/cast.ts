import { newBusiness, newStudent, newUser, ok, PASSWORD, signInReviewer } from '../support';
import { liveAdvert } from '../support/adverts';
import { sendTexts, shortlistedScene, slotInDays } from '../support/hiring';

/** The owners come last, so that everyone else meets what they own unchanged. */
export const CALLERS = [
  'nobody',
  'newcomer',
  'otherStudent',
  'otherBusiness',
  'reviewer',
  'student',
  'business',
];

/** One of each kind of caller, and one of everything that a route can name. */
export async function assembleCast(server) {
  const scene = await shortlistedScene(server);
  const { student, business, application, threadId } = scene;
  const reviewer = await signInReviewer(server);
  await ok(
    business.post(`/applications/${application.id}/status`, {
      status: 'interview',
      appointment: slotInDays(),
    }),
  );
  await sendTexts(student, threadId, ['Hello']);
  return {
    ...scene,
    reviewer,
    nobody: server.anonymous,
    newcomer: await newUser(server),
    otherStudent: await newStudent(server),
    otherBusiness: await newBusiness(server),
    waitingStudent: await newStudent(server, { verified: false }),
    waitingBusiness: await newBusiness(server, { verified: false }),
    draft: await ok(business.post('/adverts', { title: 'Draft' })),
    openAdvert: await ok(business.post('/adverts', liveAdvert({ questions: ['When can you start?'] }))),
    report: await ok(student.post('/reports', { targetUserId: business.id, reason: 'spam' })),
    colleague: await ok(
      reviewer.post('/review/reviewers', { email: 'colleague@example.com', password: PASSWORD }),
    ),
  };
}

/** Sends exactly what it is given. A changed password's new token goes to the caller. */
export async function request(caller, method, path, body, headers = {}) {
  const isJson = body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams);
  const response = await fetch(caller.url + path, {
    method,
    redirect: 'manual',
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(isJson && { 'content-type': 'application/json' }),
      ...(caller.accessToken && { authorization: `Bearer ${caller.accessToken}` }),
      ...headers,
    },
  });
  const text = await response.text();
  if (path.startsWith('/me/password') && response.ok) caller.accessToken = JSON.parse(text).accessToken;
  return { status: response.status, text, type: response.headers.get('content-type') ?? '' };
}
