import { callApi, createUser } from './support/api';
import { createCourier, createOrder, createShop } from './support/orders';
import { expect, fillField, findText, tapButton, test } from './support/test';

async function openCourierHome(openApp, stage) {
  const [owner, shop, courier] = await Promise.all([createUser(), createShop(), createCourier()]);
  const { tripId } = await createOrder(owner, shop, stage, courier);
  return { owner, tripId, page: await openApp(courier, '/trips', { point: shop.point }) };
}

test('a released trip is available again, without its address', async ({ openApp }) => {
  const { page } = await openCourierHome(openApp, 'assigned');

  await tapButton(page, 'Release');
  await tapButton(page, 'Release trip');

  await expect(page.getByRole('button', { name: 'Take trip' })).toBeVisible();
  await expect(findText(page, '12 Jarir Street')).toBeHidden();
});

test('a courier who could not deliver gives the reason', async ({ openApp }) => {
  const { page, owner, tripId } = await openCourierHome(openApp, 'picked_up');

  await tapButton(page, 'Could not deliver');
  await fillField(page, 'What happened?', 'The gate is locked');
  await tapButton(page, 'Send to our team');

  await expect(findText(page, 'Your trips')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
  const { timeline } = await callApi(owner, 'GET', `/trips/${tripId}`);
  expect(timeline.at(-1)).toMatchObject({ action: 'fail', reason: 'The gate is locked' });
});
