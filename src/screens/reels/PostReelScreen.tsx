import { useState } from 'react';

import type { Media } from '@/api/generated';
import { useCreateReel } from '@/api/reels';
import { useIsOnline } from '@/api/useIsOnline';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import { useApiForm } from '@/forms/useApiForm';
import { useDiscardGuard } from '@/forms/useDiscardGuard';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { useMediaPicker } from '../media/useMediaPicker';
import { useUploadQueue } from '../media/useUploadQueue';
import { VideoPrompt, VideoUploadCard } from './components/VideoUploadCard';

/** The upload starts as soon as a video is picked, while the user writes the caption. */
export function PostReelScreen({ navigation }: ScreenProps<'PostReel'>) {
  const [media, setMedia] = useState<Media>();
  const createReel = useCreateReel();
  const isOnline = useIsOnline();
  const { uploads, addFiles, removeUpload, retryUpload } = useUploadQueue(setMedia);
  const [upload] = uploads;
  const hasVideo = Boolean(media ?? upload);

  const { pickMedia, pickerSheet } = useMediaPicker({
    kinds: ['video'],
    onPick: (files) => {
      if (upload) removeUpload(upload.key);
      setMedia(undefined);
      addFiles(files);
    },
  });
  const { form, bindField, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    defaultValues: { caption: '' },
    onSubmit: async ({ caption }) => {
      if (!media) return;
      await createReel.mutateAsync({ body: { mediaId: media.id, caption } });
      showToast(t('reels.posted'));
      navigation.popTo('Tabs', { screen: 'Reels' });
    },
  });
  useDiscardGuard(hasUnsavedChanges || (hasVideo && !isSubmitting));

  const missingVideoReason = !media && t(upload ? 'reels.uploadRequired' : 'reels.videoRequired');
  return (
    <Screen
      title={t('reels.newReel')}
      offlineMessage={t('common.offlineAction')}
      footer={
        <Button
          label={t('reels.submit')}
          isLoading={isSubmitting}
          disabledReason={isOnline ? missingVideoReason : t('common.offlineAction')}
          onPress={submit}
        />
      }
    >
      <ScreenScroll>
        {hasVideo ? (
          <VideoUploadCard
            media={media}
            upload={upload}
            onRetry={retryUpload}
            onChange={pickMedia}
          />
        ) : (
          <VideoPrompt onPress={pickMedia} />
        )}
        <form.Field name="caption">
          {(field) => (
            <TextField
              label={t('reels.caption')}
              placeholder={t('reels.captionPlaceholder')}
              hint={t('reels.publicNote')}
              isOptional
              multiline
              {...bindField(field)}
            />
          )}
        </form.Field>
      </ScreenScroll>
      {pickerSheet}
    </Screen>
  );
}
