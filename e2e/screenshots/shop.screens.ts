import { t } from '@/i18n';

import { callApi, createUser, getSeededUser, RIYADH } from '../support/api';
import { createAddress, createShop, editProduct } from '../support/orders';
import { test } from '../support/screenshots';
import { expect, findText, tapButton } from '../support/test';

async function listSeededProducts() {
  const { items } = await callApi(await getSeededUser('shop'), 'GET', '/business/products');
  return items.reverse();
}

test('catalogue and cart', async ({ captureStates, capture }) => {
  const [food, treats] = await listSeededProducts();
  const owner = await createUser({ walletMinor: 24_000 });
  await createAddress(owner, { point: RIYADH });
  const { providerId } = food;
  const page = await captureStates(
    owner,
    `/catalog?providerId=${providerId}`,
    'catalog',
    `/providers/${providerId}/products`,
  );
  await tapButton(page, t('shop.addNamed', { title: treats.title }));
  await capture(page, 'catalog-added');

  await findText(page, food.title).click();
  await tapButton(page, t('shop.addToCart'));
  await capture(page, 'product');

  await tapButton(page, t('shop.cart.view', { count: 2 }));
  await capture(page, 'cart');
  await page.getByRole('button', { name: t('common.change') }).click();
  await capture(page, 'cart-addresses');

  await page.goto(`/provider?id=${providerId}`);
  await capture(page, 'provider');
});

test('cart with errors', async ({ openApp, capture }) => {
  const [owner, shop] = await Promise.all([
    createUser(),
    createShop([{}, { title: { en: 'Dental chews', ar: 'أعواد الأسنان' }, category: 'treats' }]),
  ]);
  await createAddress(owner, shop, 20);
  const page = await openApp(owner, '/cart');
  await capture(page, 'cart-empty');

  for (const id of shop.productIds) {
    await page.goto(`/product?id=${id}`);
    await tapButton(page, t('shop.addToCart'));
  }
  await editProduct(shop, shop.productIds[0], { priceMinor: 4500 });
  await editProduct(shop, shop.productIds[1], { stock: 0 });
  await tapButton(page, t('shop.cart.view', { count: 2 }));
  await expect(findText(page, t('shop.cart.fixItems'))).toBeVisible();
  await capture(page, 'cart-errors');
});

test('addresses', async ({ captureStates, openApp, capture }) => {
  const page = await captureStates(
    await getSeededUser('owner'),
    '/addresses',
    'addresses',
    '/addresses',
  );
  await findText(page, t('shop.addresses.labels.home')).click();
  await capture(page, 'address-form');

  await capture(await openApp(await createUser(), '/addresses'), 'addresses-empty');
});

test('product editor', async ({ captureStates, openApp, capture }) => {
  const shop = await getSeededUser('shop');
  const page = await captureStates(shop, '/manage-products', 'products', '/business/products');
  await findText(page, (await listSeededProducts()).at(-1).title).click();
  await capture(page, 'product-form');
  await findText(page, t('shop.editor.delete')).scrollIntoViewIfNeeded();
  await capture(page, 'product-form-end');

  const emptyPage = await openApp(await createShop([]), '/manage-products');
  await expect(findText(emptyPage, t('shop.editor.emptyTitle'))).toBeVisible();
  await capture(emptyPage, 'products-empty');
});

test('empty forms', async ({ openApp, capture }) => {
  const addressPage = await openApp(await createUser(), '/add-address');
  await expect(findText(addressPage, t('shop.addresses.save'))).toBeVisible();
  await capture(addressPage, 'new-address');

  const productPage = await openApp(await createShop([]), '/add-product');
  await expect(findText(productPage, t('shop.editor.save'))).toBeVisible();
  await capture(productPage, 'new-product');
});
