import { useState } from 'react';

import type { Pet, PetRequest } from '@/api/generated';
import { ChipField } from '@/components/ChipField';
import { DateField } from '@/components/DateField';
import { Illustration } from '@/components/Illustration';
import { TextField } from '@/components/TextField';
import { formatIsoDate } from '@/format/dates';
import { parseNumber } from '@/format/numbers';
import { FormScreen } from '@/forms/FormScreen';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';
import { ALL_SPECIES, SPECIES_ILLUSTRATIONS } from '@/theme/illustrations';

import { MediaGalleryField } from '../../media/MediaGalleryField';

const MAX_MEDIA_COUNT = 12;

interface PetFormProps {
  title: string;
  pet?: Pet;
  onSave: (request: PetRequest) => Promise<unknown>;
}

export function PetForm({ title, pet, onSave }: PetFormProps) {
  const [isUploading, setIsUploading] = useState(false);
  const { form, bindField, ...formState } = useApiForm({
    defaultValues: {
      name: pet?.name ?? '',
      species: pet?.species ?? 'cat',
      breed: pet?.breed ?? '',
      birthDate: pet?.birthDate ?? null,
      weightKg: String(pet?.weightKg ?? ''),
      notes: pet?.notes ?? '',
      gallery: pet?.gallery ?? [],
    },
    onSubmit: ({ gallery, ...values }) =>
      onSave({
        ...values,
        mediaIds: gallery.map((media) => media.id),
        weightKg: parseNumber(values.weightKg, 'weightKg'),
      }),
  });

  return (
    <FormScreen title={title} formState={formState} isUploading={isUploading}>
      <form.Field name="name">
        {(field) => (
          <TextField
            label={t('pets.name')}
            autoCapitalize="words"
            autoCorrect={false}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="species">
        {(field) => (
          <ChipField
            label={t('pets.species')}
            options={ALL_SPECIES.map((species) => ({
              value: species,
              label: t(`common.species.${species}`),
              leading: <Illustration name={SPECIES_ILLUSTRATIONS[species]} size={22} />,
            }))}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="gallery">
        {(field) => (
          <MediaGalleryField
            label={t('pets.gallery')}
            isOptional
            kinds={['photo', 'video']}
            maxCount={MAX_MEDIA_COUNT}
            onBusyChange={setIsUploading}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="breed">
        {(field) => <TextField label={t('pets.breed')} isOptional {...bindField(field)} />}
      </form.Field>
      <form.Field name="birthDate">
        {(field) => (
          <DateField
            label={t('pets.birthDate')}
            isOptional
            maximumDate={formatIsoDate(new Date())}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="weightKg">
        {(field) => (
          <TextField
            label={t('pets.weight')}
            isOptional
            unit={t('pets.weightUnit')}
            keyboardType="decimal-pad"
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="notes">
        {(field) => (
          <TextField
            label={t('pets.notes')}
            hint={t('pets.notesHint')}
            isOptional
            multiline
            {...bindField(field)}
          />
        )}
      </form.Field>
    </FormScreen>
  );
}
