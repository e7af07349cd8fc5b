import { t } from '@/i18n';

import { callApi, createUser, getSeededUser, RIYADH } from '../support/api';
import { createAddress, createShop, createShopWithLongTexts, editProduct } from '../support/orders';
import { test } from '../support/screenshots';
import { expect, fillField, findText, tapButton } from '../support/test';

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
  await page.getByRole('button', { name: t('common.change') }).click();
  await capture(page, 'cart-addresses');

  // The new phone has the cart, but no cached quote.
  const storageState = await page.context().storageState();
  const [origin] = storageState.origins;
  origin.localStorage = origin.localStorage.filter(({ name }) => !name.includes('REACT_QUERY'));
  await captureStates(owner, '/cart', 'cart', '/orders/quote', { storageState });
});

test('product', async ({ captureStates, openApp, capture }) => {
  const [owner, shop] = await Promise.all([createUser(), createShop([{ stock: 0 }])]);
  const [id] = shop.productIds;
  await captureStates(owner, `/product?id=${id}`, 'product-sold-out', `/products/${id}`);

  await callApi(shop, 'DELETE', `/business/products/${id}`);
  const page = await openApp(owner, `/catalog?providerId=${shop.providerId}`);
  await expect(findText(page, t('shop.emptyCatalogTitle'))).toBeVisible();
  await capture(page, 'catalog-empty');
});

test('long texts', async ({ openApp, capture }) => {
  const [owner, shop, otherShop] = await Promise.all([
    createUser(),
    createShopWithLongTexts(),
    createShop(),
  ]);
  const page = await openApp(owner, `/product?id=${shop.productIds[0]}`);
  await tapButton(page, t('shop.addToCart'));
  await capture(page, 'long-product');

  await tapButton(page, t('shop.cart.view', { count: 1 }));
  await expect(findText(page, t('shop.cart.needsAddress'))).toBeVisible();
  await capture(page, 'long-cart');
  await findText(page, t('shop.cart.addMore')).click();
  await capture(page, 'long-catalog');

  await page.goto(`/product?id=${otherShop.productIds[0]}`);
  await tapButton(page, t('shop.addToCart'));
  await capture(page, 'cart-replace');
});

test('cart with errors', async ({ openApp, capture }) => {
  const [owner, shop] = await Promise.all([
    createUser(),
    createShop([{}, { title: { en: 'Dental chews', ar: 'أعواد الأسنان' }, category: 'treats' }]),
  ]);
  await createAddress(owner, shop, 20);
  const page = await openApp(owner, '/cart');
  await expect(findText(page, t('shop.cart.emptyTitle'))).toBeVisible();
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
  await findText(page, t('shop.cart.soldOut')).scrollIntoViewIfNeeded();
  await capture(page, 'cart-errors-end');

  await tapButton(page, t('shop.cart.clear'));
  await capture(page, 'cart-clear');
  await tapButton(page, t('shop.cart.clear'));
  await expect(findText(page, t('shop.cart.emptyTitle'))).toBeVisible();
});

test('addresses', async ({ captureStates, capture }) => {
  const page = await captureStates(
    await getSeededUser('owner'),
    '/addresses',
    'addresses',
    '/addresses',
  );
  await findText(page, t('shop.addresses.labels.home')).click();
  await capture(page, 'address-form');
});

test('deleting the last address', async ({ openApp, capture }) => {
  const owner = await createUser();
  await createAddress(owner, { point: RIYADH });
  const page = await openApp(owner, '/addresses');
  await findText(page, t('shop.addresses.labels.home')).click();
  await tapButton(page, t('shop.addresses.delete'));
  await capture(page, 'address-delete');

  await tapButton(page, t('common.delete'));
  await expect(findText(page, t('shop.addresses.emptyTitle'))).toBeVisible();
  await capture(page, 'addresses-empty');
});

test('product editor', async ({ captureStates, openApp, capture }) => {
  const shop = await getSeededUser('shop');
  const page = await captureStates(shop, '/manage-products', 'products', '/business/products');
  await findText(page, (await listSeededProducts()).at(-1).title).click();
  await capture(page, 'product-form');
  await findText(page, t('shop.editor.delete')).scrollIntoViewIfNeeded();
  await capture(page, 'product-form-end');
  await tapButton(page, t('shop.editor.delete'));
  await capture(page, 'product-delete');

  const emptyPage = await openApp(await createShop([]), '/manage-products');
  await expect(findText(emptyPage, t('shop.editor.emptyTitle'))).toBeVisible();
  await capture(emptyPage, 'products-empty');
});

test('new address', async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), '/add-address');
  await tapButton(page, t('shop.addresses.save'));
  await expect(findText(page, t('shop.fieldErrors.pin_required'))).toBeVisible();
  await capture(page, 'new-address');
});

test('a shop’s first product', async ({ openApp, capture }) => {
  const page = await openApp(await createShop([]), '/business-setup?step=offer');
  await tapButton(page, t('setup.addProduct'));
  await capture(page, 'new-product');

  await fillField(page, t('shop.editor.price'), '0');
  await tapButton(page, t('shop.editor.save'));
  await findText(page, t('shop.fieldErrors.zero_price')).scrollIntoViewIfNeeded();
  await capture(page, 'new-product-error');

  await page
    .getByRole('textbox', { name: t('shop.editor.name') })
    .first()
    .fill('Clumping litter');
  await fillField(page, t('shop.editor.price'), '35');
  await fillField(page, t('shop.editor.stock'), '12');
  await tapButton(page, t('shop.editor.save'));
  await expect(findText(page, t('setup.liveTitle'))).toBeVisible();
});
