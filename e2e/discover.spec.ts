import { API_URL } from './support/addresses';
import { createProvider, createUser, RIYADH } from './support/api';
import { expect, fillField, findText, setOffline, tapButton, test } from './support/test';

const KM_PER_DEGREE = 111.195;

const findCards = (page) => page.getByTestId('provider-card').filter({ visible: true });

/** Returns the cards' distances from top to bottom. Recycled rows are not in that order in the DOM. */
async function readDistances(page) {
  const cards = await findCards(page).evaluateAll((elements) =>
    elements.map((element) => ({
      top: element.getBoundingClientRect().top,
      text: element.innerText,
    })),
  );
  return cards
    .sort((first, second) => first.top - second.top)
    .map(({ text }) => Number(/([\d.]+)\skm/.exec(text)[1]));
}

test('AC-02 a refused location leads to a city, and providers sort by distance from it', async ({
  openApp,
}) => {
  const page = await openApp(await createUser(), '/', { point: null, permissions: [] });

  await tapButton(page, 'Use my location');
  await expect(findText(page, 'Location access is off')).toBeVisible();
  await fillField(page, 'City or address', 'جده');
  await page.getByRole('button', { name: /^Jeddah/ }).click();

  await expect(findText(page, 'Red Sea Vet Clinic')).toBeVisible();
  const distances = await readDistances(page);
  expect(distances.length).toBeGreaterThanOrEqual(3);
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
});

test('an allowed location shows the providers around it', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/', {
    point: null,
    permissions: ['geolocation'],
    geolocation: RIYADH,
  });

  await tapButton(page, 'Use my location');

  await expect(findText(page, 'Al Nakheel Vet Clinic')).toBeVisible();
});

test('Home makes at most three API requests', async ({ openApp }) => {
  const paths = [];
  const recordRequest = (request) => {
    const { origin, pathname } = new URL(request.url());
    if (origin === API_URL && request.resourceType() === 'xhr') paths.push(pathname);
  };
  const page = await openApp(await createUser(), '/', {
    beforeLoad: (newPage) => newPage.on('request', recordRequest),
  });

  await expect(findCards(page).first()).toBeVisible();
  await page.waitForLoadState('networkidle');

  expect(paths.toSorted()).toEqual(['/market', '/me', '/providers']);
});

test('Home shows three whole cards without scrolling', async ({ openApp }) => {
  const page = await openApp(await createUser());

  await expect(findCards(page).nth(2)).toBeInViewport({ ratio: 1 });
});

test('Arabic text finds a provider in the English app', async ({ openApp }) => {
  const page = await openApp(await createUser());

  await fillField(page, 'Search', 'فقاعات');

  await expect(findCards(page)).toHaveText([/Bubbles Pet Spa/]);
});

test('scrolling loads the next page', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await findCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(Math.max(...(await readDistances(page)))).toBeGreaterThan(9);
  }).toPass();
});

test('the empty state widens the radius', async ({ openApp }) => {
  const { point } = await createProvider({ provider: { name: { en: 'Far Dunes Clinic' } } });
  const page = await openApp(await createUser(), '/', {
    point: { ...point, latitude: point.latitude + 15 / KM_PER_DEGREE },
  });
  await fillField(page, 'Search', 'far dunes');

  await expect(findText(page, 'No providers within 10 km')).toBeVisible();
  await tapButton(page, 'Search within 25 km');

  await expect(findText(page, 'Far Dunes Clinic')).toBeVisible();
});

test('a map pin shows its provider', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await page.getByRole('checkbox', { name: 'Training' }).click();
  await tapButton(page, 'Map');

  await tapButton(page, 'Saluki School');

  await expect(findCards(page)).toHaveText([/Saluki School/]);
});

test('a pin on the map changes the location', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await expect(findCards(page).first()).toContainText('Al Nakheel');
  await tapButton(page, 'Change location: Riyadh');
  await page.getByRole('radio', { name: 'Map pin' }).click();

  await page.getByTestId('map').click({ position: { x: 60, y: 100 } });
  await tapButton(page, 'Search around this pin');

  await expect(findCards(page).first()).not.toContainText('Al Nakheel');
});

test('the saved list opens without a connection, under the banner', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Al Nakheel Vet Clinic'));

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  await setOffline(page, true);

  await expect(findText(page, 'You’re offline. Showing saved providers.')).toBeVisible();
  await expect(findText(page, 'Al Nakheel Vet Clinic')).toBeVisible();
});

test('a favourite appears in Favourites', async ({ openApp }) => {
  const page = await openApp(await createUser());
  const saved = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('button', { name: 'Add to favourites' }).first().click();
  await saved;

  await page.goto('/favorites');

  await expect(findText(page, 'Favourites')).toBeVisible();
  await expect(findCards(page)).toHaveText([/Al Nakheel Vet Clinic/]);
});
