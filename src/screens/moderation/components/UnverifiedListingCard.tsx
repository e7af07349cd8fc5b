import { useNavigation } from '@react-navigation/native';

import type { ModeratedListing } from '@/api/generated';
import { ProviderCover } from '@/components/ProviderCover';
import { formatFullDate } from '@/format/dates';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import type { OpenDecision } from '../useDecisionSheet';
import { CASE_PICTURE_SIZE, CaseButtons, CaseCard } from './CaseCard';

interface UnverifiedListingCardProps {
  listing: ModeratedListing;
  openDecision: OpenDecision;
}

export function UnverifiedListingCard({ listing, openDecision }: UnverifiedListingCardProps) {
  const navigation = useNavigation();
  const { id, name } = listing;
  return (
    <CaseCard
      picture={<ProviderCover provider={listing} size={CASE_PICTURE_SIZE} />}
      title={name}
      lines={[
        joinFacts([t(`common.categories.${listing.category}`), listing.address]),
        t('moderation.account.joined', { date: formatFullDate(listing.createdAt) }),
      ]}
      onOpen={() => navigation.navigate('ModerationAccount', { id: listing.userId })}
    >
      <CaseButtons
        secondary={{
          label: t('moderation.buttons.viewListing'),
          onPress: () => navigation.navigate('Provider', { id }),
        }}
        primary={{
          label: t('moderation.buttons.verify'),
          onPress: () => openDecision({ action: 'verify_listing', id, values: { name } }),
        }}
      />
    </CaseCard>
  );
}
