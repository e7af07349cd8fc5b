import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { CalendarColumn, CalendarDay } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

import { computeRows, listFreeRanges } from './grid';
import type { ColumnHandlers } from './StaffColumn';
import { Timeline } from './Timeline';

// More columns than this would be too narrow to read on a phone.
const MAX_COLUMNS_PER_PAGE = 3;

export interface StaffSelection {
  pageIndex: number;
  /** The staff member whose column is shown alone. */
  focusedId: string | null;
}

interface StaffScheduleProps extends ColumnHandlers {
  day: CalendarDay;
  columns: CalendarColumn[];
  selection: StaffSelection;
  onSelectionChange: (selection: StaffSelection) => void;
  onRefresh: () => Promise<unknown>;
}

/** A timeline with a column for each staff member. Tapping a name shows that column alone. */
export function StaffSchedule({
  day,
  columns,
  selection: { pageIndex, focusedId },
  onSelectionChange,
  onRefresh,
  ...handlers
}: StaffScheduleProps) {
  const navigation = useNavigation();
  const pageCount = Math.ceil(columns.length / MAX_COLUMNS_PER_PAGE);
  const pageSize = Math.ceil(columns.length / pageCount);
  const firstIndex = (pageIndex % pageCount) * pageSize;
  const pageColumns = columns.slice(firstIndex, firstIndex + pageSize);
  const focusedColumn = pageColumns.find((column) => column.resource.id === focusedId);
  const rows = computeRows(columns);

  if (rows.length === 0) {
    return (
      <ScreenScroll onRefresh={onRefresh}>
        <EmptyState
          illustration="blackCat"
          accent="clock"
          title={t('calendar.closedTitle')}
          message={t('calendar.closedMessage')}
          action={{
            label: t('calendar.editHours'),
            variant: 'outline',
            onPress: () => navigation.navigate('EditHours'),
          }}
        />
      </ScreenScroll>
    );
  }
  return (
    <>
      <View className="flex-row gap-1 border-b border-border px-2 py-2">
        <View className="w-14 justify-center">
          {pageCount > 1 && (
            <Touchable
              label={t('calendar.moreStaff')}
              onPress={() => onSelectionChange({ pageIndex: pageIndex + 1, focusedId: null })}
              className="min-h-12 items-center justify-center rounded-xl border border-border bg-surface"
            >
              <Icon name="people" size={18} color="link" />
              <Text variant="caption" color="link" isStrong>
                {`${(pageIndex % pageCount) + 1}/${pageCount}`}
              </Text>
            </Touchable>
          )}
        </View>
        {pageColumns.map((column) => (
          <ColumnHeading
            key={column.resource.id}
            column={column}
            isFocused={column === focusedColumn}
            onPress={() =>
              onSelectionChange({
                pageIndex,
                focusedId: column === focusedColumn ? null : column.resource.id,
              })
            }
          />
        ))}
      </View>
      <Timeline
        key={day.date}
        rows={rows}
        columns={focusedColumn ? [focusedColumn] : pageColumns}
        elapsedMinutes={day.elapsedMinutes}
        onRefresh={onRefresh}
        {...handlers}
      />
    </>
  );
}

interface ColumnHeadingProps {
  column: CalendarColumn;
  isFocused: boolean;
  onPress: () => void;
}

function ColumnHeading({ column, isFocused, onPress }: ColumnHeadingProps) {
  const isOff = column.bookings.length === 0 && listFreeRanges(column).length === 0;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isFocused}
      onPress={onPress}
      className={`min-h-12 flex-1 justify-center rounded-xl ${isFocused ? 'bg-button' : 'bg-transparent'}`}
    >
      <Text
        isStrong
        align="center"
        numberOfLines={2}
        color={isFocused ? 'onButton' : 'primaryText'}
      >
        {column.resource.name}
      </Text>
      <Text
        variant="caption"
        align="center"
        numberOfLines={1}
        color={isFocused ? 'onButton' : 'secondaryText'}
      >
        {isOff ? t('team.dayOff') : t('calendar.bookingCount', { count: column.bookings.length })}
      </Text>
    </Touchable>
  );
}
