import { useState } from 'react';

import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { t } from '@/i18n';

import { AddressPicker } from '../../shop/AddressPicker';
import type { BookingApiForm } from '../useBookingForm';

/** A link that turns into the note field. */
export function NoteField({ form, bindField }: BookingApiForm) {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Button
        variant="text"
        size="small"
        icon="create-outline"
        label={t('bookings.form.addNote')}
        onPress={() => setIsOpen(true)}
        className="-my-2 self-start"
      />
    );
  }
  return (
    <form.Field name="note">
      {(field) => (
        <TextField
          label={t('bookings.form.note')}
          isOptional
          multiline
          autoFocus
          {...bindField(field)}
        />
      )}
    </form.Field>
  );
}

export function StayFields({ form, bindField }: BookingApiForm) {
  return (
    <Section title={t('bookings.stay.care')}>
      {(['feeding', 'medication'] as const).map((topic) => (
        <form.Field key={topic} name={`${topic}Notes`}>
          {(field) => (
            <TextField
              label={t(`bookings.stay.${topic}`)}
              placeholder={t(`bookings.stay.${topic}Placeholder`)}
              isOptional
              multiline
              {...bindField(field)}
            />
          )}
        </form.Field>
      ))}
      <form.Field name="emergencyContactName">
        {(field) => (
          <TextField label={t('bookings.stay.contactName')} isOptional {...bindField(field)} />
        )}
      </form.Field>
      <form.Field name="emergencyContactPhone">
        {(field) => (
          <TextField
            label={t('bookings.stay.contactPhone')}
            hint={t('bookings.stay.contactHint')}
            isOptional
            isLeftToRight
            keyboardType="phone-pad"
            {...bindField(field)}
          />
        )}
      </form.Field>
    </Section>
  );
}

export function RouteFields({ form, bindField }: BookingApiForm) {
  return (['pickup', 'dropoff'] as const).map((stop) => (
    <form.Field key={stop} name={`${stop}AddressId`}>
      {(field) => <AddressPicker label={t(`bookings.route.${stop}`)} {...bindField(field)} />}
    </form.Field>
  ));
}
