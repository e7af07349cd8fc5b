import type { Business, ListingRequest } from '@/api/generated';
import { useProfile } from '@/api/profile';
import { BilingualField, convertToBilingualText } from '@/components/BilingualField';
import { ChipField } from '@/components/ChipField';
import { Illustration } from '@/components/Illustration';
import { TextField } from '@/components/TextField';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';
import { ALL_CATEGORIES, CATEGORY_ILLUSTRATIONS } from '@/theme/illustrations';

import { type EditorFrame, EditorScreen } from './EditorScreen';

interface DetailsFormProps {
  business: Business | null;
  frame: EditorFrame;
  onSave: (request: ListingRequest) => Promise<unknown>;
}

export function DetailsForm({ business, frame, onSave }: DetailsFormProps) {
  const profile = useProfile();
  const listing = business?.listing;
  const { form, bindField, ...formState } = useApiForm({
    defaultValues: {
      category: listing?.category ?? 'clinic',
      name: convertToBilingualText(listing?.name),
      description: convertToBilingualText(listing?.description),
      phone: (listing ?? profile).phone ?? '',
    },
    onSubmit: onSave,
  });
  const categoryOptions = ALL_CATEGORIES.map((category) => ({
    value: category,
    label: t(`common.categories.${category}`),
    leading: <Illustration name={CATEGORY_ILLUSTRATIONS[category]} size={22} />,
  }));

  return (
    <EditorScreen frame={frame} formState={formState}>
      <form.Field name="category">
        {(field) => (
          <ChipField
            label={t('listing.details.category')}
            options={categoryOptions}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="name">
        {(field) => (
          <BilingualField
            label={t('listing.details.name')}
            hint={t('listing.details.nameHint')}
            maxLength={60}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="phone">
        {(field) => (
          <TextField
            label={t('listing.details.phone')}
            hint={t('listing.details.phoneHint')}
            isOptional
            isLeftToRight
            keyboardType="phone-pad"
            autoComplete="tel"
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="description">
        {(field) => (
          <BilingualField
            label={t('listing.details.description')}
            isOptional
            multiline
            maxLength={1000}
            {...bindField(field)}
          />
        )}
      </form.Field>
    </EditorScreen>
  );
}
