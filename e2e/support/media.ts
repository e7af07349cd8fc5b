import { t } from '@/i18n';

import { API_URL } from './addresses';
import { callControl } from './api';

const FILE_TYPES = {
  photo: { name: 'sample.jpg', mimeType: 'image/jpeg' },
  video: { name: 'sample.mp4', mimeType: 'video/mp4' },
};

/** Creates ready media of `kind` for `user`, from a generated file. */
export function createMedia(user, kind = 'photo') {
  return callControl('/media', { userId: user.userId, kind });
}

/**
 * Calls `openPicker`, taps "Choose from library", and picks a generated file of `kind`, or one
 * with the bytes of `content`.
 */
export async function chooseFile(page, kind, openPicker, content?) {
  const buffer = content ?? (await fetchSample(kind));
  await openPicker();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: t('media.library') }).click(),
  ]);
  await chooser.setFiles({ ...FILE_TYPES[kind], buffer });
}

async function fetchSample(kind) {
  const response = await fetch(`${API_URL}/dev/samples/${kind}`);
  return Buffer.from(await response.arrayBuffer());
}
