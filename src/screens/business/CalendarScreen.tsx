import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getAdapters } from '@/adapters/registry';
import { useCalendarDay } from '@/api/business';
import type { Business } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { ListSkeleton } from '@/components/Skeleton';
import { t } from '@/i18n';

import { type CalendarSelection, DayView } from './calendar/DayView';
import { ScheduleSkeleton } from './calendar/ScheduleSkeleton';
import { WeekStrip } from './calendar/WeekStrip';
import { BusinessGate } from './components/BusinessGate';

export function CalendarScreen() {
  return (
    <BusinessGate
      title={t('common.tabs.Calendar')}
      skeleton={<ScheduleSkeleton />}
      noListingState={{ illustration: 'calendar', message: t('calendar.invitation') }}
    >
      {(business) => <Calendar business={business} />}
    </BusinessGate>
  );
}

function Calendar({ business }: { business: Business }) {
  const navigation = useNavigation();
  const { DatePicker } = getAdapters();
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // `DayView` unmounts while another day loads, so its selection is kept here.
  const [selection, setSelection] = useState<CalendarSelection>({
    kind: business.listing.category === 'boarding' ? 'room' : 'staff',
    staff: { pageIndex: 0, focusedId: null },
  });
  const date = chosenDate ?? business.today;
  const dayQuery = useCalendarDay(date, useIsFocused());
  // While another day loads, its predecessor's data still fills the week strip.
  const day = dayQuery.isPlaceholderData ? undefined : dayQuery.data;
  // Null follows `business.today` past midnight.
  const chooseDate = (value: string) => setChosenDate(value === business.today ? null : value);

  return (
    <Screen
      header={
        <WeekStrip
          date={date}
          today={business.today}
          summaries={dayQuery.data?.week ?? []}
          onChange={chooseDate}
          onOpenPicker={() => setIsPickerOpen(true)}
          action={
            <IconButton
              icon="add"
              variant="header"
              label={t('timeOff.add')}
              onPress={() => navigation.navigate('AddTimeOff', { date })}
            />
          }
        />
      }
    >
      {day ? (
        <DayView
          day={day}
          business={business}
          selection={selection}
          onSelectionChange={setSelection}
          onRefresh={dayQuery.refetch}
        />
      ) : (
        <ScreenScroll>
          <QueryFallback
            query={dayQuery}
            skeleton={selection.kind === 'room' ? <ListSkeleton /> : <ScheduleSkeleton />}
          />
        </ScreenScroll>
      )}
      {isPickerOpen && (
        <DatePicker
          title={t('calendar.chooseDate')}
          value={date}
          onSelect={chooseDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
