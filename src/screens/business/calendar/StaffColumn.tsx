import { View } from 'react-native';

import type {
  CalendarBooking,
  CalendarColumn,
  CalendarTimeOff,
  MinuteRange,
  TimeOff,
} from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TONES } from '@/components/tones';
import { Touchable } from '@/components/Touchable';
import { formatMinuteOfDay } from '@/format/dates';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';
import { applyOpacity, useColors, useScheme } from '@/theme/useColors';

import { formatMinuteRange } from '../format';
import { getFrame, type Rows, listFreeCells, ROW_HEIGHT } from './grid';
import { getStatusStyle } from './statusStyles';

// Time outside the shifts is darker than the screen in both schemes.
const OFF_DUTY_OPACITY = { light: 0.07, dark: 0.35 };

export interface ColumnHandlers {
  onBookingPress: (bookingId: string) => void;
  onTimeOffPress: (timeOff: TimeOff) => void;
  onCellPress: (column: CalendarColumn, cell: MinuteRange) => void;
}

interface StaffColumnProps extends ColumnHandlers {
  rows: Rows;
  column: CalendarColumn;
  elapsedMinutes: number;
}

/** Layers, from the back: working time, row lines, free cells, time off and bookings. */
export function StaffColumn({ rows, column, elapsedMinutes, ...handlers }: StaffColumnProps) {
  return (
    <View
      className="flex-1 overflow-hidden rounded-xl"
      style={{ backgroundColor: applyOpacity(useColors().black, OFF_DUTY_OPACITY[useScheme()]) }}
    >
      {column.workingMinutes.map((range) => (
        <View
          key={range.startMinute}
          className="absolute w-full bg-surface"
          style={getFrame(rows, range)}
        />
      ))}
      {rows.map((row) => (
        <View
          key={row.startMinute}
          className="border-b border-border"
          style={{ height: ROW_HEIGHT }}
        />
      ))}
      {listFreeCells(rows, column, elapsedMinutes).map((cell) => (
        <Touchable
          key={cell.startMinute}
          label={t('calendar.block.cell', {
            time: formatMinuteOfDay(cell.startMinute),
            name: column.resource.name,
          })}
          onPress={() => handlers.onCellPress(column, cell)}
          className="absolute w-full items-center justify-center active:bg-selected"
          style={getFrame(rows, cell)}
        >
          <View className="opacity-40">
            <Icon name="add" size={16} color="placeholder" />
          </View>
        </Touchable>
      ))}
      {column.timeOff
        .filter((entry) => getFrame(rows, entry.minutes).height > 0)
        .map((entry) => (
          <TimeOffBlock
            key={entry.timeOff.id}
            rows={rows}
            entry={entry}
            onPress={() => handlers.onTimeOffPress(entry.timeOff)}
          />
        ))}
      {column.bookings.map((entry) => (
        <BookingBlock
          key={entry.booking.id}
          rows={rows}
          entry={entry}
          onPress={() => handlers.onBookingPress(entry.booking.id)}
        />
      ))}
    </View>
  );
}

interface BlockProps<Entry> {
  rows: Rows;
  entry: Entry;
  onPress: () => void;
}

function TimeOffBlock({ rows, entry, onPress }: BlockProps<CalendarTimeOff>) {
  const title = entry.timeOff.reason ?? t('calendar.blocked');
  return (
    <Touchable
      label={`${title}: ${formatMinuteRange(entry.minutes)}`}
      onPress={onPress}
      className="absolute w-full p-0.5"
      style={getFrame(rows, entry.minutes)}
    >
      <View className="flex-1 overflow-hidden rounded-lg border border-dashed border-placeholder bg-neutral-fill">
        <View className="flex-row items-center gap-1 p-1.5">
          <Icon name="lock-closed" size={12} color="secondaryText" />
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2} className="shrink">
            {title}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

function BookingBlock({ rows, entry: { booking, minutes }, onPress }: BlockProps<CalendarBooking>) {
  const { tone, icon, label } = getStatusStyle(booking.status);
  const { fillClass, color } = TONES[tone];
  const frame = getFrame(rows, minutes);
  const lineProps = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1.15 } as const;
  return (
    <Touchable
      label={joinFacts([booking.pet.name, booking.title, formatMinuteRange(minutes), label])}
      onPress={onPress}
      className="absolute w-full p-0.5"
      style={frame}
    >
      <View className="flex-1 overflow-hidden rounded-lg bg-surface">
        <View className={`flex-1 flex-row ${fillClass}`}>
          <View className="w-1" style={{ backgroundColor: useColors()[color] }} />
          <View className="flex-1 px-1.5 py-1">
            <View className="flex-row items-center gap-1">
              <Text {...lineProps} isStrong className="flex-1">
                {booking.pet.name}
              </Text>
              {icon && <Icon name={icon} size={13} color={color} />}
            </View>
            <Text {...lineProps}>{booking.title}</Text>
            {frame.height > ROW_HEIGHT && (
              <Text {...lineProps}>{formatMinuteOfDay(minutes.startMinute)}</Text>
            )}
          </View>
        </View>
      </View>
    </Touchable>
  );
}
