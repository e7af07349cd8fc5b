import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useFailedTrips, useUnassignedTrips, useUnverifiedListings } from '@/api/moderation';
import { ActionTile } from '@/components/ActionTile';
import { PagedList } from '@/components/PagedList';
import { t } from '@/i18n';

import type { OpenDecision } from '../useDecisionSheet';
import { EmptyQueue } from './EmptyQueue';
import { QueuedTripCard } from './QueuedTripCard';
import { UnverifiedListingCard } from './UnverifiedListingCard';

interface QueueProps {
  openDecision: OpenDecision;
}

export function FailedTripQueue({ openDecision }: QueueProps) {
  return (
    <PagedList
      query={useFailedTrips()}
      header={<Shortcuts />}
      empty={<EmptyQueue queue="failedTrips" />}
      renderItem={(trip) => <QueuedTripCard trip={trip} openDecision={openDecision} />}
    />
  );
}

export function UnassignedTripQueue({ openDecision }: QueueProps) {
  return (
    <PagedList
      query={useUnassignedTrips()}
      header={<Shortcuts />}
      empty={<EmptyQueue queue="unassignedTrips" />}
      renderItem={(trip) => <QueuedTripCard trip={trip} openDecision={openDecision} />}
    />
  );
}

export function ListingQueue({ openDecision }: QueueProps) {
  return (
    <PagedList
      query={useUnverifiedListings()}
      header={<Shortcuts />}
      empty={<EmptyQueue queue="listings" />}
      renderItem={(listing) => (
        <UnverifiedListingCard listing={listing} openDecision={openDecision} />
      )}
    />
  );
}

function Shortcuts() {
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      <ActionTile
        icon="bicycle-outline"
        label={t('moderation.couriers.title')}
        onPress={() => navigation.navigate('Couriers')}
      />
      <ActionTile
        icon="document-text-outline"
        label={t('moderation.audit.title')}
        onPress={() => navigation.navigate('AuditLog')}
      />
    </View>
  );
}
