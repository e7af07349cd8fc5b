import { t } from '@/i18n';

import { callApi, createRemotePoint, createUser, getSeededUser } from '../support/api';
import { createCourier, createOrder, createShopWithLongTexts } from '../support/orders';
import { test } from '../support/screenshots';
import { expect, findText, tapButton } from '../support/test';

test('courier home', async ({ captureStates, capture }) => {
  const courier = await getSeededUser('courier');
  const page = await captureStates(courier, '/trips', 'home', '/trips/assigned');
  await findText(page, t('trips.actions.take')).scrollIntoViewIfNeeded();
  await capture(page, 'home-available');
});

test('an active trip', async ({ captureStates, capture }) => {
  const courier = await getSeededUser('courier');
  const { items } = await callApi(courier, 'GET', '/trips/assigned');
  const { id } = items.find(({ trip }) => trip.status === 'picked_up').trip;
  const page = await captureStates(courier, `/trip?id=${id}`, 'detail', `/trips/${id}`);
  await tapButton(page, t('trips.failures.dropoff.title'));
  await capture(page, 'failure-reason');
});

test('past trips', async ({ captureStates }) => {
  await captureStates(await getSeededUser('courier'), '/past-trips', 'past', '/trips/past');
});

test('a trip with long texts, from the offer to the delivery', async ({ openApp, capture }) => {
  const [owner, shop, courier] = await Promise.all([
    createUser({ name: 'Abdulrahman bin Abdulaziz Al Mutairi' }),
    createShopWithLongTexts(),
    createCourier(),
  ]);
  await createOrder(owner, shop, 'unassigned');
  const page = await openApp(courier, '/trips', { point: shop.point });
  await expect(findText(page, t('trips.actions.take'))).toBeVisible();
  await capture(page, 'step-1-offered');

  await tapButton(page, t('trips.actions.take'));
  await expect(findText(page, t('trips.events.take'))).toBeVisible();
  await capture(page, 'step-2-taken');
  await tapButton(page, t('trips.actions.release'));
  await capture(page, 'release');
  await tapButton(page, t('common.cancel'));
  await tapButton(page, t('trips.actions.pick_up'));
  await capture(page, 'step-3-pickup');
  await tapButton(page, t('trips.confirmations.pick_up.confirm'));
  await tapButton(page, t('trips.actions.deliver'));
  await capture(page, 'step-4-delivery');
  await tapButton(page, t('trips.confirmations.deliver.confirm'));
  await expect(findText(page, t('trips.noneAvailableTitle'))).toBeVisible();
  await capture(page, 'step-5-delivered');
});

test('a new courier', async ({ openApp, capture }) => {
  const courier = await createCourier();
  const promptPage = await openApp(courier, '/trips', { point: null, permissions: [] });
  await expect(findText(promptPage, t('trips.locationTitle'))).toBeVisible();
  await capture(promptPage, 'location-prompt');
  await tapButton(promptPage, t('location.useMyLocation'));
  await findText(promptPage, t('location.refused')).scrollIntoViewIfNeeded();
  await capture(promptPage, 'location-refused');

  const page = await openApp(courier, '/trips', { point: createRemotePoint() });
  await tapButton(page, t('trips.past'));
  await capture(page, 'past-empty');
});
