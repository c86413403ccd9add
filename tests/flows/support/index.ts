import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { ok } from '../../../backend/tests/support/client';
import { signIn } from '../../../backend/tests/support/people';
import { builtServer } from './server';

export * from '../../../backend/tests/support/client';
export * from '../../../backend/tests/support/people';
export * from '../../../backend/tests/support/samples';
export { expect };

const scratchFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), 'flows-'));

export const test = base.extend({
  /** Extra environment variables: `test.use({ settings: { ACCESS_TOKEN_SECONDS: '2' } })`. */
  settings: [{}, { option: true }],

  emptyData: [
    async ({ browserName: _browser }, provide) => {
      const folder = scratchFolder();
      const server = builtServer(folder);
      await server.start();
      await server.stop();
      await provide(folder);
      fs.rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  /** Each test has a real server with empty data of its own. */
  async server({ emptyData, settings }, provide) {
    const folder = scratchFolder();
    fs.cpSync(emptyData, folder, { recursive: true });
    const server = builtServer(folder, settings);
    await server.start();
    await provide(server);
    await server.stop();
    fs.rmSync(folder, { recursive: true });
  },

  /** `openApp(user or null, '/jobs', contextOptions)` gives a page on a phone of its own. An uncaught error fails the test. */
  async openApp({ browser, server }, provide) {
    const phones = [];
    const errors = [];
    await provide(async (user, route = '/', options = {}) => {
      const signedIn = user && (await signIn(server, user));
      const value =
        user &&
        JSON.stringify({
          userId: user.id,
          accessToken: signedIn.accessToken,
          refreshToken: signedIn.refreshToken,
        });
      const origins = user ? [{ origin: server.url, localStorage: [{ name: 'session', value }] }] : [];
      const phone = await browser.newContext({
        baseURL: server.url,
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins },
        ...options,
      });
      phones.push(phone);
      const page = await phone.newPage();
      page.on('pageerror', (error) => errors.push(error));
      await page.goto(`/app${route}`);
      return page;
    });
    for (const phone of phones) await phone.close();
    expect(errors).toEqual([]);
  },
});

export const publishAdvert = (business, fields = {}) =>
  ok(
    business.post('/adverts', {
      title: 'Weekend barista',
      type: 'cafe',
      description: 'Make coffee and look after the counter.',
      payPerHour: 11.5,
      neighbourhood: 'n31',
      shifts: [{ day: 1, start: '09:00', end: '13:00' }],
      questions: [],
      state: 'live',
      ...fields,
    }),
  );

/** Fails on axe's serious findings. With SCREENSHOTS set to a folder, it also saves the screen there. */
export async function checkScreen(page, name) {
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: path.join(process.env.SCREENSHOTS, `${name}.png`) });
  // Text that is still fading in has too little contrast, so look again.
  await expect(async () => {
    // Legacy mode runs axe in the page itself, and not in a new tab each time.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const { violations } = await axe.analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(
      serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${name}: ${id}: ${html.slice(0, 240)}`)),
    ).toEqual([]);
  }).toPass({ timeout: 15_000 });
}
