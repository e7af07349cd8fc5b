import { callApi, callControl, createRemotePoint, createUser } from './api';

export const PRODUCT_TITLE = 'Salmon cat food';

/**
 * Creates a shop at a remote point. Each entry of `products` overrides the model attributes of
 * a 40.00 product with a stock of 10.
 */
export async function createShop(products = [{}]) {
  const user = await createUser({ role: 'provider' });
  const point = createRemotePoint();
  const ids = await callControl('/shops', { userId: user.userId, shop: point, products });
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
