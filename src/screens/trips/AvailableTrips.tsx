import { useIsFocused, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { AvailableTrip } from '@/api/generated';
import { useAvailableTrips } from '@/api/trips';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { formatDistance } from '@/format/numbers';
import { t } from '@/i18n';
import { getPlaceName, type Place, useLocation } from '@/stores/location';

import { PositionNotice } from '../discover/components/PositionNotice';
import { useCurrentPlace } from '../discover/useCurrentPosition';
import { TripHeading } from './components/TripHeading';
import { TripListSkeleton } from './components/TripListSkeleton';
import { TripRoute } from './components/TripRoute';
import { TakeButton } from './CourierActions';
import { listStops } from './tripStops';

/** The unassigned trips near the courier, or the request for their location. */
export function AvailableTrips() {
  const navigation = useNavigation();
  const place = useLocation((state) => state.place);
  const { selectCurrentPlace, isLocating, failure } = useCurrentPlace();
  const changeLocation = () => navigation.navigate('Location');
  if (place) return <NearbyTrips place={place} onChangeLocation={changeLocation} />;
  return (
    <View className="gap-3">
      <PositionNotice failure={failure} />
      <EmptyState
        illustration="worldMap"
        accent="scooter"
        title={t('trips.locationTitle')}
        message={t('trips.locationMessage')}
        action={{
          label: t('location.useMyLocation'),
          icon: 'locate',
          isLoading: isLocating,
          onPress: selectCurrentPlace,
        }}
      >
        <Button variant="text" label={t('location.chooseCity')} onPress={changeLocation} />
      </EmptyState>
    </View>
  );
}

function NearbyTrips({ place, onChangeLocation }: { place: Place; onChangeLocation: () => void }) {
  const tripsQuery = useAvailableTrips(place, useIsFocused());
  const items = tripsQuery.data?.items;
  return (
    <Section
      title={t('trips.available')}
      action={
        <Button
          variant="text"
          size="small"
          icon="location-outline"
          label={getPlaceName(place)}
          onPress={onChangeLocation}
        />
      }
    >
      {!items && <QueryFallback query={tripsQuery} skeleton={<TripListSkeleton />} isInline />}
      {items?.length === 0 && (
        <EmptyState
          illustration="scooter"
          accent="package"
          title={t('trips.noneAvailableTitle')}
          message={t('trips.noneAvailableMessage')}
        />
      )}
      {items?.map((item) => (
        <AvailableTripCard key={item.trip.id} {...item} />
      ))}
    </Section>
  );
}

function AvailableTripCard({ trip, pickupDistanceKm }: AvailableTrip) {
  return (
    <Card>
      <TripHeading trip={trip} showsFee />
      <TripRoute
        stops={listStops(trip, null)}
        captions={{
          pickup: t('trips.pickupDistance', { distance: formatDistance(pickupDistanceKm) }),
          dropoff: t('trips.dropoffDistance', { distance: formatDistance(trip.distanceKm) }),
        }}
      />
      <TakeButton trip={trip} size="small" />
    </Card>
  );
}
