import type { Profile } from '@/api/generated';
import { Row } from '@/components/Row';
import { formatFullDate } from '@/format/dates';
import { isolateLeftToRight } from '@/format/text';
import { t } from '@/i18n';

export function PremiumRow({ profile, onPress }: { profile: Profile; onPress: () => void }) {
  const { isPremium, premiumUntil, premiumDiscountPercent } = profile;
  const percent = isolateLeftToRight(`${premiumDiscountPercent}%`);
  return (
    <Row
      icon={isPremium ? 'ribbon' : 'ribbon-outline'}
      tone="warning"
      title={t('profile.premium')}
      subtitle={
        isPremium && premiumUntil
          ? t('profile.premiumActive', { percent, date: formatFullDate(premiumUntil) })
          : t('profile.premiumInactive')
      }
      onPress={onPress}
    />
  );
}
