import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { ListingDetail, ModeratedListing } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { ProviderCover } from '@/components/ProviderCover';
import { Row } from '@/components/Row';
import { ValueRow } from '@/components/ValueRow';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import type { OpenDecision } from '../useDecisionSheet';
import { CASE_PICTURE_SIZE, CasePanel } from './CaseCard';
import { isDestructive } from './DecisionSheet';

interface ListingPanelProps {
  listing: ListingDetail;
  openDecision: OpenDecision;
}

export function ListingPanel({ listing, openDecision }: ListingPanelProps) {
  const navigation = useNavigation();
  const { provider, upcomingBookingCount, upcomingOrderCount } = listing;
  const { id, name } = provider;
  const values = { name, bookings: upcomingBookingCount, orders: upcomingOrderCount };
  return (
    <Card className="gap-3 px-4 pb-4 pt-1">
      <View>
        <Row
          leading={<ProviderCover provider={provider} size={CASE_PICTURE_SIZE} />}
          title={name}
          subtitle={joinFacts([t(`common.categories.${provider.category}`), provider.address])}
          onPress={provider.isListed ? () => navigation.navigate('Provider', { id }) : undefined}
        />
        <View className="flex-row flex-wrap gap-1.5">
          <ListingStatePill provider={provider} />
          {provider.isVerified && (
            <Pill label={t('moderation.states.verified')} icon="checkmark-circle" />
          )}
        </View>
      </View>
      <CasePanel>
        <ValueRow label={t('moderation.listing.bookings')} value={String(upcomingBookingCount)} />
        <ValueRow label={t('moderation.listing.orders')} value={String(upcomingOrderCount)} />
      </CasePanel>
      {listing.allowedActions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {listing.allowedActions.map((action) => (
            <Button
              key={action}
              size="small"
              className="min-w-[48%] grow"
              variant={isDestructive(action) ? 'danger' : 'primary'}
              label={t(`moderation.decisions.${action}.submit`)}
              onPress={() => openDecision({ action, id, values })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

function ListingStatePill({ provider }: { provider: ModeratedListing }) {
  if (provider.suspendedAt) return <Pill label={t('moderation.states.suspended')} tone="danger" />;
  return provider.isListed ? (
    <Pill label={t('moderation.states.listed')} tone="info" />
  ) : (
    <Pill label={t('moderation.states.unlisted')} tone="neutral" />
  );
}
