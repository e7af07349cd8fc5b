import { View } from 'react-native';

import { useCourierRating } from '@/api/ratings';
import { useCourierSummary, usePastTrips } from '@/api/trips';
import { Card, RowCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Illustration } from '@/components/Illustration';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { formatDistance, formatNumber } from '@/format/numbers';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { TripHeading } from './components/TripHeading';
import { TripStatusPill } from './components/TripStatusPill';

export function PastTripsScreen({ navigation }: ScreenProps<'PastTrips'>) {
  const tripsQuery = usePastTrips();
  const deliveredCount = useCourierSummary().data?.deliveredCount ?? 0;
  return (
    <Screen title={t('trips.past')}>
      <PagedList
        query={tripsQuery}
        header={deliveredCount > 0 && <CourierRecord deliveredCount={deliveredCount} />}
        renderItem={(trip) => (
          <Card className="gap-3 p-3" onPress={() => navigation.navigate('Trip', { id: trip.id })}>
            <TripHeading trip={trip} showsFee />
            <View className="flex-row items-center gap-2">
              <Text variant="caption" color="secondaryText" className="flex-1">
                {joinFacts([trip.dropoffDistrict, formatDistance(trip.distanceKm)])}
              </Text>
              <TripStatusPill status={trip.status} />
            </View>
          </Card>
        )}
        empty={
          <EmptyState
            illustration="scooter"
            accent="sparkles"
            title={t('trips.noPastTitle')}
            message={t('trips.noPastMessage')}
            action={{ label: t('trips.findTrip'), onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}

function CourierRecord({ deliveredCount }: { deliveredCount: number }) {
  const rating = useCourierRating().data;
  return (
    <RowCard>
      <Row
        leading={<Illustration name="star" size={48} />}
        title={t('trips.deliveredCount', { count: deliveredCount })}
        subtitle={
          rating?.average
            ? t('trips.ratedBy', { average: formatNumber(rating.average, 1), count: rating.count })
            : t('trips.notRated')
        }
      />
    </RowCard>
  );
}
