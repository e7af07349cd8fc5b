import { useStore } from '@tanstack/react-form';
import { View } from 'react-native';

import type { OwnResource, TimeOffRequest } from '@/api/generated';
import { selectTranslation } from '@/components/BilingualField';
import { Card } from '@/components/Card';
import { ChipField } from '@/components/ChipField';
import { DateField } from '@/components/DateField';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { TimeField } from '@/components/TimeField';
import { formatDate, formatMinuteOfDay } from '@/format/dates';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';

import { EditorScreen } from './EditorScreen';

const NOON_MINUTE = 12 * 60;
const LAST_MINUTE = 24 * 60 - 1;
const DEFAULT_DURATION_MINUTES = 60;

function formatBound(date: string, minute: number): string {
  return t('common.dateAndTime', { date: formatDate(date), time: formatMinuteOfDay(minute) });
}

interface TimeOffFormProps {
  resources: OwnResource[];
  today: string;
  initialDate: string;
  onSave: (request: TimeOffRequest) => Promise<unknown>;
}

export function TimeOffForm({ resources, today, initialDate, onSave }: TimeOffFormProps) {
  const { form, bindField, ...formState } = useApiForm({
    defaultValues: {
      resourceId: null as string | null,
      isWholeDays: true,
      startDate: initialDate,
      startMinute: NOON_MINUTE,
      endDate: initialDate,
      endMinute: NOON_MINUTE + DEFAULT_DURATION_MINUTES,
      reason: '',
    },
    onSubmit: ({ isWholeDays, startMinute, endMinute, ...request }) =>
      onSave(isWholeDays ? request : { ...request, startMinute, endMinute }),
  });
  const { isWholeDays, startDate, startMinute, endDate, endMinute } = useStore(
    form.store,
    (state) => state.values,
  );
  const resourceOptions = [
    { value: null, label: t('timeOff.everyone') },
    ...resources.map(({ id, name }) => ({ value: id, label: selectTranslation(name) })),
  ];

  function changeStartDate(date: string) {
    form.setFieldValue('startDate', date);
    if (endDate < date) form.setFieldValue('endDate', date);
  }

  function changeStartMinute(minute: number) {
    form.setFieldValue('startMinute', minute);
    if (startDate === endDate && endMinute <= minute) {
      form.setFieldValue('endMinute', Math.min(minute + DEFAULT_DURATION_MINUTES, LAST_MINUTE));
    }
  }

  return (
    <EditorScreen frame={{ title: t('timeOff.add') }} formState={formState}>
      <form.Field name="resourceId">
        {(field) => (
          <ChipField label={t('timeOff.scope')} options={resourceOptions} {...bindField(field)} />
        )}
      </form.Field>
      <Card className="gap-3 px-4 pb-4 pt-1">
        <form.Field name="isWholeDays">
          {(field) => <SwitchRow title={t('timeOff.wholeDays')} {...bindField(field)} />}
        </form.Field>
        <form.Field name="startDate">
          {(field) => (
            <DateField
              label={t('timeOff.firstDay')}
              minimumDate={today}
              {...bindField(field)}
              onChange={(date) => date && changeStartDate(date)}
            />
          )}
        </form.Field>
        <form.Field name="endDate">
          {(field) => (
            <DateField
              label={t('timeOff.lastDay')}
              minimumDate={startDate}
              {...bindField(field)}
              onChange={(date) => date && bindField(field).onChange(date)}
            />
          )}
        </form.Field>
        {!isWholeDays && (
          <View className="flex-row gap-3">
            <View className="flex-1">
              <form.Field name="startMinute">
                {(field) => (
                  <TimeField
                    label={t('timeOff.from')}
                    {...bindField(field)}
                    onChange={changeStartMinute}
                  />
                )}
              </form.Field>
            </View>
            <View className="flex-1">
              <form.Field name="endMinute">
                {(field) => <TimeField label={t('timeOff.until')} {...bindField(field)} />}
              </form.Field>
            </View>
          </View>
        )}
        {!isWholeDays && startDate !== endDate && (
          <Notice
            message={t('timeOff.continuous', {
              start: formatBound(startDate, startMinute),
              end: formatBound(endDate, endMinute),
            })}
          />
        )}
      </Card>
      <form.Field name="reason">
        {(field) => (
          <TextField
            label={t('timeOff.reason')}
            hint={t('timeOff.reasonHint')}
            isOptional
            {...bindField(field)}
          />
        )}
      </form.Field>
    </EditorScreen>
  );
}
