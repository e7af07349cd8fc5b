import {
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerControllerQualityType,
  VideoExportPreset,
} from 'expo-image-picker';
import { useState } from 'react';

import { type MenuOption, MenuSheet } from '@/components/MenuSheet';
import { showToast } from '@/components/Toast';
import { t } from '@/i18n';

import { ensurePermission } from './permissions';
import type { LocalFile } from './uploadMedia';

export type VisualKind = 'photo' | 'video';

const MAX_VIDEO_SECONDS = 60;
// The server's tolerance.
const MAX_VIDEO_MS = (MAX_VIDEO_SECONDS + 1) * 1000;
const MEDIA_TYPES = { photo: 'images', video: 'videos' } as const;
const PICKER_OPTIONS: ImagePickerOptions = {
  quality: 0.85,
  videoMaxDuration: MAX_VIDEO_SECONDS,
  // iOS compresses to 720p on the phone, which keeps a minute of 4K within the size limit.
  videoExportPreset: VideoExportPreset.H264_1280x720,
  videoQuality: UIImagePickerControllerQualityType.High,
};

interface MediaPickerOptions {
  kinds: readonly VisualKind[];
  maxCount?: number;
  /** Receives at least one file. It is not called when the user cancels. */
  onPick: (files: [LocalFile, ...LocalFile[]]) => void;
  /** Shown after the camera and the library. */
  extraOptions?: (MenuOption | false)[];
}

/** `pickMedia` offers the camera and the library, in `pickerSheet`, which the caller renders. */
export function useMediaPicker({
  kinds,
  maxCount = 1,
  onPick,
  extraOptions = [],
}: MediaPickerOptions) {
  const [isOpen, setIsOpen] = useState(false);

  async function handleResult(pendingResult: Promise<ImagePickerResult>) {
    const result = await pendingResult.catch(() => showToast(t('media.pickerFailed'), 'error'));
    const assets = result?.assets ?? [];
    // The server would reject a long video too, but only after its whole upload.
    const validAssets = assets.filter(({ duration }) => (duration ?? 0) <= MAX_VIDEO_MS);
    if (validAssets.length < assets.length)
      showToast(t('media.fieldErrors.video_too_long'), 'error');
    const [file, ...otherFiles] = validAssets.slice(0, maxCount).map(convertAsset);
    if (file) onPick([file, ...otherFiles]);
  }

  async function openCamera(kind: VisualKind) {
    if (!(await ensurePermission('camera'))) return;
    if (kind === 'video' && !(await ensurePermission('microphone'))) return;
    await handleResult(launchCameraAsync({ ...PICKER_OPTIONS, mediaTypes: MEDIA_TYPES[kind] }));
  }

  // The system's picker runs outside the app, so it needs no permission.
  function openLibrary() {
    return handleResult(
      launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        mediaTypes: kinds.map((kind) => MEDIA_TYPES[kind]),
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      }),
    );
  }

  const options: MenuOption[] = [
    ...kinds.map((kind) => ({
      label: t(`media.capture.${kind}`),
      description: kind === 'video' ? t('media.videoLimit') : undefined,
      icon: kind === 'video' ? ('videocam-outline' as const) : ('camera-outline' as const),
      onPress: () => void openCamera(kind),
    })),
    { label: t('media.library'), icon: 'images-outline', onPress: () => void openLibrary() },
  ];

  return {
    pickMedia: () => setIsOpen(true),
    pickerSheet: isOpen && (
      <MenuSheet
        title={getPickerTitle(kinds)}
        options={[...options, ...extraOptions]}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}

export function getPickerTitle([kind, otherKind]: readonly VisualKind[]): string {
  return t(kind && !otherKind ? `media.add.${kind}` : 'media.add.any');
}

function convertAsset({ uri, type, width, height }: ImagePickerAsset): LocalFile {
  return { uri, kind: type === 'video' ? 'video' : 'photo', width, height };
}
