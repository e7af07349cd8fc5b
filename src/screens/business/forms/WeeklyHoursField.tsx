import { useState } from 'react';
import { View } from 'react-native';

import type { OpeningInterval } from '@/api/generated';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { formatWeekday, WEEKDAYS } from '@/format/dates';
import { t } from '@/i18n';

import {
  addInterval,
  closeDay,
  copyDay,
  isAllDay,
  listDayIntervals,
  setAllDay,
} from '../weeklyHours';
import { CopyDaySheet } from './CopyDaySheet';
import { IntervalRow } from './IntervalRow';

type DayAction = 'addInterval' | 'setAllDay' | 'copy';
type FieldErrors = Record<string, string | undefined>;

interface WeeklyHoursFieldProps {
  value: OpeningInterval[];
  onChange: (hours: OpeningInterval[]) => void;
  error?: string;
  /** The form's errors, where `hours.<index>` belongs to an interval of the submitted value. */
  fieldErrors: FieldErrors;
  closedLabel?: string;
}

export function WeeklyHoursField({
  value: hours,
  onChange,
  error,
  fieldErrors,
  closedLabel = t('listing.hours.closed'),
}: WeeklyHoursFieldProps) {
  const [copiedWeekday, setCopiedWeekday] = useState<number | null>(null);
  // An edit shifts the indexes, so it hides the errors of the last submission.
  const [outdatedErrors, setOutdatedErrors] = useState<FieldErrors | null>(null);
  const intervalErrors = fieldErrors === outdatedErrors ? {} : fieldErrors;

  function changeHours(newHours: OpeningInterval[]) {
    setOutdatedErrors(fieldErrors);
    onChange(newHours);
  }

  function renderDay(weekday: number) {
    const day = formatWeekday(weekday);
    const intervals = listDayIntervals(hours, weekday);
    const renderAction = (name: DayAction, icon: IconName, onPress: () => void) => (
      <Button
        variant="text"
        size="small"
        icon={icon}
        label={t(`listing.hours.${name}`)}
        accessibilityLabel={`${day}: ${t(`listing.hours.${name}`)}`}
        onPress={onPress}
      />
    );
    return (
      <View key={weekday}>
        <SwitchRow
          title={day}
          subtitle={intervals.length === 0 ? closedLabel : undefined}
          value={intervals.length > 0}
          onChange={(isOpen) => changeHours((isOpen ? addInterval : closeDay)(hours, weekday))}
        />
        {intervals.map((interval, index) => (
          <IntervalRow
            key={index}
            interval={interval}
            error={intervalErrors[`hours.${hours.indexOf(interval)}`]}
            onChange={(changed) =>
              changeHours(hours.map((other) => (other === interval ? changed : other)))
            }
            onRemove={
              intervals.length > 1
                ? () => changeHours(hours.filter((other) => other !== interval))
                : undefined
            }
          />
        ))}
        {intervals.length > 0 && (
          <View className="-mt-1 flex-row flex-wrap gap-x-4">
            {!intervals.some(isAllDay) && (
              <>
                {renderAction('addInterval', 'add', () => changeHours(addInterval(hours, weekday)))}
                {renderAction('setAllDay', 'infinite', () =>
                  changeHours(setAllDay(hours, weekday)),
                )}
              </>
            )}
            {renderAction('copy', 'copy-outline', () => setCopiedWeekday(weekday))}
          </View>
        )}
      </View>
    );
  }

  return (
    <View className="gap-3">
      {error ? <Notice tone="danger" message={error} /> : null}
      <RowCard>{WEEKDAYS.map(renderDay)}</RowCard>
      {copiedWeekday !== null && (
        <CopyDaySheet
          sourceWeekday={copiedWeekday}
          openWeekdays={hours.map((interval) => interval.weekday)}
          onCopy={(weekdays) => changeHours(copyDay(hours, copiedWeekday, weekdays))}
          onClose={() => setCopiedWeekday(null)}
        />
      )}
    </View>
  );
}
