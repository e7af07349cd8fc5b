import AxeBuilder from '@axe-core/playwright';

import { t } from '@/i18n';

import { API_URL } from './addresses';
import { expect, findText, setOffline, test as base } from './test';
import { scaleText } from './textSize';

const PHONE_INSETS = { top: 44, bottom: 20 };

export const test = base.extend({
  fontScale: [1, { option: true }],

  openApp: async ({ openApp, fontScale }, use) => {
    await use((user, path, { beforeLoad, ...options } = {}) =>
      openApp(user, path, {
        ...options,
        beforeLoad: async (page) => {
          const session = await page.context().newCDPSession(page);
          await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
          if (fontScale !== 1) await page.addInitScript(scaleText, fontScale);
          await beforeLoad?.(page);
        },
      }),
    );
  },

  /** `capture(page, name)` saves screenshots/<variant>/<area>-<name>.png and runs axe on it. */
  capture: async ({}, use, { project, file }) => {
    const variant = project.name.replace('screenshots-', '');
    const area = /([\w-]+)\.screens\.ts$/.exec(file)[1];
    await use(async (page, name, { isLoading = false } = {}) => {
      await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
      if (!isLoading)
        await expect(
          page.getByRole('progressbar', { name: t('common.loading'), exact: true }),
        ).toHaveCount(0);
      await page.waitForFunction(areVisibleImagesLoaded);
      // Images fade in.
      await page.waitForTimeout(400);
      await page.screenshot({ path: `screenshots/${variant}/${area}-${name}.png` });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const seriousFindings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(
            (node) => `${name}: ${id}: ${node.html.slice(0, 160)} ${node.any[0]?.message ?? ''}`,
          ),
        );
      expect.soft(seriousFindings).toEqual([]);
    });
  },

  /** `captureStates(user, path, name, apiPath, options)` captures loading, error, full and offline. */
  captureStates: async ({ openApp, capture }, use) => {
    await use(async (user, path, name, apiPath, options = {}) => {
      const isTarget = (url) => url.origin === API_URL && url.pathname === apiPath;
      const { promise: released, resolve: release } = createDeferred();
      const page = await openApp(user, path, {
        ...options,
        beforeLoad: (newPage) =>
          newPage.route(isTarget, async (route) => {
            await released;
            await route.fulfill({
              status: 500,
              json: {},
              headers: { 'Access-Control-Allow-Origin': '*' },
            });
          }),
      });
      await page.waitForRequest((request) => isTarget(new URL(request.url())));
      await capture(page, `${name}-loading`, { isLoading: true });
      release();
      await expect(findText(page, t('common.loadFailed'))).toBeVisible();
      await capture(page, `${name}-error`);
      // A background refetch replaces the button with the skeleton until it fails.
      const retryButton = page.getByRole('button', { name: t('common.retry') }).first();
      await retryButton.waitFor();
      await page.unroute(isTarget);
      await retryButton.click();
      await expect(findText(page, t('common.loadFailed'))).toBeHidden();
      await capture(page, name);
      await setOffline(page, true);
      await capture(page, `${name}-offline`);
      await setOffline(page, false);
      return page;
    });
  },
});

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Runs in the page. An image outside the viewport loads lazily, so it may never complete. */
function areVisibleImagesLoaded() {
  return [...document.images].every((image) => {
    const { top, bottom, left, right } = image.getBoundingClientRect();
    const isVisible = bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
    return image.complete || !isVisible;
  });
}
