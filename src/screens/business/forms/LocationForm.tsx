import { useStore } from '@tanstack/react-form';
import { useState } from 'react';

import { useNearestCity } from '@/api/business';
import { InputError } from '@/api/errors';
import type { City } from '@/api/generated';
import { BilingualField, convertToBilingualText } from '@/components/BilingualField';
import { SelectField } from '@/components/SelectField';
import { Sheet } from '@/components/Sheet';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';
import { CitySearch } from '@/screens/discover/components/CitySearch';
import { PointField } from '@/screens/discover/components/PointField';

import { EditorScreen, type ListingFormProps } from './EditorScreen';

type TimeZone = { id: string; name: string };

function getTimeZone(place: Pick<City, 'timeZone' | 'timeZoneName'>): TimeZone {
  return { id: place.timeZone, name: place.timeZoneName };
}

export function LocationForm({ business: { listing }, frame, onSave }: ListingFormProps) {
  const { latitude, longitude } = listing;
  const storedPoint = latitude === null || longitude === null ? null : { latitude, longitude };
  const { form, bindField, ...formState } = useApiForm({
    defaultValues: {
      point: storedPoint,
      address: convertToBilingualText(listing.address),
      // Null leaves the choice to the server, which takes the nearest city's zone.
      timeZone: storedPoint && getTimeZone(listing),
    },
    onSubmit: async ({ point, address, timeZone }) => {
      if (!point) throw new InputError('point', 'no_point');
      await onSave({ point, address, timeZone: timeZone?.id });
    },
  });
  const nearestCity = useNearestCity(useStore(form.store, (state) => state.values.point));

  return (
    <EditorScreen frame={frame} formState={formState}>
      <form.Field name="point" listeners={{ onChange: () => form.setFieldValue('timeZone', null) }}>
        {(field) => <PointField {...bindField(field)} />}
      </form.Field>
      <form.Field name="address">
        {(field) => (
          <BilingualField
            label={t('listing.location.address')}
            hint={t('listing.location.addressHint')}
            maxLength={200}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="timeZone">
        {(field) => (
          <TimeZoneField
            {...bindField(field)}
            value={field.state.value ?? (nearestCity && getTimeZone(nearestCity))}
          />
        )}
      </form.Field>
    </EditorScreen>
  );
}

interface TimeZoneFieldProps {
  value?: TimeZone;
  error?: string;
  onChange: (timeZone: TimeZone) => void;
}

function TimeZoneField({ value, error, onChange }: TimeZoneFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('listing.location.timeZone')}
        hint={t('listing.location.timeZoneHint')}
        placeholder={t('listing.location.nearestCity')}
        valueText={value?.name ?? null}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('listing.location.chooseTimeZone')} onClose={() => setIsOpen(false)}>
          <CitySearch
            onSelect={(city) => {
              setIsOpen(false);
              onChange(getTimeZone(city));
            }}
          />
        </Sheet>
      )}
    </>
  );
}
