import { t } from '@/i18n';

import { createRemotePoint, getSeededUser } from '../support/api';
import { createCourier } from '../support/orders';
import { test } from '../support/screenshots';
import { findText, tapButton } from '../support/test';

test('courier home', async ({ captureStates, capture }) => {
  const courier = await getSeededUser('courier');
  const page = await captureStates(courier, '/trips', 'home', '/trips/assigned');
  await findText(page, t('trips.actions.take')).scrollIntoViewIfNeeded();
  await capture(page, 'available');

  await findText(page, t('trips.pickupNow')).click();
  await capture(page, 'detail');
  await tapButton(page, t('trips.actions.fail'));
  await capture(page, 'failure-reason');

  await page.goto('/past-trips');
  await capture(page, 'past');
});

test('a new courier', async ({ openApp, capture }) => {
  const courier = await createCourier();
  await capture(await openApp(courier, '/trips', { point: null }), 'home-no-location');

  const page = await openApp(courier, '/trips', { point: createRemotePoint() });
  await capture(page, 'home-empty');
  await tapButton(page, t('trips.past'));
  await capture(page, 'past-empty');
});
