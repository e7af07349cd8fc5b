import { useIsFocused, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { TripView } from '@/api/generated';
import { useCourierRating } from '@/api/ratings';
import { useAssignedTrips, useCourierSummary, useRefreshTrips } from '@/api/trips';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

import { useCurrentPlaceRefresh } from '../discover/useCurrentPosition';
import { NotificationBell } from '../notifications/components/NotificationBell';
import { AvailableTrips } from './AvailableTrips';
import { CourierHeader } from './components/CourierHeader';
import { TripHeading } from './components/TripHeading';
import { TripListSkeleton } from './components/TripListSkeleton';
import { TripRoute } from './components/TripRoute';
import { AbortTripActions, NextStopActions } from './CourierActions';
import { sortByDueTime } from './tripSorting';
import { getNextStop } from './tripStops';

/** The courier's home: their active trips, then the trips that they can take. */
export function TripsScreen() {
  const navigation = useNavigation();
  const assignedQuery = useAssignedTrips(useIsFocused());
  const summary = useCourierSummary().data;
  const rating = useCourierRating().data;
  const refreshTrips = useRefreshTrips();
  useCurrentPlaceRefresh();

  return (
    <Screen
      title={t('common.tabs.Trips')}
      headerAction={
        <>
          <IconButton
            icon="time-outline"
            variant="header"
            label={t('trips.past')}
            onPress={() => navigation.navigate('PastTrips')}
          />
          <NotificationBell />
        </>
      }
      header={<CourierHeader summary={summary} ratingAverage={rating?.average} />}
    >
      <QueryView query={assignedQuery} skeleton={<TripListSkeleton />}>
        {({ items }) => (
          <ScreenScroll className="gap-6 p-4" onRefresh={refreshTrips}>
            {items.length > 0 && (
              <Section title={t('trips.assigned')}>
                {sortByDueTime(items).map((view) => (
                  <AssignedTripCard key={view.trip.id} {...view} />
                ))}
              </Section>
            )}
            <AvailableTrips />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}

function AssignedTripCard(view: TripView) {
  const navigation = useNavigation();
  const { trip } = view;
  return (
    <Card>
      <Touchable className="gap-3" onPress={() => navigation.navigate('Trip', { id: trip.id })}>
        <TripHeading trip={trip} showsFee />
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <TripRoute stops={[getNextStop(view)]} />
          </View>
          <Icon name="chevron-forward" size={18} color="secondaryText" />
        </View>
      </Touchable>
      <NextStopActions {...view} />
      <AbortTripActions {...view} />
    </Card>
  );
}
