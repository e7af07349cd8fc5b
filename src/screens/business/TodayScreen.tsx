import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useBusiness, useToday } from '@/api/business';
import type { Business, Today } from '@/api/generated';
import { useOrderQueue } from '@/api/orders';
import { invalidateTags } from '@/api/queryClient';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { useBookingActions } from '@/screens/bookings/useBookingActions';
import { NotificationBell } from '@/screens/notifications/components/NotificationBell';
import { OrderQueue } from '@/screens/orders/OrderQueue';

import { BusinessGate } from './components/BusinessGate';
import { ListingStatus } from './components/ListingStatus';
import { ActionCard } from './today/ActionCard';
import { AgendaSkeleton } from './today/AgendaSkeleton';
import { EmptySectionCard } from './today/EmptySectionCard';
import { TodayHeader } from './today/TodayHeader';
import { UpcomingRow } from './today/UpcomingRow';

export function TodayScreen() {
  const navigation = useNavigation();
  const hasNoListing = useBusiness().data === null;
  useEffect(() => {
    if (hasNoListing && navigation.isFocused()) navigation.navigate('BusinessSetup');
  }, [hasNoListing, navigation]);

  return (
    <BusinessGate
      title={t('common.tabs.Today')}
      headerAction={<NotificationBell />}
      skeleton={<AgendaSkeleton />}
    >
      {(business) => <Dashboard business={business} />}
    </BusinessGate>
  );
}

function Dashboard({ business }: { business: Business }) {
  const queryClient = useQueryClient();
  const todayQuery = useToday(useIsFocused());
  return (
    <Screen header={<TodayHeader business={business} today={todayQuery.data} />}>
      <ScreenScroll onRefresh={() => invalidateTags(queryClient, ['business', 'orders'])}>
        <ListingStatus business={business} />
        {todayQuery.data ? (
          <Agenda business={business} today={todayQuery.data} />
        ) : (
          <QueryFallback query={todayQuery} skeleton={<AgendaSkeleton />} />
        )}
      </ScreenScroll>
    </Screen>
  );
}

function Agenda({ business, today }: { business: Business; today: Today }) {
  const navigation = useNavigation();
  const actions = useBookingActions();
  const { requests, requestCount, overdue, upcoming } = today;
  const takesBookings = business.serviceCount > 0;
  const openBooking = (id: string) => navigation.navigate('Booking', { id });
  return (
    <>
      {(takesBookings || requestCount > 0) && (
        <Section title={t('today.requests')} badgeCount={requestCount}>
          {requests.map((booking) => (
            <ActionCard key={booking.id} booking={booking} actions={actions} onOpen={openBooking} />
          ))}
          {requestCount > requests.length && (
            <Text color="secondaryText" align="center">
              {t('today.moreRequests')}
            </Text>
          )}
          {requestCount === 0 && (
            <EmptySectionCard
              illustration="check"
              title={t('today.noRequestsTitle')}
              message={t('today.noRequestsMessage')}
            />
          )}
        </Section>
      )}
      <OrderQueue />
      {!takesBookings && business.productCount > 0 && <NoOrders />}
      {(takesBookings || upcoming.length > 0) && (
        <Section
          title={t('today.upcoming')}
          action={
            <Button
              variant="text"
              size="small"
              label={t('common.tabs.Calendar')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
            />
          }
        >
          {upcoming.length > 0 ? (
            <RowCard>
              {upcoming.map((booking) => (
                <UpcomingRow key={booking.id} booking={booking} onOpen={openBooking} />
              ))}
            </RowCard>
          ) : (
            <EmptySectionCard
              illustration="calendar"
              title={t('today.noUpcomingTitle')}
              message={t('today.noUpcomingMessage')}
            />
          )}
        </Section>
      )}
      {overdue.length > 0 && (
        <Section title={t('today.overdue')}>
          {overdue.map((booking) => (
            <ActionCard key={booking.id} booking={booking} actions={actions} onOpen={openBooking} />
          ))}
        </Section>
      )}
      {actions.sheet}
    </>
  );
}

function NoOrders() {
  if (useOrderQueue().data?.items.length !== 0) return null;
  return (
    <EmptyState
      illustration="package"
      accent="check"
      title={t('today.noRequestsTitle')}
      message={t('today.noOrdersMessage')}
    />
  );
}
