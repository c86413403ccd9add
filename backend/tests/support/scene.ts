import { once } from 'node:events';

import { io } from 'socket.io-client';

import { ok } from './client';
import { newBusiness, newStudent } from './people';

export const LIVE_ADVERT = {
  title: 'Barista',
  type: 'cafe',
  description: 'Morning coffee and pastries.',
  payPerHour: 11.5,
  neighbourhood: 'n31',
  shifts: [{ day: 1, start: '09:00', end: '13:00' }],
  questions: [],
  state: 'live',
};

export const nextWeek = () => ({
  at: new Date(Date.now() + 7 * 86_400_000).toISOString(),
  place: 'The café',
});

/** A verified business that has shortlisted a verified student for its live advert. */
export async function shortlistedScene(
  server,
  { student: studentFields = {}, business: businessFields = {} } = {},
) {
  const [student, business] = await Promise.all([
    newStudent(server, studentFields),
    newBusiness(server, businessFields),
  ]);
  const advert = await ok(business.post('/adverts', LIVE_ADVERT));
  const { id } = await ok(student.post('/applications', { advertId: advert.id, answers: [] }));
  const application = await ok(business.post(`/applications/${id}/status`, { status: 'shortlisted' }));
  return { student, business, advert, application, threadId: application.threadId };
}

/** Runs `work` with a connected socket of this user's. */
export async function withSocket(user, work) {
  const socket = io(user.url, {
    auth: { token: user.accessToken },
    transports: ['websocket'],
    reconnection: false,
  });
  try {
    await once(socket, 'connect');
    return await work(socket);
  } finally {
    socket.close();
  }
}

export const sendTexts = (user, threadId, texts) =>
  withSocket(user, async (socket) => {
    const acks = [];
    for (const text of texts) acks.push(await socket.emitWithAck('message:send', { threadId, text }));
    return acks;
  });
