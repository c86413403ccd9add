import { I18n } from 'i18n-js';

import { catalogues } from '../../../locales/catalogues';
import { button } from './accountSteps';
import { checkScreen, expect } from './index';

const i18n = new I18n(catalogues);
const wordsIn =
  (language) =>
  (key, values = undefined) =>
    i18n.t(key, { ...values, locale: language });

/** Each language takes one kind of phone, so three passes cover the languages, a small screen and large text. */
export const PHONES = [
  { language: 'en', viewport: { width: 390, height: 844 }, textScale: 1 },
  { language: 'es', viewport: { width: 320, height: 568 }, textScale: 1 },
  { language: 'ca', viewport: { width: 390, height: 844 }, textScale: 1.5 },
];

/** Taps the buttons with these labels in turn: the last of each name, which is a sheet's if one is open. */
export const tap =
  (...keys) =>
  async (page, t) => {
    for (const key of keys) await button(page, t(key)).last().click();
  };

export const says = (key) => (t) => t(key);

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

/** A phone's text setting scales words and leaves icons, spacing and the tab bar alone. */
const enlargeText = (page, scale) =>
  page.addStyleTag({ content: `[dir=auto]:not([style*=ionicons i], [role=tab] *) { zoom: ${scale} }` });

/** Words and controls that run off the side of the screen, outside a row that scrolls sideways. */
const overflowing = (page) =>
  page.locator('[dir=auto], input, textarea, button, a').evaluateAll((all) =>
    all
      .filter((one) => {
        const { left, right, width } = one.getBoundingClientRect();
        if (width === 0 || (left >= -1 && right <= innerWidth + 1)) return false;
        for (let box = one.parentElement; box; box = box.parentElement)
          if (box.ariaHidden === 'true' || /auto|scroll/.test(getComputedStyle(box).overflowX)) return false;
        return true;
      })
      .map((one) => one.ariaLabel ?? one.textContent),
  );

/** `checkScreen`, and also: no missing translation, no unfilled placeholder, nothing wider than the screen. */
export async function checkLayout(page, name) {
  await expect.poll(() => overflowing(page), { message: `${name} is too wide` }).toEqual([]);
  expect(await page.locator('body').ariaSnapshot(), name).not.toMatch(/\[missing|%\{|\bundefined\b|\bNaN\b/);
  await checkScreen(page, name);
}

/**
 * Opens each screen on one of `PHONES`, as `user` (null when signed out), and checks it. A screen is
 * `{ name, route, reach, shows }`: with no `route` it carries on from the one before, `reach(page, t)` taps its
 * way there, and `shows(t)` is text that tells it has arrived.
 */
export async function checkScreens(openApp, user, { language, viewport, textScale }, screens) {
  const t = wordsIn(language);
  const page = await openApp(user, screens[0].route, { locale: language, viewport });
  for (const [index, { name, route, reach, shows }] of screens.entries()) {
    if (route && index > 0) await page.goto(`/app${route}`);
    if (route) await enlargeText(page, textScale);
    await reach?.(page, t);
    await expect(shown(page, shows(t)), name).toBeVisible();
    await checkLayout(page, `${name}-${language}`);
  }
  return page;
}

/**
 * Takes a screen through loading, error, loaded and offline, in English. `api` is the path that it reads, and
 * `shows` is text of the loaded screen, such as its empty state.
 */
export async function checkStates(openApp, user, { name, route, api, shows }) {
  const t = wordsIn('en');
  const page = await openApp(user, '/terms');
  const isApi = (url) => url.pathname === api;
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await page.route(isApi, async (call) => {
    await answered;
    await call.fulfill({ status: 500, json: { code: 'internal', message: 'Simulated' } });
  });
  await page.addInitScript(() => localStorage.removeItem('queries'));
  await page.goto(`/app${route}`);
  await expect(page.getByRole('progressbar', { name: t('common.loading') }).first()).toBeVisible();
  await checkLayout(page, `${name}-loading`);

  answer();
  const retry = page.getByRole('button', { name: t('common.retry') }).first();
  await expect(retry).toBeVisible();
  await checkLayout(page, `${name}-error`);

  await page.unroute(isApi);
  // A socket that connects meanwhile reloads the screen by itself.
  await expect(async () => {
    if (await retry.isVisible()) await retry.click({ timeout: 2000 });
    await expect(shown(page, shows)).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: 20_000 });
  await checkLayout(page, `${name}-loaded`);

  await page.context().setOffline(true);
  await expect(page.getByRole('alert').filter({ hasText: t('common.offline') })).toBeVisible();
  await expect(shown(page, shows)).toBeVisible();
  await checkLayout(page, `${name}-offline`);
  await page.context().close();
}
