import type { OpeningInterval, OwnResource, ResourceRequest } from '@/api/generated';
import { BilingualField, convertToBilingualText } from '@/components/BilingualField';
import { RowCard } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';

import { DEFAULT_HOURS } from '../weeklyHours';
import { type EditorFrame, EditorScreen } from './EditorScreen';
import { WeeklyHoursField } from './WeeklyHoursField';

interface ResourceFormProps {
  frame: EditorFrame;
  resource: Omit<OwnResource, 'id'>;
  /** The starting value of a staff member's own shifts. */
  openingHours: OpeningInterval[];
  onSave: (request: ResourceRequest) => Promise<unknown>;
}

export function ResourceForm({ frame, resource, openingHours, onSave }: ResourceFormProps) {
  const { kind } = resource;
  const initialShifts = openingHours.length > 0 ? openingHours : DEFAULT_HOURS;
  const { form, bindField, fieldErrors, ...formState } = useApiForm({
    defaultValues: { name: convertToBilingualText(resource.name), hours: resource.hours },
    onSubmit: (values) => onSave({ ...values, kind }),
  });

  return (
    <EditorScreen frame={frame} formState={formState}>
      <form.Field name="name">
        {(field) => (
          <BilingualField
            label={t('team.name')}
            hint={t(`team.${kind}.nameHint`)}
            maxLength={60}
            {...bindField(field)}
          />
        )}
      </form.Field>
      {kind === 'staff' && (
        <form.Field name="hours">
          {(field) => {
            const { value: shifts, onChange, error } = bindField(field);
            return (
              <>
                <RowCard>
                  <SwitchRow
                    title={t('team.ownShifts')}
                    subtitle={t('team.ownShiftsHint')}
                    value={shifts !== null}
                    onChange={(hasShifts) => onChange(hasShifts ? initialShifts : null)}
                  />
                </RowCard>
                {shifts && (
                  <WeeklyHoursField
                    value={shifts}
                    onChange={onChange}
                    error={error}
                    fieldErrors={fieldErrors}
                    closedLabel={t('team.dayOff')}
                  />
                )}
              </>
            );
          }}
        </form.Field>
      )}
    </EditorScreen>
  );
}
