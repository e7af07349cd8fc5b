import { callApi, createUser } from './support/api';
import {
  chooseEarliestSlot,
  chooseRoute,
  chooseStay,
  createBoardingHouse,
  createOwnerWithPet,
  createRouteAddresses,
  createTransportProvider,
  findPayButton,
  getFormPath,
  listBookings,
  payByCard,
} from './support/bookings';
import { pickStars } from './support/money';
import { expect, fillField, findText, tapButton, test } from './support/test';

test('an owner books a five-night stay, and the house reads its notes', async ({ openApp }) => {
  const [owner, house] = await Promise.all([createOwnerWithPet(), createBoardingHouse()]);
  const page = await openApp(owner, getFormPath(house));

  await chooseStay(page, 11, 16);
  await expect(findText(page, '5 nights × SAR 80.00').locator('..')).toContainText('SAR 400.00');
  await fillField(page, 'Feeding', 'Half a cup, twice a day');
  await fillField(page, 'Emergency contact phone', '050 000 0099');
  await payByCard(page);

  await expect(page.getByRole('heading', { name: /^11–16 / })).toBeVisible();
  const [{ id }] = await listBookings(owner);
  const housePage = await openApp(house, `/booking?id=${id}`);
  await expect(findText(housePage, 'Half a cup, twice a day')).toBeVisible();
  await expect(findText(housePage, '+966 50 000 0099')).toBeVisible();
});

test('the nights of a booked stay are marked full, but not its check-out', async ({ openApp }) => {
  const house = await createBoardingHouse();
  const page = await openApp(await createOwnerWithPet({ walletMinor: 50_000 }), getFormPath(house));
  await chooseStay(page, 11, 16);
  await tapButton(page, 'Pay SAR 405.00');
  await expect(findText(page, 'Request sent')).toBeVisible();

  const nextPage = await openApp(await createOwnerWithPet(), getFormPath(house));
  await tapButton(nextPage, 'Next month');

  await expect(nextPage.getByRole('checkbox', { name: /, full$/ })).toHaveCount(5);
  await expect(nextPage.getByRole('checkbox', { name: /^16 / })).toBeEnabled();
});

test('a ride is booked, accepted and delivered, and both earn', async ({ openApp }) => {
  const [owner, provider, courier] = await Promise.all([
    createOwnerWithPet({ walletMinor: 6500 }),
    createTransportProvider(),
    createUser({ role: 'courier', name: 'Yousef' }),
  ]);
  await createRouteAddresses(owner, provider.point);
  const page = await openApp(owner, getFormPath(provider));
  await chooseRoute(page);
  // A courier can pick up only from two hours before the start.
  await chooseEarliestSlot(page);
  await findPayButton(page).click();
  await expect(findText(page, 'Request sent')).toBeVisible();

  const [{ id }] = await listBookings(owner);
  await tapButton(await openApp(provider, `/booking?id=${id}`), 'Accept');
  await expect(findText(page, 'Finding a courier')).toBeVisible();
  const { tripId } = await callApi(owner, 'GET', `/bookings/${id}`);
  const courierPage = await openApp(courier, `/trip?id=${tripId}`);
  for (const label of [
    'Take trip',
    'Picked up',
    'Confirm pickup',
    'Delivered',
    'Confirm delivery',
  ]) {
    await tapButton(courierPage, label);
  }

  await expect(findText(page, /^Completed$/)).toBeVisible();
  const wallets = await Promise.all(
    [provider, courier].map((user) => callApi(user, 'GET', '/wallet')),
  );
  expect(wallets.map(({ pendingMinor }) => pendingMinor)).toEqual([4500, 1500]);

  await test.step('the owner’s rating counts toward the transport provider', async () => {
    await pickStars(page, 'How did it go?', 4);
    await page.getByRole('button', { name: 'Send rating', disabled: false }).click();
    const ratingPath = `/providers/${provider.providerId}/rating`;
    await expect.poll(async () => (await callApi(owner, 'GET', ratingPath)).average).toBe(4);
  });
});
