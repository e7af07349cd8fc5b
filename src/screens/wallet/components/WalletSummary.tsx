import { View } from 'react-native';

import type { WalletOverview, Withdrawal } from '@/api/generated';
import { Card, RowCard } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { IconTile, Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { ListSkeleton, Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { formatRelativeDate } from '@/format/dates';
import { formatMoney } from '@/format/money';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { EarningsChart } from './EarningsChart';

/** Everything above the activity list. */
export function WalletSummary({ overview }: { overview: WalletOverview }) {
  const { balance, canWithdraw, dailyEarnings, withdrawals } = overview;
  return (
    <>
      {canWithdraw && (
        <View className="flex-row flex-wrap gap-2">
          <AmountTile label={t('wallet.pending')} amountMinor={balance.pendingMinor} />
          <AmountTile label={t('wallet.total')} amountMinor={balance.totalMinor} />
        </View>
      )}
      {dailyEarnings.some(({ amountMinor }) => amountMinor !== 0) && (
        <EarningsChart days={dailyEarnings} />
      )}
      {withdrawals.length > 0 && (
        <Section title={t('wallet.withdrawals')}>
          <RowCard>
            {withdrawals.map((withdrawal) => (
              <WithdrawalRow key={withdrawal.id} withdrawal={withdrawal} />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}

function AmountTile({ label, amountMinor }: { label: string; amountMinor: number }) {
  return (
    <Card className="min-w-[48%] grow p-3">
      <View accessible className="gap-0.5">
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        <Text variant="cardTitle">{formatMoney(amountMinor)}</Text>
      </View>
    </Card>
  );
}

function WithdrawalRow({ withdrawal }: { withdrawal: Withdrawal }) {
  const tone = withdrawal.status === 'rejected' ? 'danger' : 'info';
  const facts = joinFacts([
    formatRelativeDate(withdrawal.createdAt),
    t('wallet.ibanEnding', { suffix: withdrawal.ibanSuffix }),
  ]);
  return (
    <Row
      leading={<IconTile icon="business" tone={tone} />}
      title={formatMoney(withdrawal.amountMinor)}
      subtitle={withdrawal.rejectionReason ?? facts}
      trailing={<Pill tone={tone} label={t(`wallet.withdrawalStatuses.${withdrawal.status}`)} />}
    />
  );
}

export function WalletSkeleton() {
  return (
    <>
      <Skeleton>
        <View className="flex-row gap-2">
          <SkeletonBlock className="h-16 flex-1" />
          <SkeletonBlock className="h-16 flex-1" />
        </View>
        <SkeletonBlock className="h-36" />
      </Skeleton>
      <ListSkeleton pictureClassName="h-10 w-10" />
    </>
  );
}
