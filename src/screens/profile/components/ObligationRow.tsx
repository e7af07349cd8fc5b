import type { Obligation } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { formatMoney } from '@/format/money';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

const ICONS: Record<Obligation['kind'], IconName> = {
  booking: 'calendar-outline',
  order: 'bag-handle-outline',
  trip: 'car-outline',
  dispute: 'alert-circle-outline',
  payment: 'card-outline',
  refund: 'arrow-undo-outline',
  withdrawal: 'business-outline',
  pending_earnings: 'time-outline',
  balance: 'wallet-outline',
};

interface ObligationRowProps {
  obligation: Obligation;
  onPress?: () => void;
}

export function ObligationRow({ obligation, onPress }: ObligationRowProps) {
  const { kind, title, amountMinor } = obligation;
  return (
    <Row
      icon={ICONS[kind]}
      tone="warning"
      title={t(`profile.deletion.obligations.${kind}`)}
      subtitle={joinFacts([title, formatMoney(amountMinor)])}
      onPress={onPress}
    />
  );
}
