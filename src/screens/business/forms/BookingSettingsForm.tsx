import { View } from 'react-native';

import { InputError } from '@/api/errors';
import { Card } from '@/components/Card';
import { ChipField } from '@/components/ChipField';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { TimeField } from '@/components/TimeField';
import { formatDuration } from '@/format/dates';
import { parseNumber } from '@/format/numbers';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';

import { includeStoredValue } from '../format';
import { EditorScreen, type ListingFormProps } from './EditorScreen';

const SLOT_MINUTES = [10, 15, 20, 30, 45, 60, 90, 120];

export function BookingSettingsForm({ business: { listing }, frame, onSave }: ListingFormProps) {
  const { form, bindField, ...formState } = useApiForm({
    defaultValues: {
      slotMinutes: listing.slotMinutes,
      checkInMinute: listing.checkInMinute,
      checkOutMinute: listing.checkOutMinute,
      deliveryRadiusKm: String(listing.deliveryRadiusKm),
    },
    onSubmit: async (values) => {
      const deliveryRadiusKm = parseNumber(values.deliveryRadiusKm, 'deliveryRadiusKm');
      if (deliveryRadiusKm === null) throw new InputError('deliveryRadiusKm', 'required');
      await onSave({ ...values, deliveryRadiusKm });
    },
  });
  const slotOptions = includeStoredValue(SLOT_MINUTES, listing.slotMinutes).map((minutes) => ({
    value: minutes,
    label: formatDuration(minutes),
  }));

  return (
    <EditorScreen frame={frame} formState={formState}>
      <Section title={t('listing.settings.visits')}>
        <Card>
          <form.Field name="slotMinutes">
            {(field) => (
              <ChipField
                label={t('listing.settings.slotLength')}
                hint={t('listing.settings.slotLengthHint')}
                options={slotOptions}
                {...bindField(field)}
              />
            )}
          </form.Field>
        </Card>
      </Section>
      <Section title={t('listing.settings.stays')}>
        <Card className="flex-row gap-3 p-4">
          <View className="flex-1">
            <form.Field name="checkInMinute">
              {(field) => <TimeField label={t('business.checkIn')} {...bindField(field)} />}
            </form.Field>
          </View>
          <View className="flex-1">
            <form.Field name="checkOutMinute">
              {(field) => <TimeField label={t('business.checkOut')} {...bindField(field)} />}
            </form.Field>
          </View>
        </Card>
      </Section>
      <Section title={t('listing.settings.orders')}>
        <Card>
          <form.Field name="deliveryRadiusKm">
            {(field) => (
              <TextField
                label={t('listing.settings.deliveryRadius')}
                hint={t('listing.settings.deliveryRadiusHint')}
                unit={t('listing.settings.kilometres')}
                keyboardType="number-pad"
                {...bindField(field)}
              />
            )}
          </form.Field>
        </Card>
      </Section>
    </EditorScreen>
  );
}
