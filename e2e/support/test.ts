import { test as base } from '@playwright/test';

import { setLanguage } from '@/i18n';

import { RIYADH } from './api';

export { expect } from '@playwright/test';

function seedStorage(entries) {
  if (localStorage.getItem('isSeeded')) return;
  localStorage.setItem('isSeeded', 'true');
  for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
}

function buildStorage(user, language, point) {
  const serializeStore = (state) => JSON.stringify({ state, version: 0 });
  const place = point && { ...point, nameEn: 'Riyadh', nameAr: 'الرياض' };
  return {
    direction: language === 'ar' ? 'rtl' : 'ltr',
    settings: serializeStore({ language, theme: 'system', reloadedFor: null }),
    ...(user && {
      session: JSON.stringify({ token: user.token, userId: user.userId }),
      [`user:${user.userId}:location`]: serializeStore({ place }),
    }),
  };
}

export const test = base.extend({
  language: ['en', { option: true }],

  // Makes `t` return the project's language.
  translation: [
    async ({ language }, use) => {
      setLanguage(language);
      await use();
    },
    { auto: true },
  ],

  /**
   * `openApp(user, path, options)` opens the app on a new phone, signed in as `user` or signed out.
   * Options: `point` (the saved location, or null), `beforeLoad(page)`, and context options.
   */
  openApp: async ({ browser, language }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async (user, path = '/', { point = RIYADH, beforeLoad, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await context.addInitScript(seedStorage, buildStorage(user, language, point));
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    if (pageErrors.length > 0) throw pageErrors[0];
  },
});

/** Finds visible text. Screens lower in the stack stay in the DOM, hidden. */
export function findText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function tapButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).last().fill(text);
}

/** Cuts or restores the connection, and tells NetInfo, which listens to `navigator.connection`. */
export async function setOffline(page, isOffline) {
  await page.context().setOffline(isOffline);
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}
