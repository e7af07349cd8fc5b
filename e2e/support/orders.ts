import { callApi, callControl, createRemotePoint, createUser } from './api';
import { findPayButton } from './bookings';

export const PRODUCT_TITLE = 'Salmon cat food';

/**
 * Creates a shop at a remote point. Each entry of `products` overrides the model attributes of
 * a 40.00 product with a stock of 10, and `attributes` those of the shop.
 */
export async function createShop(products = [{}], attributes = {}) {
  const user = await createUser({ role: 'provider' });
  const point = createRemotePoint();
  const ids = await callControl('/shops', {
    userId: user.userId,
    shop: { ...point, ...attributes },
    products,
  });
  return { ...user, ...ids, point };
}

/** Creates a courier named Yousef, with a phone number. */
export async function createCourier() {
  return createUser(await callControl('/couriers'));
}

/** Saves an address `distanceKm` north of the shop. */
export function createAddress(owner, shop, distanceKm = 2) {
  const latitude = shop.point.latitude + distanceKm / 111.195;
  return callControl('/addresses', {
    ownerId: owner.userId,
    address: { ...shop.point, latitude },
  });
}

/** Creates a wallet-paid order of two of the shop's first product, at `stage`. */
export function createOrder(owner, shop, stage, courier?) {
  return callControl('/orders', {
    ownerId: owner.userId,
    productId: shop.productIds[0],
    courierId: courier?.userId,
    stage,
  });
}

/** Changes a product as its shop's editor would. `changes` are request fields. */
export async function editProduct(shop, productId, changes) {
  const path = `/business/products/${productId}`;
  const { product, title } = await callApi(shop, 'GET', path);
  const { category, species, priceMinor, stock } = product;
  const body = { title, category, species, priceMinor, stock, expectedStock: stock };
  await callApi(shop, 'PUT', path, { ...body, ...changes });
}

/** Taps the cart's Pay button, and closes the processor's page without paying. */
export async function abandonCardPayment(page) {
  const popupOpened = page.waitForEvent('popup');
  await findPayButton(page).click();
  await (await popupOpened).close();
}

/** Creates a shop whose name and only product have long texts, and a four-digit price. */
export function createShopWithLongTexts() {
  const title = {
    en: 'Grain-free hypoallergenic salmon and sweet potato food for senior cats, 12 kg',
    ar: 'طعام خالٍ من الحبوب بالسلمون والبطاطا الحلوة للقطط المسنّة والحساسة، 12 كجم',
  };
  const name = {
    en: 'The Northern Riyadh Pet Supplies and Aquarium Company',
    ar: 'شركة شمال الرياض لمستلزمات الحيوانات الأليفة وأحواض السمك',
  };
  return createShop([{ title, price_minor: 124_950 }], { name });
}
