import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { type ActivityTab, useActivity } from '@/api/activity';
import type { Activity } from '@/api/generated';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { t } from '@/i18n';

import { OrderCard } from '../orders/components/OrderCard';
import { BookingCard } from './components/BookingCard';

const TABS: ActivityTab[] = ['upcoming', 'past', 'cancelled'];
const EMPTY_ILLUSTRATIONS = {
  upcoming: { illustration: 'poodle', accent: 'bubbles' },
  past: { illustration: 'cat', accent: 'calendar' },
  cancelled: { illustration: 'dog', accent: 'ball' },
} as const;

export function BookingsScreen() {
  const navigation = useNavigation();
  const [tab, setTab] = useState<ActivityTab>('upcoming');
  return (
    <Screen title={t('common.tabs.Bookings')} offlineMessage={t('bookings.list.offline')}>
      <View role="radiogroup" className="z-10 -mb-2 bg-screen px-4 pt-3">
        <ChipRow>
          {TABS.map((option) => (
            <Chip
              key={option}
              label={t(`bookings.list.tabs.${option}`)}
              isSelected={option === tab}
              onPress={() => setTab(option)}
            />
          ))}
        </ChipRow>
      </View>
      <PagedList
        key={tab}
        query={useActivity(tab)}
        renderItem={renderActivity}
        skeleton={<ListSkeleton pictureClassName="h-[72px] w-[72px]" />}
        empty={
          <EmptyState
            {...EMPTY_ILLUSTRATIONS[tab]}
            title={t(`bookings.list.emptyTitles.${tab}`)}
            message={t(`bookings.list.emptyMessages.${tab}`)}
            action={{
              label: t('bookings.list.findCare'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
            }}
          />
        }
      />
    </Screen>
  );
}

function renderActivity({ booking, order }: Activity) {
  return (
    <>
      {booking && <BookingCard booking={booking} />}
      {order && <OrderCard order={order} />}
    </>
  );
}
