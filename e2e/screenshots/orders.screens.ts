import { t } from '@/i18n';

import { callApi, createUser, getSeededUser } from '../support/api';
import { payByCard } from '../support/bookings';
import {
  abandonCardPayment,
  createAddress,
  createCourier,
  createOrder,
  createShop,
  createShopWithLongTexts,
} from '../support/orders';
import { test } from '../support/screenshots';
import { expect, findText, tapButton } from '../support/test';

/** Skips the seed's unpaid order, which is the newest cancelled one once it expires. */
async function findSeededOrder(user, status, tab = 'upcoming') {
  const { items } = await callApi(user, 'GET', `/orders?tab=${tab}`);
  return items.find(({ order }) => order.status === status && order.payment.status !== 'failed')
    .order;
}

test('an order as its owner sees it', async ({ captureStates, capture }) => {
  const owner = await getSeededUser('owner');
  const { id, trip } = await findSeededOrder(owner, 'out_for_delivery');
  const page = await captureStates(owner, `/order?id=${id}`, 'on-the-way', `/orders/${id}`);

  await page.goto(`/trip?id=${trip.id}`);
  await expect(findText(page, t('trips.stops.dropoff'))).toBeVisible();
  await capture(page, 'trip');

  await page.goto(`/order?id=${(await findSeededOrder(owner, 'delivered', 'past')).id}`);
  await expect(findText(page, t('ratings.courierQuestion'))).toBeVisible();
  await capture(page, 'delivered');

  await page.goto(`/order?id=${(await findSeededOrder(owner, 'cancelled', 'cancelled')).id}`);
  await expect(findText(page, t('orders.orderAgain'))).toBeVisible();
  await capture(page, 'declined');
  await findText(page, t('payments.refundSent')).scrollIntoViewIfNeeded();
  await capture(page, 'declined-end');

  await page.goto(`/order?id=${(await findSeededOrder(owner, 'placed')).id}&isNew=true`);
  await expect(findText(page, t('orders.summaries.placed.title'))).toBeVisible();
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
  await expect(findText(page, t('orders.shopSummaries.placed.title'))).toBeVisible();
  await capture(page, 'new');
  await tapButton(page, t('orders.decline'));
  await capture(page, 'decline');

  await page.goto(`/order?id=${(await findSeededOrder(shop, 'preparing')).id}`);
  await findText(page, t('orders.cancel')).scrollIntoViewIfNeeded();
  await capture(page, 'preparing-end');

  const emptyPage = await openApp(await createShop(), '/orders');
  await expect(findText(emptyPage, t('orders.emptyTitles.upcoming'))).toBeVisible();
  await capture(emptyPage, 'list-empty');
});

test('a failed delivery', async ({ openApp, capture }) => {
  const [owner, shop, courier] = await Promise.all([createUser(), createShop(), createCourier()]);
  const { orderId } = await createOrder(owner, shop, 'failed', courier);

  const page = await openApp(owner, `/order?id=${orderId}`);
  await expect(findText(page, t('trips.progress.failed'))).toBeVisible();
  await capture(page, 'delivery-failed');
});

test('an unpaid order with long texts', async ({ openApp, capture }) => {
  const [owner, shop] = await Promise.all([createUser(), createShopWithLongTexts()]);
  await createAddress(owner, shop);
  const page = await openApp(owner, `/product?id=${shop.productIds[0]}`);
  await tapButton(page, t('shop.addToCart'));
  await tapButton(page, t('shop.cart.view', { count: 1 }));
  await abandonCardPayment(page);
  const continueButton = page.getByRole('button', { name: t('payments.continuePayment') });
  await expect(continueButton).toBeVisible();
  await capture(page, 'unpaid');
  await findText(page, t('orders.total')).scrollIntoViewIfNeeded();
  await capture(page, 'unpaid-items');

  await payByCard(page, 'pending', continueButton);
  await findText(page, t('orders.summaries.under_review.title')).scrollIntoViewIfNeeded();
  await capture(page, 'under-review');
  await tapButton(page, t('orders.cancel'));
  await capture(page, 'unpaid-cancel');
  await tapButton(page, t('orders.keep'));

  await tapButton(page, t('common.back'));
  await capture(page, 'owner-list');
});
