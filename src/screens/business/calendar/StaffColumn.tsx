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
import { getFrame, getOffset, type Grid, isWithinRows, listFreeCells } from './grid';
import { getStatusStyle } from './statusStyles';

// Time outside the shifts is darker than the screen in both schemes.
const OFF_DUTY_OPACITY = { light: 0.07, dark: 0.35 };

export interface ColumnHandlers {
  onBookingPress: (bookingId: string) => void;
  onTimeOffPress: (timeOff: TimeOff) => void;
  onCellPress: (column: CalendarColumn, cell: MinuteRange) => void;
}

interface StaffColumnProps extends ColumnHandlers {
  grid: Grid;
  column: CalendarColumn;
  elapsedMinutes: number;
}

/** Layers, from the back: working time, row lines, current time, free cells, time off, bookings. */
export function StaffColumn({ grid, column, elapsedMinutes, ...handlers }: StaffColumnProps) {
  return (
    <View
      className="flex-1 overflow-hidden rounded-xl"
      style={{ backgroundColor: applyOpacity(useColors().black, OFF_DUTY_OPACITY[useScheme()]) }}
    >
      {column.workingMinutes.map((range) => (
        <View
          key={range.startMinute}
          className="absolute w-full bg-surface"
          style={getFrame(grid, range)}
        />
      ))}
      {grid.rows.map((row) => (
        <View
          key={row.startMinute}
          className="border-b border-border"
          style={{ height: grid.rowHeight }}
        />
      ))}
      {isWithinRows(grid.rows, elapsedMinutes) && (
        <View
          className="absolute h-px w-full bg-danger"
          style={{ top: getOffset(grid, elapsedMinutes) }}
        />
      )}
      {listFreeCells(grid.rows, column, elapsedMinutes).map((cell) => (
        <Touchable
          key={cell.startMinute}
          label={t('calendar.block.cell', {
            time: formatMinuteOfDay(cell.startMinute),
            name: column.resource.name,
          })}
          onPress={() => handlers.onCellPress(column, cell)}
          className="absolute w-full items-center justify-center active:bg-selected"
          style={getFrame(grid, cell)}
        >
          <View className="opacity-40">
            <Icon name="add" size={16} color="placeholder" />
          </View>
        </Touchable>
      ))}
      {column.timeOff
        .filter((entry) => getFrame(grid, entry.minutes).height > 0)
        .map((entry) => (
          <TimeOffBlock
            key={entry.timeOff.id}
            grid={grid}
            entry={entry}
            onPress={() => handlers.onTimeOffPress(entry.timeOff)}
          />
        ))}
      {column.bookings.map((entry) => (
        <BookingBlock
          key={entry.booking.id}
          grid={grid}
          entry={entry}
          onPress={() => handlers.onBookingPress(entry.booking.id)}
        />
      ))}
    </View>
  );
}

interface BlockProps<Entry> {
  grid: Grid;
  entry: Entry;
  onPress: () => void;
}

function TimeOffBlock({ grid, entry, onPress }: BlockProps<CalendarTimeOff>) {
  const title = entry.timeOff.reason ?? t('calendar.blocked');
  return (
    <Touchable
      label={`${title}: ${formatMinuteRange(entry.minutes)}`}
      onPress={onPress}
      className="absolute w-full p-0.5"
      style={getFrame(grid, entry.minutes)}
    >
      <View className="flex-1 overflow-hidden rounded-lg border border-dashed border-placeholder bg-neutral-fill">
        <View className="flex-row items-center gap-1 px-1.5 py-0.5">
          <Icon name="lock-closed" size={12} color="secondaryText" />
          <Text variant="caption" numberOfLines={2} className="shrink">
            {title}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

function BookingBlock({ grid, entry: { booking, minutes }, onPress }: BlockProps<CalendarBooking>) {
  const { tone, icon, label } = getStatusStyle(booking.status);
  const { fillClass, color } = TONES[tone];
  const frame = getFrame(grid, minutes);
  const isTall = frame.height >= 2 * grid.rowHeight;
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
          <View className="flex-1 px-1 py-1">
            <View className="flex-row items-center gap-1">
              <Text variant="caption" numberOfLines={1} isStrong className="flex-1">
                {booking.pet.name}
              </Text>
              {icon && <Icon name={icon} size={13} color={color} />}
            </View>
            <Text variant="caption" numberOfLines={isTall ? 2 : 1}>
              {booking.title}
            </Text>
            {isTall && (
              <Text variant="caption" numberOfLines={1}>
                {formatMinuteOfDay(minutes.startMinute)}
              </Text>
            )}
          </View>
        </View>
      </View>
    </Touchable>
  );
}
