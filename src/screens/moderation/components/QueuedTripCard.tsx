import { useNavigation } from '@react-navigation/native';

import type { QueuedTrip } from '@/api/generated';
import { ProviderCover } from '@/components/ProviderCover';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { formatRelativeDateTime } from '@/format/dates';
import { formatDistance } from '@/format/numbers';
import { getPersonName, joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { getAccountName } from '../labels';
import type { OpenDecision } from '../useDecisionSheet';
import { CASE_PICTURE_SIZE, CaseAlert, CaseButtons, CaseCard, CasePanel } from './CaseCard';

interface QueuedTripCardProps {
  trip: QueuedTrip;
  openDecision: OpenDecision;
}

export function QueuedTripCard({ trip, openDecision }: QueuedTripCardProps) {
  const navigation = useNavigation();
  const name = getAccountName(trip.owner);
  return (
    <CaseCard
      picture={<ProviderCover provider={trip.provider} size={CASE_PICTURE_SIZE} />}
      title={trip.title}
      lines={[joinFacts([name, formatDistance(trip.distanceKm)])]}
      onOpen={() => navigation.navigate('ModerationPurchase', { id: trip.paymentId })}
    >
      <CasePanel>
        <ValueRow
          label={t('moderation.trip.from')}
          value={trip.pickupDistrict ?? trip.provider.name}
        />
        <ValueRow label={t('moderation.trip.to')} value={trip.dropoffDistrict} />
      </CasePanel>
      {trip.courier && (
        <CasePanel>
          <Text variant="caption" isStrong>
            {t('moderation.trip.failedBy', { name: getPersonName(trip.courier) })}
          </Text>
          <Text color="secondaryText">
            {trip.failureReason ?? t('moderation.trip.courierSuspended')}
          </Text>
        </CasePanel>
      )}
      <CaseAlert message={describeUrgency(trip)} />
      <CaseButtons
        secondary={{
          label: t('moderation.buttons.cancelTrip'),
          onPress: () => openDecision({ action: 'cancel_trip', id: trip.id, values: { name } }),
        }}
        primary={{
          label: t('moderation.buttons.assign'),
          onPress: () => navigation.navigate('AssignTrip', { id: trip.id }),
        }}
      />
    </CaseCard>
  );
}

function describeUrgency({ pickedUpAt, scheduledAt, updatedAt }: QueuedTrip): string {
  if (pickedUpAt)
    return t('moderation.trip.pickedUp', { time: formatRelativeDateTime(pickedUpAt) });
  return scheduledAt
    ? t('moderation.trip.due', { time: formatRelativeDateTime(scheduledAt) })
    : t('moderation.trip.waiting', { time: formatRelativeDateTime(updatedAt) });
}
