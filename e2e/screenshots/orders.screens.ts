import { t } from '@/i18n';

import { callApi, createUser, getSeededUser } from '../support/api';
import { createCourier, createOrder, createShop } from '../support/orders';
import { test } from '../support/screenshots';
import { expect, findText, tapButton } from '../support/test';

async function findSeededOrder(user, status, tab = 'upcoming') {
  const { items } = await callApi(user, 'GET', `/orders?tab=${tab}`);
  return items.find(({ order }) => order.status === status).order;
}

test('an order as its owner sees it', async ({ captureStates, capture }) => {
  const owner = await getSeededUser('owner');
  const { id, trip } = await findSeededOrder(owner, 'out_for_delivery');
  const page = await captureStates(owner, `/order?id=${id}`, 'on-the-way', `/orders/${id}`);

  await page.goto(`/trip?id=${trip.id}`);
  await capture(page, 'trip');

  await page.goto(`/order?id=${(await findSeededOrder(owner, 'delivered', 'past')).id}`);
  await expect(findText(page, t('ratings.courierQuestion'))).toBeVisible();
  await capture(page, 'delivered');

  await page.goto(`/order?id=${(await findSeededOrder(owner, 'cancelled', 'cancelled')).id}`);
  await capture(page, 'declined');
  await findText(page, t('orders.orderAgain')).scrollIntoViewIfNeeded();
  await capture(page, 'declined-end');

  await page.goto(`/order?id=${(await findSeededOrder(owner, 'placed')).id}&isNew=true`);
  await capture(page, 'placed');
  await tapButton(page, t('orders.cancel'));
  await capture(page, 'cancel');
});

test('orders as the shop sees them', async ({ captureStates, openApp, capture }) => {
  const shop = await getSeededUser('shop');
  const page = await captureStates(shop, '/orders', 'list', '/orders');

  await page.goto('/today');
  await expect(page.getByRole('button', { name: t('orders.accept') }).first()).toBeVisible();
  await capture(page, 'queue');

  await page.goto(`/order?id=${(await findSeededOrder(shop, 'placed')).id}`);
  await capture(page, 'new');

  await capture(await openApp(await createShop(), '/orders'), 'list-empty');
});

test('a failed delivery', async ({ openApp, capture }) => {
  const [owner, shop, courier] = await Promise.all([createUser(), createShop(), createCourier()]);
  const { orderId } = await createOrder(owner, shop, 'failed', courier);

  const page = await openApp(owner, `/order?id=${orderId}`);
  await expect(findText(page, t('trips.progress.failed'))).toBeVisible();
  await capture(page, 'delivery-failed');
});
