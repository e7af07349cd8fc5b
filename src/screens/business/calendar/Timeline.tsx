import { useRef, useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import type { CalendarColumn, MinuteRange } from '@/api/generated';
import { usePullToRefresh } from '@/components/ScreenScroll';
import { Text } from '@/components/Text';

import { formatAxisLabel } from '../format';
import { computeRowHeight, getInitialMinute, getOffset, isWithinRows } from './grid';
import { type ColumnHandlers, StaffColumn } from './StaffColumn';

// The initial scroll leaves this many rows above the initial minute.
const LEADING_ROW_COUNT = 2;

interface TimelineProps extends ColumnHandlers {
  rows: MinuteRange[];
  columns: CalendarColumn[];
  elapsedMinutes: number;
  onRefresh: () => Promise<unknown>;
}

export function Timeline({ rows, columns, elapsedMinutes, onRefresh, ...handlers }: TimelineProps) {
  // A caption's height depends on the language and the phone's text size, so it is measured.
  const [lineHeight, setLineHeight] = useState(0);
  const grid = { rows, rowHeight: computeRowHeight(lineHeight) };
  const scrollRef = useRef<ScrollView>(null);
  const scrolledRowHeightRef = useRef<number>(null);

  function scrollToInitialRow() {
    if (scrolledRowHeightRef.current === grid.rowHeight) return;
    scrolledRowHeightRef.current = grid.rowHeight;
    const offset = getOffset(grid, getInitialMinute(rows, columns, elapsedMinutes));
    const y = Math.max(0, offset - LEADING_ROW_COUNT * grid.rowHeight);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      onContentSizeChange={scrollToInitialRow}
      refreshControl={<RefreshControl {...usePullToRefresh(onRefresh)} />}
    >
      <View className="mx-2 my-4 flex-row gap-1">
        <View aria-hidden className="w-14">
          {rows.map(({ startMinute }, index) => (
            <View key={startMinute} style={{ height: grid.rowHeight }}>
              <Text
                variant="caption"
                align="center"
                numberOfLines={1}
                color={startMinute % 60 === 0 ? 'primaryText' : 'secondaryText'}
                className="-mx-1"
                style={{ top: -lineHeight / 2 }}
                onLayout={
                  index === 0
                    ? (event) => setLineHeight(Math.round(event.nativeEvent.layout.height))
                    : undefined
                }
              >
                {formatAxisLabel(startMinute)}
              </Text>
            </View>
          ))}
        </View>
        {columns.map((column) => (
          <StaffColumn
            key={column.resource.id}
            grid={grid}
            column={column}
            elapsedMinutes={elapsedMinutes}
            {...handlers}
          />
        ))}
        {isWithinRows(rows, elapsedMinutes) && (
          <View
            pointerEvents="none"
            className="absolute start-14 -mt-1 h-2 w-2 rounded-full bg-danger"
            style={{ top: getOffset(grid, elapsedMinutes) }}
          />
        )}
      </View>
    </ScrollView>
  );
}
