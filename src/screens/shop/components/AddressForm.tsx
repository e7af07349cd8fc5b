import type { PropsWithChildren } from 'react';

import { InputError } from '@/api/errors';
import type { Address, AddressRequest } from '@/api/generated';
import { Chip, ChipGroup } from '@/components/Chip';
import { TextField } from '@/components/TextField';
import { FormScreen } from '@/forms/FormScreen';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';

import { PointField } from '../../discover/components/PointField';
import { ADDRESS_ICONS } from '../addressFormat';

const LABELS = Object.keys(ADDRESS_ICONS) as Address['label'][];

interface AddressFormProps extends PropsWithChildren {
  title: string;
  address?: Address;
  defaultPhone?: string | null;
  /** Lets the screen close without asking about unsaved changes. */
  isDeleted?: boolean;
  onSave: (request: AddressRequest) => Promise<unknown>;
}

export function AddressForm({
  title,
  address,
  defaultPhone,
  isDeleted = false,
  onSave,
  children,
}: AddressFormProps) {
  const { form, bindField, ...formState } = useApiForm({
    defaultValues: {
      label: address?.label ?? 'home',
      point: address ? { latitude: address.latitude, longitude: address.longitude } : null,
      district: address?.district ?? '',
      building: address?.building ?? '',
      phone: address?.phone ?? defaultPhone ?? '',
      note: address?.note ?? '',
    },
    onSubmit: ({ point, ...values }) => {
      if (!point) throw new InputError('point', 'pin_required');
      return onSave({ ...values, ...point });
    },
  });

  return (
    <FormScreen
      title={title}
      formState={formState}
      submitLabel={t('shop.addresses.save')}
      isDeleted={isDeleted}
    >
      <form.Field name="label">
        {(field) => (
          <ChipGroup>
            {LABELS.map((label) => (
              <Chip
                key={label}
                icon={ADDRESS_ICONS[label]}
                label={t(`shop.addresses.labels.${label}`)}
                isSelected={field.state.value === label}
                onPress={() => field.handleChange(label)}
              />
            ))}
          </ChipGroup>
        )}
      </form.Field>
      <form.Field name="point">{(field) => <PointField {...bindField(field)} />}</form.Field>
      <form.Field name="district">
        {(field) => <TextField label={t('shop.addresses.district')} {...bindField(field)} />}
      </form.Field>
      <form.Field name="building">
        {(field) => (
          <TextField
            label={t('shop.addresses.building')}
            autoComplete="street-address"
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="phone">
        {(field) => (
          <TextField
            label={t('shop.addresses.phone')}
            hint={t('shop.addresses.phoneHint')}
            keyboardType="phone-pad"
            autoComplete="tel"
            isLeftToRight
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="note">
        {(field) => (
          <TextField label={t('shop.addresses.note')} isOptional multiline {...bindField(field)} />
        )}
      </form.Field>
      {children}
    </FormScreen>
  );
}
