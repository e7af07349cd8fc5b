import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useFailedTrips, useUnassignedTrips, useUnverifiedListings } from '@/api/moderation';
import { ActionTile } from '@/components/ActionTile';
import { t } from '@/i18n';

import type { QueueProps } from '../useDecisionSheet';
import { QueueList } from './QueueList';
import { QueuedTripCard } from './QueuedTripCard';
import { UnverifiedListingCard } from './UnverifiedListingCard';

export function FailedTripQueue({ openDecision }: QueueProps) {
  return (
    <QueueList
      queue="failedTrips"
      query={useFailedTrips()}
      header={<Shortcuts />}
      renderItem={(trip) => <QueuedTripCard trip={trip} openDecision={openDecision} />}
    />
  );
}

export function UnassignedTripQueue({ openDecision }: QueueProps) {
  return (
    <QueueList
      queue="unassignedTrips"
      query={useUnassignedTrips()}
      header={<Shortcuts />}
      renderItem={(trip) => <QueuedTripCard trip={trip} openDecision={openDecision} />}
    />
  );
}

export function ListingQueue({ openDecision }: QueueProps) {
  return (
    <QueueList
      queue="listings"
      query={useUnverifiedListings()}
      header={<Shortcuts />}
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
