import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { useCalendarDay } from '@/api/business';
import type { Business } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { t } from '@/i18n';

import { DayView } from './calendar/DayView';
import { WeekStrip } from './calendar/WeekStrip';
import { BusinessGate } from './components/BusinessGate';

export function CalendarScreen() {
  return (
    <BusinessGate
      title={t('common.tabs.Calendar')}
      promise={{ illustration: 'calendar', message: t('calendar.invitation') }}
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
  const [kind, setKind] = useState<'staff' | 'room'>(
    business.listing.category === 'boarding' ? 'room' : 'staff',
  );
  const date = chosenDate ?? business.today;
  const dayQuery = useCalendarDay(date, useIsFocused());
  // While another day loads, its predecessor's data still fills the week strip.
  const day = dayQuery.isPlaceholderData ? undefined : dayQuery.data;

  return (
    <Screen
      header={
        <WeekStrip
          date={date}
          today={business.today}
          summaries={dayQuery.data?.week ?? []}
          onChange={setChosenDate}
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
          kind={kind}
          onKindChange={setKind}
          onRefresh={dayQuery.refetch}
        />
      ) : (
        <View className="p-4">
          <QueryFallback query={dayQuery} skeleton={<ListSkeleton />} />
        </View>
      )}
      {isPickerOpen && (
        <DatePicker
          title={t('calendar.chooseDate')}
          value={date}
          onSelect={setChosenDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
