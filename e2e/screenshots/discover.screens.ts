import { t } from '@/i18n';

import { callApi, createRemotePoint, createUser, getSeededUser, RIYADH } from '../support/api';
import { test } from '../support/screenshots';
import { expect, fillField, findText, tapButton } from '../support/test';

async function findProviderId(user, query) {
  const search = new URLSearchParams({ ...RIYADH, radiusKm: 50, query });
  return (await callApi(user, 'GET', `/providers?${search}`)).items[0].id;
}

test('home', async ({ captureStates, capture }) => {
  const page = await captureStates(await getSeededUser('owner'), '/', 'home', '/providers');
  await tapButton(page, t('discover.filters'));
  await capture(page, 'home-filters');
  await tapButton(page, t('discover.showResults'));
  await tapButton(page, t('discover.map'));
  await capture(page, 'home-map');
  await page.getByTestId('map').getByRole('button').first().dispatchEvent('click');
  await capture(page, 'home-map-card');
});

test('no results', async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), '/', {
    point: { ...createRemotePoint(), latitude: 10 },
  });
  await expect(findText(page, t('discover.emptyMessage'))).toBeVisible();
  await capture(page, 'home-empty');
  await page.getByRole('checkbox', { name: t('common.categories.transport') }).click();
  await expect(findText(page, t('discover.emptyFilteredMessage'))).toBeVisible();
  await capture(page, 'home-empty-filtered');
  await page.goto('/nearby-clinics');
  await expect(findText(page, t('discover.noClinicsMessage'))).toBeVisible();
  await capture(page, 'saved-clinics-empty');
});

test('location', async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), '/', { point: null, permissions: [] });
  await expect(findText(page, t('location.promptTitle'))).toBeVisible();
  await capture(page, 'location-prompt');
  await tapButton(page, t('location.useMyLocation'));
  await expect(findText(page, t('location.refused'))).toBeVisible();
  await capture(page, 'location-refused');
  await page
    .getByRole('button', { name: /Riyadh|الرياض/ })
    .first()
    .click();
  await page.getByRole('button', { name: t('discover.changePlace', { place: '' }) }).click();
  await capture(page, 'location-city');
  await fillField(page, t('location.searchLabel'), 'zzzz');
  await expect(findText(page, t('location.noCityTitle'))).toBeVisible();
  await capture(page, 'location-city-empty');
  await page.getByRole('radio', { name: t('location.pinMode') }).click();
  await page.getByTestId('map').click();
  await capture(page, 'location-pin');
});

test('clinic', async ({ captureStates, capture }) => {
  const user = await getSeededUser('premiumOwner');
  const id = await findProviderId(user, 'nakheel vet');
  const page = await captureStates(user, `/provider?id=${id}`, 'provider', `/providers/${id}`);
  await findText(page, t('discover.about')).scrollIntoViewIfNeeded();
  await capture(page, 'provider-services');
  await findText(page, t('discover.address')).scrollIntoViewIfNeeded();
  await capture(page, 'provider-scrolled');
});

for (const [name, query] of Object.entries({
  long: 'northern paws',
  shop: 'bayt alif',
  stay: 'whiskers',
})) {
  test(`provider: ${name}`, async ({ openApp, capture }) => {
    const user = await getSeededUser('owner');
    const page = await openApp(user, `/provider?id=${await findProviderId(user, query)}`);
    await expect(findText(page, t('common.directions'))).toBeVisible();
    await capture(page, `provider-${name}`);
  });
}

test('favourites', async ({ openApp, capture, captureStates }) => {
  const user = await createUser();
  const page = await openApp(user, '/favorites');
  await expect(findText(page, t('discover.noFavoritesTitle'))).toBeVisible();
  await capture(page, 'saved-empty');
  for (const query of ['northern paws', 'bubbles']) {
    await callApi(user, 'PUT', `/favorites/${await findProviderId(user, query)}`);
  }
  await captureStates(user, '/favorites', 'saved', '/favorites');
});

test('nearby clinics', async ({ openApp, capture }) => {
  const page = await openApp(await getSeededUser('owner'), '/nearby-clinics');
  await expect(findText(page, t('discover.nearbyClinics'))).toBeVisible();
  await capture(page, 'saved-clinics');
});
