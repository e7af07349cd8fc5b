import { t } from '@/i18n';

import { API_URL } from '../support/addresses';
import { callApi, createPet, createUser, getSeededUser } from '../support/api';
import { chooseFile, createMedia } from '../support/media';
import { test } from '../support/screenshots';
import { expect, findText, tapButton } from '../support/test';

test('pet list', async ({ captureStates }) => {
  await captureStates(await getSeededUser('owner'), '/pets', 'list', '/pets');
});

test('first pet', async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), '/pets');
  await expect(findText(page, t('pets.emptyTitle'))).toBeVisible();
  await capture(page, 'list-empty');

  await tapButton(page, t('pets.add'));
  await tapButton(page, t('common.save'));
  await expect(findText(page, t('common.fieldErrors.required'))).toBeVisible();
  await capture(page, 'form-invalid');
});

test('pet page', async ({ captureStates, capture }) => {
  const owner = await getSeededUser('owner');
  const [pet] = (await callApi(owner, 'GET', '/pets')).items;
  const page = await captureStates(owner, `/pet?id=${pet.id}`, 'page', `/pets/${pet.id}`);

  await findText(page, t('pets.delete')).scrollIntoViewIfNeeded();
  await capture(page, 'page-end');
  await page.getByRole('button', { name: /FVRCP/ }).click();
  await capture(page, 'vaccination');
  await tapButton(page, t('pets.vaccinations.delete'));
  await capture(page, 'vaccination-delete');
});

test('new pet page', async ({ openApp, capture }) => {
  const owner = await createUser();
  const page = await openApp(owner, `/pet?id=${(await createPet(owner)).id}`);
  await expect(findText(page, t('pets.visitsEmpty'))).toBeVisible();
  await capture(page, 'page-empty');
});

test('long names', async ({ openApp, capture }) => {
  const owner = await createUser({ name: 'Abdulrahman bin Abdulaziz Al Mutairi' });
  const name = 'Sir Mishmish the Third of Al Nakheel';
  const pet = await createPet(owner, { name, breed: 'شيرازي طويل الشعر', weightKg: 4.25 });
  await callApi(owner, 'POST', `/pets/${pet.id}/vaccinations`, {
    name: 'Feline leukaemia booster',
    dueOn: '2020-01-01',
  });
  const page = await openApp(owner, '/profile');
  await expect(findText(page, name)).toBeVisible();
  await capture(page, 'long-card');
  await findText(page, name).click();
  await expect(findText(page, t('pets.vaccinations.findClinic'))).toBeVisible();
  await capture(page, 'long-page');
  await tapButton(page, t('pets.delete'));
  await capture(page, 'long-delete');
});

test('gallery', async ({ openApp, capture }) => {
  const owner = await createUser();
  const gallery = [await createMedia(owner, 'photo'), await createMedia(owner, 'video')];
  const pet = await createPet(owner, { mediaIds: gallery.map(({ id }) => id) });
  const page = await openApp(owner, `/pet?id=${pet.id}`);
  await tapButton(page, t('pets.viewGallery', { name: pet.name }));
  await capture(page, 'viewer');
  await tapButton(page, t('common.close'));

  await tapButton(page, t('pets.edit'));
  const openPicker = () => tapButton(page, t('media.add.any'));
  await chooseFile(page, 'photo', openPicker, Buffer.from('not a photo'));
  await expect(findText(page, t('media.fieldErrors.unsupported_photo'))).toBeVisible();
  // The request stays unanswered, so the next upload stays in progress.
  await page.route(`${API_URL}/media`, () => {});
  await chooseFile(page, 'photo', async () => {
    await openPicker();
    await capture(page, 'picker');
  });
  await expect(page.getByRole('progressbar', { name: t('media.uploading') })).toBeVisible();
  await capture(page, 'form-uploads');
});
