import { io } from 'socket.io-client';

import { expect, newBusiness, newStudent, ok, publishAdvert, signIn } from './index';

export async function appliedPair(server) {
  const business = await newBusiness(server, { name: 'Cafè del Sol' });
  const student = await newStudent(server, { name: 'Laia Example' });
  const advert = await publishAdvert(business);
  const application = await ok(student.post('/applications', { advertId: advert.id, answers: [] }));
  const move = (status, appointment = undefined) =>
    ok(business.post(`/applications/${application.id}/status`, { status, appointment }));
  return { business, student, application, move };
}

export async function chattingPair(server) {
  const pair = await appliedPair(server);
  const { threadId } = await pair.move('shortlisted');
  return { ...pair, threadId, route: `/chat/${threadId}` };
}

/** Emits each payload as `user`, from another device. */
async function emitAs(server, user, event, payloads) {
  const { accessToken } = await signIn(server, user);
  const socket = io(server.url, { auth: { token: accessToken }, transports: ['websocket'], forceNew: true });
  try {
    for (const payload of payloads)
      expect(await socket.timeout(20_000).emitWithAck(event, payload)).toMatchObject({ ok: true });
  } finally {
    socket.disconnect();
  }
}

export const say = (server, user, threadId, ...texts) =>
  emitAs(
    server,
    user,
    'message:send',
    texts.map((text) => ({ threadId, text })),
  );

export const readUpTo = (server, user, threadId, seq) =>
  emitAs(server, user, 'thread:read', [{ threadId, seq }]);

export const field = (page) => page.getByRole('textbox', { name: 'Message' });
export const sendButton = (page) => page.getByRole('button', { name: 'Send', exact: true });
export const bubble = (page, text) =>
  page.getByTestId('bubble').filter({ has: page.getByText(text, { exact: true }) });
export const tick = (page, text, name) => bubble(page, text).getByRole('img', { name, exact: true });

export async function write(page, text) {
  await field(page).fill(text);
  await sendButton(page).click();
}

/** From top to bottom of the screen, since FlashList recycles its rows out of order. */
export const shownTexts = (page) =>
  page
    .getByTestId('message-text')
    .evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((one) => one.textContent),
    );

/** Reloads the page with its socket running through a link that the test can cut, or make lose answers. */
export async function faultyLink(page) {
  let current;
  const link = {
    up: true,
    deaf: false,
    connections: 0,
    async cut() {
      link.up = false;
      await current?.close();
    },
  };
  await page.routeWebSocket(/socket\.io/, (phone) => {
    if (!link.up) {
      // Playwright can't fail a connection, and the client takes a bare close for a slow start.
      phone.send('0{"sid":"cut","upgrades":[],"pingInterval":25000,"pingTimeout":20000}');
      return phone.close();
    }
    current = phone;
    phone.connectToServer().onMessage((frame) => {
      if (String(frame).startsWith('40')) link.connections++;
      if (!link.deaf) phone.send(frame);
    });
  });
  await page.reload();
  await expect.poll(() => link.connections).toBeGreaterThan(0);
  return link;
}

/** From the next load on, grants notifications and records them in place of the system's tray. */
export async function recordBanners(page) {
  const banners = [];
  await page.exposeFunction('recordBanner', (banner) => banners.push(banner));
  await page.addInitScript(`window.Notification = class {
    static permission = 'granted';
    static requestPermission = async () => 'granted';
    constructor(title, { body }) { window.lastBanner = this; recordBanner(title + ': ' + body); }
    close() {}
  }`);
  return banners;
}

export const tapLastBanner = (page) => page.evaluate('lastBanner.onclick()');
