import { callApi, createUser } from './support/api';
import { chooseFile } from './support/media';
import { createOrder, createShop, PRODUCT_TITLE } from './support/orders';
import { expect, fillField, findText, tapButton, test } from './support/test';

test('a shop adds a product with a photo', async ({ openApp }) => {
  const shop = await createShop([]);
  const page = await openApp(shop, '/manage-products');

  await tapButton(page, 'Add a product');
  await chooseFile(page, 'photo', () => page.getByRole('button', { name: /Add.*photo/i }).click());
  await fillField(page, 'Name in English', 'Clumping litter');
  await fillField(page, 'Price', '٣٥٫٥');
  await fillField(page, 'Stock', '12');
  await tapButton(page, 'Save product');

  await expect(findText(page, '12 in stock')).toBeVisible();
  const [{ id, priceMinor, cover }] = (await callApi(shop, 'GET', '/business/products')).items;
  const { gallery } = await callApi(shop, 'GET', `/business/products/${id}`);
  expect(priceMinor).toBe(3550);
  expect(gallery).toMatchObject([{ id: cover.id, kind: 'photo' }]);
});

test('a stock edit is questioned when a sale happened meanwhile', async ({ openApp }) => {
  const [owner, shop] = await Promise.all([createUser(), createShop()]);
  const page = await openApp(shop, `/edit-product?id=${shop.productIds[0]}`);
  await fillField(page, 'Stock', '15');
  await createOrder(owner, shop, 'placed');

  await tapButton(page, 'Save product');

  await expect(findText(page, 'The stock is now 8')).toBeVisible();
  await fillField(page, 'Stock', '13');
  await tapButton(page, 'Save product');
  await expect
    .poll(async () => (await callApi(shop, 'GET', '/business/products')).items[0].stock)
    .toBe(13);
});

test('deleting an edited product returns to the list without it', async ({ openApp }) => {
  const page = await openApp(await createShop(), '/manage-products');
  await findText(page, PRODUCT_TITLE).click();
  await fillField(page, 'Stock', '15');

  await tapButton(page, 'Delete product');
  await tapButton(page, 'Delete');

  await expect(findText(page, 'No products yet')).toBeVisible();
});
