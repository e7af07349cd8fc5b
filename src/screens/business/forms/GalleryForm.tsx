import { useState } from 'react';

import { Notice } from '@/components/Notice';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';
import { MediaGalleryField } from '@/screens/media/MediaGalleryField';

import { EditorScreen, type ListingFormProps } from './EditorScreen';

const MAX_PHOTO_COUNT = 10;

export function GalleryForm({ business, frame, onSave }: ListingFormProps) {
  const [isUploading, setIsUploading] = useState(false);
  const { form, bindField, ...formState } = useApiForm({
    defaultValues: { gallery: business.gallery },
    onSubmit: ({ gallery }) => onSave({ mediaIds: gallery.map((media) => media.id) }),
  });
  return (
    <EditorScreen frame={frame} formState={formState} isUploading={isUploading}>
      <form.Field name="gallery">
        {(field) => (
          <MediaGalleryField
            label={t('listing.gallery.title')}
            hint={t('listing.gallery.hint', { limit: MAX_PHOTO_COUNT })}
            isOptional
            kinds={['photo']}
            maxCount={MAX_PHOTO_COUNT}
            onBusyChange={setIsUploading}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <Notice tone="success" icon="bulb-outline" message={t('listing.gallery.tip')} />
    </EditorScreen>
  );
}
