import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import type { CalendarColumn, CalendarDay } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ScreenScroll, usePullToRefresh } from '@/components/ScreenScroll';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatMinuteOfDay } from '@/format/dates';
import { t } from '@/i18n';

import { computeRows, getOffset, type Rows, ROW_HEIGHT } from './grid';
import { type ColumnHandlers, StaffColumn } from './StaffColumn';

// More columns than this would be too narrow to read on a phone.
const COLUMNS_PER_PAGE = 3;

interface StaffScheduleProps extends ColumnHandlers {
  day: CalendarDay;
  columns: CalendarColumn[];
  onRefresh: () => Promise<unknown>;
}

/** A timeline with a column for each staff member. Tapping a name shows that column alone. */
export function StaffSchedule({ day, columns, onRefresh, ...handlers }: StaffScheduleProps) {
  const navigation = useNavigation();
  const [pageIndex, setPageIndex] = useState(0);
  const [focusedId, setFocusedId] = useState<string | null>(null);
  const pageCount = Math.ceil(columns.length / COLUMNS_PER_PAGE);
  const firstIndex = (pageIndex % pageCount) * COLUMNS_PER_PAGE;
  const pageColumns = columns.slice(firstIndex, firstIndex + COLUMNS_PER_PAGE);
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
      <View className="flex-row items-center gap-1 border-b border-border px-2 py-2">
        <View className="w-[60px] items-center">
          {pageCount > 1 && (
            <IconButton
              icon="people"
              variant="tinted"
              label={t('calendar.moreStaff')}
              badgeCount={columns.length - pageColumns.length}
              onPress={() => setPageIndex(pageIndex + 1)}
            />
          )}
        </View>
        {pageColumns.map((column) => (
          <ColumnHeading
            key={column.resource.id}
            column={column}
            isFocused={column === focusedColumn}
            onPress={() => setFocusedId(column === focusedColumn ? null : column.resource.id)}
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
  const isOff = column.workingMinutes.length === 0 && column.bookings.length === 0;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isFocused}
      onPress={onPress}
      className={`min-h-12 flex-1 justify-center rounded-xl px-1 ${isFocused ? 'bg-button' : 'bg-transparent'}`}
    >
      <Text
        isStrong
        align="center"
        numberOfLines={1}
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

interface TimelineProps extends ColumnHandlers {
  rows: Rows;
  columns: CalendarColumn[];
  elapsedMinutes: number;
  onRefresh: () => Promise<unknown>;
}

function Timeline({ rows, columns, elapsedMinutes, onRefresh, ...handlers }: TimelineProps) {
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const isInProgress =
    rows.some((row) => row.startMinute <= elapsedMinutes && elapsedMinutes < row.endMinute) &&
    elapsedMinutes > 0;
  const bookingStarts = columns.flatMap(({ bookings }) =>
    bookings.map((entry) => entry.minutes.startMinute),
  );
  const firstBookingMinute = bookingStarts.length > 0 ? Math.min(...bookingStarts) : 0;

  /** Opens at the current time, or at the first booking of another day. */
  function scrollToInitialRow() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const offset = getOffset(rows, isInProgress ? elapsedMinutes : firstBookingMinute);
    scrollRef.current?.scrollTo({ y: Math.max(0, offset - 2 * ROW_HEIGHT), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      onContentSizeChange={scrollToInitialRow}
      refreshControl={<RefreshControl {...usePullToRefresh(onRefresh)} />}
    >
      <View className="mx-2 my-4 flex-row gap-1">
        <View aria-hidden className="w-[60px]">
          {rows.map(({ startMinute }) => (
            <View key={startMinute} className="pe-1" style={{ height: ROW_HEIGHT }}>
              <Text
                variant="caption"
                align="end"
                color={startMinute % 60 === 0 ? 'primaryText' : 'secondaryText'}
                maxFontSizeMultiplier={1}
                className="-mt-2"
              >
                {formatMinuteOfDay(startMinute)}
              </Text>
            </View>
          ))}
        </View>
        {columns.map((column) => (
          <StaffColumn
            key={column.resource.id}
            rows={rows}
            column={column}
            elapsedMinutes={elapsedMinutes}
            {...handlers}
          />
        ))}
        {isInProgress && (
          <View
            pointerEvents="none"
            className="absolute end-0 start-[60px] h-2 flex-row items-center"
            style={{ top: getOffset(rows, elapsedMinutes) - 4 }}
          >
            <View className="h-2 w-2 rounded-full bg-danger" />
            <View className="h-px flex-1 bg-danger" />
          </View>
        )}
      </View>
    </ScrollView>
  );
}
