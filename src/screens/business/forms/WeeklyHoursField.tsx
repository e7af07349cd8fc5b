import { useState } from 'react';
import { View } from 'react-native';

import type { OpeningInterval } from '@/api/generated';
import { RowCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { type MenuOption, MenuSheet } from '@/components/MenuSheet';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { formatWeekday, WEEKDAYS } from '@/format/dates';
import { t } from '@/i18n';

import { formatMinuteRange } from '../format';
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
  const [menuWeekday, setMenuWeekday] = useState<number | null>(null);
  const [copiedWeekday, setCopiedWeekday] = useState<number | null>(null);
  // An edit shifts the indexes, so it hides the errors of the last submission.
  const [outdatedErrors, setOutdatedErrors] = useState<FieldErrors | null>(null);
  const intervalErrors = fieldErrors === outdatedErrors ? {} : fieldErrors;

  function changeHours(newHours: OpeningInterval[]) {
    setOutdatedErrors(fieldErrors);
    onChange(newHours);
  }

  function renderDay(weekday: number) {
    const intervals = listDayIntervals(hours, weekday);
    return (
      <View key={weekday}>
        <SwitchRow
          title={formatWeekday(weekday)}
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
            action={index === 0 ? renderMenuButton(weekday) : renderRemoveButton(interval)}
          />
        ))}
      </View>
    );
  }

  function renderMenuButton(weekday: number) {
    return (
      <IconButton
        icon="ellipsis-horizontal"
        variant="tinted"
        label={t('listing.hours.dayOptions', { day: formatWeekday(weekday) })}
        onPress={() => setMenuWeekday(weekday)}
      />
    );
  }

  function renderRemoveButton(interval: OpeningInterval) {
    const { weekday, openMinute: startMinute, closeMinute: endMinute } = interval;
    return (
      <IconButton
        icon="close"
        label={t('listing.hours.removeInterval', {
          day: formatWeekday(weekday),
          range: formatMinuteRange({ startMinute, endMinute }),
        })}
        onPress={() => changeHours(hours.filter((other) => other !== interval))}
      />
    );
  }

  function listMenuOptions(weekday: number): (MenuOption | false)[] {
    const isOpenAllDay = listDayIntervals(hours, weekday).some(isAllDay);
    return [
      !isOpenAllDay && {
        icon: 'add',
        label: t('listing.hours.addInterval'),
        description: t('listing.hours.addIntervalHint'),
        onPress: () => changeHours(addInterval(hours, weekday)),
      },
      !isOpenAllDay && {
        icon: 'infinite',
        label: t('listing.hours.allDay'),
        onPress: () => changeHours(setAllDay(hours, weekday)),
      },
      {
        icon: 'copy-outline',
        label: t('listing.hours.copy'),
        onPress: () => setCopiedWeekday(weekday),
      },
    ];
  }

  return (
    <View className="gap-3">
      {error ? <Notice tone="danger" message={error} /> : null}
      <Text color="secondaryText">{t('listing.hours.hint')}</Text>
      <RowCard>{WEEKDAYS.map(renderDay)}</RowCard>
      {menuWeekday !== null && (
        <MenuSheet
          title={formatWeekday(menuWeekday)}
          options={listMenuOptions(menuWeekday)}
          onClose={() => setMenuWeekday(null)}
        />
      )}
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
