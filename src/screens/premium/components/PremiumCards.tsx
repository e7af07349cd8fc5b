import { View } from 'react-native';

import type { Membership, PremiumOffer } from '@/api/generated';
import { Card, RowCard } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatFullDate } from '@/format/dates';
import { formatPrice } from '@/format/money';
import { isolateLeftToRight } from '@/format/text';
import { t } from '@/i18n';
import { SuccessMark } from '@/screens/payments/SuccessMark';
import { useIsNarrow } from '@/theme/useIsNarrow';

const BENEFIT_ICONS = {
  discount: 'pricetag',
  kept: 'shield-checkmark',
  noRenewal: 'calendar',
} as const;
const BENEFITS = ['discount', 'kept', 'noRenewal'] as const;

export function PremiumHero({ membership }: { membership: Membership }) {
  const isNarrow = useIsNarrow();
  const { isActive, discountPercent, offer } = membership;
  const percent = isolateLeftToRight(`${isActive ? discountPercent : offer?.discountPercent}%`);
  const pictureSize = isNarrow ? 64 : 96;
  return (
    <View className="flex-row items-center gap-4 pb-2">
      <View accessible className="flex-1 gap-1">
        <Text variant={isNarrow ? 'header' : 'title'} color="onHeader">
          {t(isActive ? 'premium.activeHeadline' : 'premium.headline', { percent })}
        </Text>
        <Text color="onHeader">{describeMembership(membership)}</Text>
      </View>
      <View
        className="items-center justify-center rounded-full bg-header-control"
        style={{ width: pictureSize, height: pictureSize }}
      >
        <Illustration name="crown" size={(pictureSize * 2) / 3} />
        <View className="absolute -end-1 -top-1">
          <Illustration name="sparkles" size={pictureSize / 3} />
        </View>
      </View>
    </View>
  );
}

function describeMembership({ isActive, endsAt }: Membership): string {
  if (!endsAt) return t('premium.tagline');
  return t(isActive ? 'premium.activeUntil' : 'premium.endedOn', { date: formatFullDate(endsAt) });
}

export function OfferCard({ offer, isExtension }: { offer: PremiumOffer; isExtension: boolean }) {
  const duration = t('common.days', { count: offer.dayCount });
  return (
    <Card className="p-4">
      <View accessible className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="cardTitle">
            {t(isExtension ? 'premium.extension' : 'premium.period', { duration })}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('premium.periodEnd', { date: formatFullDate(offer.endsAt) })}
          </Text>
        </View>
        <Text variant="title" color="link">
          {formatPrice(offer.priceMinor)}
        </Text>
      </View>
    </Card>
  );
}

export function BenefitList() {
  return (
    <Section title={t('premium.howItWorks')}>
      <RowCard>
        {BENEFITS.map((benefit) => (
          <Row
            key={benefit}
            icon={BENEFIT_ICONS[benefit]}
            title={t(`premium.benefits.${benefit}.title`)}
            subtitle={t(`premium.benefits.${benefit}.detail`)}
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function ThankYouCard() {
  return (
    <Card className="gap-1 p-6">
      <SuccessMark />
      <Text role="heading" variant="header" align="center" className="mt-2">
        {t('premium.paidTitle')}
      </Text>
      <Text color="secondaryText" align="center">
        {t('premium.paidMessage')}
      </Text>
    </Card>
  );
}
