import { View } from 'react-native';

import type { WalletTransaction } from '@/api/generated';
import { Divider } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile, Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tones';
import { formatDate, formatRelativeDate } from '@/format/dates';
import { formatSignedMoney } from '@/format/money';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

interface TransactionRowProps {
  transaction: WalletTransaction;
  earningIcon: IconName;
  isFirst: boolean;
  isLast: boolean;
}

const KIND_TILES = {
  reversal: { icon: 'arrow-undo', tone: 'danger' },
  refund: { icon: 'arrow-undo', tone: 'success' },
  payment: { icon: 'receipt', tone: 'neutral' },
  withdrawal: { icon: 'business', tone: 'success' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

/** A row of the activity list. Consecutive rows join into one card. */
export function TransactionRow({ transaction, earningIcon, isFirst, isLast }: TransactionRowProps) {
  const { kind, amountMinor, description, isHeld } = transaction;
  const earningTile = { icon: earningIcon, tone: isHeld ? 'warning' : 'success' } as const;
  const edgeClasses = `${isFirst ? 'rounded-t-2xl border-t' : ''} ${isLast ? 'rounded-b-2xl border-b' : ''}`;
  return (
    <View accessible className={`border-x border-border bg-surface px-3 ${edgeClasses}`}>
      <Row
        leading={<IconTile {...(kind === 'earning' ? earningTile : KIND_TILES[kind])} />}
        title={kind === 'withdrawal' ? t('wallet.kinds.withdrawal') : description}
        subtitle={describeTransaction(transaction)}
        trailing={
          <Text isStrong color={amountMinor > 0 ? 'link' : 'primaryText'}>
            {formatSignedMoney(amountMinor)}
          </Text>
        }
      />
      {!isLast && <Divider />}
    </View>
  );
}

function describeTransaction(transaction: WalletTransaction): string {
  const { kind, description, isHeld, pendingUntil } = transaction;
  const date = formatRelativeDate(transaction.createdAt);
  if (kind === 'withdrawal') return joinFacts([date, description]);
  if (kind !== 'earning') return joinFacts([t(`wallet.kinds.${kind}`), date]);
  if (isHeld) return t('wallet.held');
  return pendingUntil ? t('wallet.availableOn', { date: formatDate(pendingUntil) }) : date;
}
