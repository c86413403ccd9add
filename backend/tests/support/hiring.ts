import { setTimeout as sleep } from 'node:timers/promises';

import { io } from 'socket.io-client';

import { publish, weekly } from './adverts';
import { ok } from './client';
import { newBusiness, newStudent } from './people';

export const postJob = (business, fields = {}) =>
  publish(business, { shifts: [weekly(1, '09:00', '13:00')], ...fields });

export const slotInDays = (days = 2) => ({
  at: new Date(Date.now() + days * 86_400_000).toISOString(),
  place: 'Carrer de Verdi 1',
});

export const moveTo = (user, application, status) =>
  user.post(`/applications/${application.id}/status`, { status, appointment: slotInDays() });

export const newPair = async (server) => ({
  student: await newStudent(server),
  business: await newBusiness(server),
});

/** A new advert, and an application to it that has been moved to `status`. */
export async function applicationAt({ student, business }, status, advertFields = {}) {
  const advert = await postJob(business, advertFields);
  const answers = advert.questions.map(() => 'Yes');
  const application = await ok(student.post('/applications', { advertId: advert.id, answers }));
  if (status === 'applied') return application;
  const shortlisted = await ok(moveTo(business, application, 'shortlisted'));
  return status === 'shortlisted'
    ? shortlisted
    : ok(moveTo(status === 'withdrawn' ? student : business, application, status));
}

/** A verified business that has shortlisted a verified student for its live advert. */
export async function shortlistedScene(server) {
  const pair = await newPair(server);
  const application = await applicationAt(pair, 'shortlisted');
  const advert = await ok(pair.business.get(`/adverts/${application.advertId}`));
  return { ...pair, advert, application, threadId: application.threadId };
}

export async function eventually(condition, what = String(condition)) {
  for (const giveUpAt = Date.now() + 45_000; Date.now() < giveUpAt; await sleep(10)) {
    const result = await condition();
    if (result) return result;
  }
  throw new Error(`Never happened: ${what}`);
}

/** A user's device: a socket that keeps what it hears, and closes when test `t` ends. */
export async function connectDevice(t, user, { url = user.url, ...options } = {}) {
  const socket = io(url, {
    auth: { token: user.accessToken },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  t.after(() => void socket.close());
  const log = [];
  socket.onAny((name, payload) => log.push({ name, payload }));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  const heard = (name) => log.filter((event) => event.name === name).map(({ payload }) => payload);
  const ask = (name, ...payload) => socket.timeout(30_000).emitWithAck(name, ...payload);
  return {
    socket,
    heard,
    ask,
    texts: () => heard('message:new').map(({ message }) => message.text),
    send: (threadId, text, clientId = undefined) => ask('message:send', { threadId, text, clientId }),
    /** Resolves once everything that its server has emitted so far has arrived. */
    caughtUp: () => ask('no such event'),
  };
}

/** Sends each text in turn from a device of its own, and returns the acknowledgements. */
export async function sendTexts(user, threadId, texts) {
  const { socket, send } = await connectDevice({ after() {} }, user);
  const acks = [];
  for (const text of texts) acks.push(await send(threadId, text));
  socket.close();
  return acks;
}

export async function wholeHistory(user, threadId, after = 0) {
  const { items, hasMore } = await ok(user.get(`/threads/${threadId}/messages?after=${after}&limit=100`));
  return hasMore ? [...items, ...(await wholeHistory(user, threadId, items.at(-1).seq))] : items;
}

export const notificationsOf = async (user, application) =>
  (await ok(user.get('/notifications?limit=100'))).items.filter(
    (item) => item.applicationId === application.id,
  );
