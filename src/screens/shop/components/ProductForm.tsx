import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';

import type { OwnProduct, ProductRequest } from '@/api/generated';
import { BilingualField } from '@/components/BilingualField';
import { RowCard } from '@/components/Card';
import { ChipField } from '@/components/ChipField';
import { Illustration } from '@/components/Illustration';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { getCurrencyLabel } from '@/format/money';
import { FormScreen } from '@/forms/FormScreen';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';
import { ALL_SPECIES, SPECIES_ILLUSTRATIONS } from '@/theme/illustrations';

import { MediaGalleryField } from '../../media/MediaGalleryField';
import { PRODUCT_CATEGORIES, PRODUCT_CATEGORY_STYLES } from '../productCategories';
import { buildFormValues, buildProductRequest } from '../productFormValues';

const MAX_PHOTO_COUNT = 6;

interface ProductFormProps extends PropsWithChildren {
  title: string;
  ownProduct?: OwnProduct;
  /** Lets the screen close without asking about unsaved changes. */
  isDeleted?: boolean;
  onSave: (request: ProductRequest) => Promise<unknown>;
}

function listCategoryOptions() {
  return PRODUCT_CATEGORIES.map((category) => ({
    value: category,
    label: t(`shop.categories.${category}`),
    leading: <Illustration name={PRODUCT_CATEGORY_STYLES[category].illustration} size={20} />,
  }));
}

function listSpeciesOptions() {
  return [
    { value: null, label: t('shop.editor.anySpecies') },
    ...ALL_SPECIES.map((species) => ({
      value: species,
      label: t(`common.species.${species}`),
      leading: <Illustration name={SPECIES_ILLUSTRATIONS[species]} size={20} />,
    })),
  ];
}

export function ProductForm({ title, ownProduct, isDeleted, onSave, children }: ProductFormProps) {
  const [isUploading, setIsUploading] = useState(false);
  const { form, bindField, ...formState } = useApiForm({
    defaultValues: buildFormValues(ownProduct),
    onSubmit: (values) => onSave(buildProductRequest(values)),
  });

  return (
    <FormScreen
      title={title}
      formState={formState}
      submitLabel={t('shop.editor.save')}
      isUploading={isUploading}
      isDeleted={isDeleted}
    >
      <form.Field name="mediaIds">
        {(field) => (
          <MediaGalleryField
            label={t('shop.editor.photos')}
            hint={t('shop.editor.photosHint')}
            kinds={['photo']}
            maxCount={MAX_PHOTO_COUNT}
            onBusyChange={setIsUploading}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="title">
        {(field) => (
          <BilingualField label={t('shop.editor.name')} maxLength={80} {...bindField(field)} />
        )}
      </form.Field>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <form.Field name="priceMinor">
            {(field) => (
              <TextField
                label={t('shop.editor.price')}
                hint={t('shop.editor.priceHint')}
                unit={getCurrencyLabel()}
                keyboardType="decimal-pad"
                {...bindField(field)}
              />
            )}
          </form.Field>
        </View>
        <View className="flex-1">
          <form.Field name="stock">
            {(field) => (
              <TextField
                label={t('shop.editor.stock')}
                hint={t('shop.editor.stockHint')}
                keyboardType="number-pad"
                {...bindField(field)}
              />
            )}
          </form.Field>
        </View>
      </View>
      <form.Field name="category">
        {(field) => (
          <ChipField
            label={t('shop.editor.category')}
            options={listCategoryOptions()}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="species">
        {(field) => (
          <ChipField
            label={t('shop.editor.species')}
            options={listSpeciesOptions()}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="description">
        {(field) => (
          <BilingualField
            label={t('shop.editor.description')}
            maxLength={1000}
            isOptional
            multiline
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="isActive">
        {(field) => (
          <RowCard>
            <SwitchRow
              title={t('shop.editor.active')}
              subtitle={t('shop.editor.activeHint')}
              {...bindField(field)}
            />
          </RowCard>
        )}
      </form.Field>
      {children}
    </FormScreen>
  );
}
