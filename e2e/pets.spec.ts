import { callApi, createPet, createUser } from './support/api';
import { chooseFile, createMedia } from './support/media';
import { expect, fillField, findText, tapButton, test } from './support/test';

function readNaturalWidth(image) {
  return image.evaluate((element) => element.naturalWidth);
}

test('a photo added in the form shows full screen on the pet’s page', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/profile');
  await tapButton(page, 'Add pet');
  await fillField(page, 'Name', 'Loza');
  await chooseFile(page, 'photo', () => tapButton(page, 'Add a photo or video'));
  await expect(page.getByRole('button', { name: 'Photo 1', exact: true })).toBeVisible();
  await tapButton(page, 'Save');

  await page.getByRole('button', { name: /Loza/ }).click();
  await tapButton(page, 'View photos of Loza');

  const image = page.getByRole('dialog').locator('img[src*="display.jpg"]');
  await expect.poll(() => readNaturalWidth(image)).toBe(640);
});

test('a file that is not a photo is refused with its cause', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/add-pet');

  const openPicker = () => tapButton(page, 'Add a photo or video');
  await chooseFile(page, 'photo', openPicker, Buffer.from('not a photo'));

  await expect(findText(page, 'Choose a JPEG, PNG, WebP or HEIC file.')).toBeVisible();
});

test('the viewer swipes from a photo to a video, which plays', async ({ openApp }) => {
  const owner = await createUser();
  const gallery = [await createMedia(owner, 'photo'), await createMedia(owner, 'video')];
  const pet = await createPet(owner, { mediaIds: gallery.map(({ id }) => id) });
  const page = await openApp(owner, `/pet?id=${pet.id}`);
  await tapButton(page, 'View photos of Mishmish');
  await page.getByRole('dialog').hover({ position: { x: 320, y: 400 } });

  await page.mouse.down();
  await page.mouse.move(80, 400, { steps: 8 });
  await page.mouse.up();

  await expect(findText(page, '2 of 2')).toBeVisible();
  const readPosition = () => page.locator('video').evaluate((video) => video.currentTime);
  await expect.poll(readPosition).toBeGreaterThan(0);
});

test('an edit shows on the pet’s page', async ({ openApp }) => {
  const owner = await createUser();
  const page = await openApp(owner, `/pet?id=${(await createPet(owner)).id}`);

  await tapButton(page, 'Edit pet');
  await fillField(page, 'Weight', '4.6');
  await tapButton(page, 'Save');

  await expect(findText(page, '4.6 kg')).toBeVisible();
});

test('a birth date picked at 01:00 in Riyadh reaches the server unchanged', async ({ openApp }) => {
  const owner = await createUser();
  const page = await openApp(owner, '/add-pet', {
    beforeLoad: (newPage) => newPage.clock.install({ time: '2026-03-05T01:00:00+03:00' }),
  });
  await fillField(page, 'Name', 'Loza');

  await tapButton(page, 'Birth date');
  await tapButton(page, 'Done');
  await tapButton(page, 'Save');

  const readBirthDate = async () => (await callApi(owner, 'GET', '/pets')).items[0]?.birthDate;
  await expect.poll(readBirthDate).toBe('2026-03-05');
});

test('deleting a pet returns to the list without it', async ({ openApp }) => {
  const owner = await createUser();
  await createPet(owner);
  const page = await openApp(owner, '/profile');
  await page.getByRole('button', { name: /Mishmish/ }).click();

  await tapButton(page, 'Delete pet');
  await tapButton(page, 'Delete');

  await expect(findText(page, 'No pets yet')).toBeVisible();
});

test('a vaccination given today shows as up to date', async ({ openApp }) => {
  const owner = await createUser();
  const page = await openApp(owner, `/pet?id=${(await createPet(owner)).id}`);

  await tapButton(page, 'Add vaccination');
  await page.getByRole('radio', { name: 'Rabies' }).click();
  await tapButton(page, 'Given today');
  await tapButton(page, 'In a year');
  await tapButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Rabies.*Up to date/ })).toBeVisible();
});
