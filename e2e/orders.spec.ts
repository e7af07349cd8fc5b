import { callApi, createUser } from './support/api';
import { payByCard } from './support/bookings';
import {
  abandonCardPayment,
  createAddress,
  createCourier,
  createOrder,
  createShop,
  editProduct,
  PRODUCT_TITLE,
} from './support/orders';
import { expect, fillField, findText, tapButton, test } from './support/test';

function findButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last();
}

async function openCart(openApp, owner, shop) {
  const page = await openApp(owner, `/product?id=${shop.productIds[0]}`);
  await tapButton(page, 'Add to cart');
  await tapButton(page, 'View cart (1)');
  return page;
}

async function rateTrip(page) {
  for (const [name, stars] of [
    ['How was your order?', '4 stars'],
    ['How was the courier?', '5 stars'],
  ]) {
    await page.getByRole('radiogroup', { name }).getByRole('radio', { name: stars }).click();
  }
  await tapButton(page, 'Send rating');
}

test('AC-12 a delivered order offers the trip and courier rating once', async ({ openApp }) => {
  const [owner, shop, courier] = await Promise.all([createUser(), createShop(), createCourier()]);
  const { orderId, tripId } = await createOrder(owner, shop, 'picked_up', courier);
  const page = await openApp(owner, `/order?id=${orderId}`);
  await expect(findText(page, 'Out for delivery')).toBeVisible();
  await expect(findText(page, 'How was the courier?')).toBeHidden();

  await callApi(courier, 'POST', `/trips/${tripId}/actions`, { action: 'deliver' });
  await rateTrip(page);

  await expect(findText(page, /^Your rating$/)).toBeVisible();
  await expect(findButton(page, 'Send rating')).toBeHidden();
  await expect(
    callApi(owner, 'POST', `/trips/${tripId}/rating`, { tripStars: 1, courierStars: 1 }),
  ).rejects.toThrow(/409.*already_rated/s);
  expect(await callApi(courier, 'GET', '/courier/rating')).toMatchObject({ average: 5, count: 1 });
});

test('an order goes from the cart to the shop’s and the courier’s wallets', async ({ openApp }) => {
  test.slow();
  const [owner, shop, courier] = await Promise.all([createUser(), createShop(), createCourier()]);
  const ownerPage = await openApp(owner, `/provider?id=${shop.providerId}`, {
    geolocation: shop.point,
    permissions: ['geolocation'],
  });

  await test.step('the owner fills the cart, adds an address and pays by card', async () => {
    await tapButton(ownerPage, `Add ${PRODUCT_TITLE}`);
    await tapButton(ownerPage, `One more ${PRODUCT_TITLE}`);
    await tapButton(ownerPage, 'View cart (2)');
    await tapButton(ownerPage, 'Add an address');
    await tapButton(ownerPage, 'My position');
    await fillField(ownerPage, 'District', 'Al Malaz');
    await fillField(ownerPage, 'Street and building', '7 Palm Street');
    await fillField(ownerPage, 'Phone', '050 000 0077');
    await tapButton(ownerPage, 'Save address');
    await payByCard(ownerPage, 'captured', findButton(ownerPage, 'Pay SAR 95.00'));
    await expect(findText(ownerPage, 'Sent to the shop')).toBeVisible();
  });

  const shopPage = await openApp(shop, '/today');
  await test.step('the shop accepts', async () => {
    await tapButton(shopPage, 'Accept');
    await expect(findText(ownerPage, 'Being packed')).toBeVisible();
  });

  const courierPage = await openApp(courier, '/trips', { point: shop.point });
  await test.step('the courier takes, picks up and delivers', async () => {
    await expect(findText(courierPage, 'Al Malaz')).toBeVisible();
    await expect(findText(courierPage, '7 Palm Street')).toBeHidden();
    await tapButton(courierPage, 'Take trip');
    await expect(findText(courierPage, '7 Palm Street')).toBeVisible();
    await expect(findButton(ownerPage, 'Call Yousef')).toBeVisible();
    await tapButton(courierPage, 'Picked up');
    await tapButton(courierPage, 'Confirm pickup');
    await expect(findText(ownerPage, 'Out for delivery')).toBeVisible();
    await tapButton(courierPage, 'Delivered');
    await tapButton(courierPage, 'Confirm delivery');
    await expect(findText(ownerPage, 'It has arrived')).toBeVisible();
  });

  await test.step('both wallets show the earning', async () => {
    await shopPage.goto('/wallet');
    await expect(findText(shopPage, '+SAR 80.00')).toBeVisible();
    await courierPage.getByRole('tab', { name: 'Wallet' }).click();
    await expect(findText(courierPage, '+SAR 15.00')).toBeVisible();
  });
});

test.describe('before payment', () => {
  test('an address outside the radius is explained', async ({ openApp }) => {
    const [owner, shop] = await Promise.all([createUser(), createShop()]);
    await createAddress(owner, shop, 20);

    const page = await openCart(openApp, owner, shop);

    await expect(
      findText(page, '20.0 km from the shop, which delivers within 15 km'),
    ).toBeVisible();
    await expect(findButton(page, 'Pay SAR 55.00')).toBeDisabled();
  });

  test('a changed price is explained, and the new total is paid', async ({ openApp }) => {
    const [owner, shop] = await Promise.all([createUser({ walletMinor: 10_000 }), createShop()]);
    await createAddress(owner, shop);
    const page = await openCart(openApp, owner, shop);
    await expect(findButton(page, 'Pay SAR 55.00')).toBeEnabled();
    await editProduct(shop, shop.productIds[0], { priceMinor: 4500 });

    await tapButton(page, 'Pay SAR 55.00');

    await expect(findText(page, 'The price changed from SAR 40.00 to SAR 45.00.')).toBeVisible();
    await tapButton(page, 'Pay SAR 60.00');
    await expect(findText(page, 'Sent to the shop')).toBeVisible();
    expect((await callApi(owner, 'GET', '/wallet')).totalMinor).toBe(4000);
  });

  test('a sold-out item is explained in a cart that survived a restart', async ({ openApp }) => {
    const [owner, shop] = await Promise.all([createUser(), createShop()]);
    await createAddress(owner, shop);
    const page = await openCart(openApp, owner, shop);
    await editProduct(shop, shop.productIds[0], { stock: 0 });

    await page.reload();

    await expect(findText(page, 'This product has sold out.')).toBeVisible();
    await expect(findText(page, PRODUCT_TITLE)).toBeVisible();
    await expect(findButton(page, 'Pay SAR 55.00')).toBeDisabled();
  });
});

test('an abandoned card payment is continued from the order', async ({ openApp }) => {
  const [owner, shop] = await Promise.all([createUser(), createShop()]);
  await createAddress(owner, shop);
  const page = await openCart(openApp, owner, shop);
  await abandonCardPayment(page);

  await payByCard(page, 'captured', findButton(page, 'Continue payment'));

  await expect(findText(page, 'Sent to the shop')).toBeVisible();
});

test('Order again fills the cart at the current price', async ({ openApp }) => {
  const [owner, shop] = await Promise.all([createUser(), createShop()]);
  const { orderId } = await createOrder(owner, shop, 'delivered');
  await editProduct(shop, shop.productIds[0], { priceMinor: 4500 });
  const page = await openApp(owner, `/order?id=${orderId}`);

  await tapButton(page, 'Order again');

  await expect(findButton(page, 'Pay SAR 105.00')).toBeEnabled();
});

test('the owner cancels a placed order and sees the refund', async ({ openApp }) => {
  const [owner, shop] = await Promise.all([createUser(), createShop()]);
  const { orderId } = await createOrder(owner, shop, 'placed');
  const page = await openApp(owner, `/order?id=${orderId}`);

  await tapButton(page, 'Cancel order');
  await tapButton(page, 'Yes, cancel it');

  await expect(findText(page, 'Back to your wallet')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the shop declines an order, and the owner reads the reason', async ({ openApp }) => {
  const [owner, shop] = await Promise.all([createUser(), createShop()]);
  const { orderId } = await createOrder(owner, shop, 'placed');
  const shopPage = await openApp(shop, '/orders');

  await tapButton(shopPage, 'Decline');
  await fillField(shopPage, 'Reason', 'Closed for stocktaking');
  await tapButton(shopPage, 'Decline and refund');

  await expect(findText(shopPage, 'No active orders')).toBeVisible();
  await expect(shopPage.getByRole('dialog')).toBeHidden();
  const ownerPage = await openApp(owner, `/order?id=${orderId}`);
  await expect(findText(ownerPage, 'Closed for stocktaking')).toBeVisible();
});
