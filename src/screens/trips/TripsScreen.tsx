import { useIsFocused, useNavigation } from '@react-navigation/native';

import { useCourierRating } from '@/api/ratings';
import { useAssignedTrips, useCourierSummary, useRefreshTrips } from '@/api/trips';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Section } from '@/components/Section';
import { ListSkeleton } from '@/components/Skeleton';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

import { useCurrentPlaceRefresh } from '../discover/useCurrentPosition';
import { NotificationBell } from '../notifications/components/NotificationBell';
import { AvailableTrips } from './AvailableTrips';
import { CourierHeader } from './components/CourierHeader';
import { TripHeading } from './components/TripHeading';
import { TripRoute } from './components/TripRoute';
import { ActiveTripActions } from './CourierActions';
import { listStops } from './tripStops';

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
      <QueryView query={assignedQuery} skeleton={<ListSkeleton count={3} />}>
        {({ items }) => (
          <ScreenScroll className="gap-6 p-4" onRefresh={refreshTrips}>
            {items.length > 0 && (
              <Section title={t('trips.assigned')}>
                {items.map((view) => (
                  <Card key={view.trip.id}>
                    <Touchable
                      className="gap-3"
                      onPress={() => navigation.navigate('Trip', { id: view.trip.id })}
                    >
                      <TripHeading trip={view.trip} showsFee />
                      <TripRoute stops={listStops(view.trip, view.contacts)} />
                    </Touchable>
                    <ActiveTripActions {...view} />
                  </Card>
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
