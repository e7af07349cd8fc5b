import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import type { OpeningInterval } from '@/api/generated';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatMinuteOfDay, formatWeekday } from '@/format/dates';
import { t } from '@/i18n';

import { endsNextDay, isAllDay } from '../weeklyHours';

type Bound = 'openMinute' | 'closeMinute';

interface IntervalRowProps {
  interval: OpeningInterval;
  error?: string;
  onChange: (interval: OpeningInterval) => void;
  action: ReactNode;
}

function getNote(interval: OpeningInterval): string | undefined {
  if (isAllDay(interval)) return t('listing.hours.allDay');
  return endsNextDay(interval) ? t('listing.hours.endsNextDay') : undefined;
}

export function IntervalRow({ interval, error, onChange, action }: IntervalRowProps) {
  const { TimePicker } = getAdapters();
  const [editedBound, setEditedBound] = useState<Bound | null>(null);
  const day = formatWeekday(interval.weekday);
  const note = error ?? getNote(interval);

  const renderTime = (bound: Bound) => (
    <Touchable
      label={`${t(`listing.hours.${bound}`, { day })}: ${formatMinuteOfDay(interval[bound])}`}
      onPress={() => setEditedBound(bound)}
      className={`min-h-11 flex-1 justify-center rounded-xl border-[1.5px] bg-input ${error ? 'border-danger' : 'border-border'}`}
    >
      <Text variant="chat" align="center">
        {formatMinuteOfDay(interval[bound])}
      </Text>
    </Touchable>
  );

  return (
    <View className="gap-1 pb-3">
      <View className="flex-row items-center gap-1.5">
        {renderTime('openMinute')}
        <Text aria-hidden color="secondaryText">
          –
        </Text>
        {renderTime('closeMinute')}
        {action}
      </View>
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'link'}
        >
          {note}
        </Text>
      ) : null}
      {editedBound && (
        <TimePicker
          title={t(`listing.hours.${editedBound}`, { day })}
          value={interval[editedBound]}
          onSelect={(minute) => onChange({ ...interval, [editedBound]: minute })}
          onClose={() => setEditedBound(null)}
        />
      )}
    </View>
  );
}
