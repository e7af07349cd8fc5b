import { useApiForm } from '@/forms/useApiForm';

import { DEFAULT_HOURS } from '../weeklyHours';
import { EditorScreen, type ListingFormProps } from './EditorScreen';
import { WeeklyHoursField } from './WeeklyHoursField';

export function HoursForm({ business: { listing }, frame, onSave }: ListingFormProps) {
  const { form, bindField, fieldErrors, ...formState } = useApiForm({
    defaultValues: { hours: listing.hours.length > 0 ? listing.hours : DEFAULT_HOURS },
    onSubmit: onSave,
  });
  return (
    <EditorScreen frame={frame} formState={formState}>
      <form.Field name="hours">
        {(field) => <WeeklyHoursField fieldErrors={fieldErrors} {...bindField(field)} />}
      </form.Field>
    </EditorScreen>
  );
}
