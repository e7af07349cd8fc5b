import { View } from 'react-native';

import type { Purchase, PurchaseEvent } from '@/api/generated';
import { usePurchase } from '@/api/moderation';
import { Card, Divider, RowCard } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Timeline, type TimelineStep } from '@/components/Timeline';
import type { Tone } from '@/components/tones';
import { ValueRow } from '@/components/ValueRow';
import { formatDateTime, formatRelativeDateTime } from '@/format/dates';
import { formatMoney } from '@/format/money';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { CasePanel } from './components/CaseCard';
import { DisputeActions, RefundActions, ReviewActions } from './components/PurchaseActions';
import { AccountRow, ListingRow } from './components/RecordRows';
import { formatPurchaseNumber } from './labels';
import { useDecisionSheet } from './useDecisionSheet';

const STATUS_TONES: Record<PurchaseEvent['status'], Tone> = {
  awaiting_payment: 'warning',
  pending: 'info',
  placed: 'info',
  confirmed: 'success',
  preparing: 'success',
  out_for_delivery: 'success',
  completed: 'neutral',
  delivered: 'neutral',
  no_show: 'neutral',
  declined: 'danger',
  cancelled: 'danger',
};

export function PurchaseScreen({ route }: ScreenProps<'ModerationPurchase'>) {
  const purchaseQuery = usePurchase(route.params.id);
  const { openDecision, decisionSheet } = useDecisionSheet();
  return (
    <Screen title={t('moderation.purchase.title')} offlineMessage={t('moderation.offline')}>
      <QueryView query={purchaseQuery}>
        {({ purchase, timeline, dispute }) => (
          <ScreenScroll onRefresh={purchaseQuery.refetch}>
            <Card>
              <PurchaseSummary purchase={purchase} />
              {purchase.payment.status === 'under_review' && (
                <ReviewActions purchase={purchase} openDecision={openDecision} />
              )}
              {purchase.isRefundStalled && (
                <RefundActions purchase={purchase} openDecision={openDecision} />
              )}
            </Card>
            {dispute && (
              <Section title={t('moderation.purchase.dispute')}>
                <Card>
                  <DisputeActions
                    purchase={purchase}
                    dispute={dispute}
                    openDecision={openDecision}
                  />
                </Card>
              </Section>
            )}
            <RowCard>
              <AccountRow account={purchase.payer} />
              {purchase.provider && <ListingRow listing={purchase.provider} />}
            </RowCard>
            {timeline.length > 0 && (
              <Section title={t('moderation.purchase.history')}>
                <Timeline steps={timeline.map(buildStep)} />
              </Section>
            )}
          </ScreenScroll>
        )}
      </QueryView>
      {decisionSheet}
    </Screen>
  );
}

function PurchaseSummary({ purchase }: { purchase: Purchase }) {
  const { booking, payment, processorReference } = purchase;
  const status = (booking ?? purchase.order)?.status;
  return (
    <>
      {status && (
        <View className="flex-row items-center justify-between gap-2">
          <Pill label={t(`moderation.statuses.${status}`)} tone={STATUS_TONES[status]} />
          <Text variant="caption" color="secondaryText">
            {formatPurchaseNumber(purchase)}
          </Text>
        </View>
      )}
      <View>
        <Text role="heading" variant="title">
          {formatMoney(payment.amountMinor)}
        </Text>
        <Text color="secondaryText">
          {joinFacts([purchase.title, booking && formatDateTime(booking.startAt)])}
        </Text>
      </View>
      <Divider />
      <View className="gap-2">
        <ValueRow
          label={t('moderation.purchase.payment')}
          value={joinFacts([
            t(`payments.statuses.${payment.status}`),
            t(`payments.methods.${payment.method}`),
          ])}
        />
        <ValueRow
          label={t('moderation.purchase.started')}
          value={formatRelativeDateTime(purchase.createdAt)}
        />
        {payment.refundStatus !== 'none' && (
          <ValueRow
            label={t('moderation.purchase.refund')}
            value={joinFacts([
              t(`payments.refundStatuses.${payment.refundStatus}`),
              payment.refundDestination && t(`payments.methods.${payment.refundDestination}`),
            ])}
          />
        )}
      </View>
      {processorReference && (
        <CasePanel>
          <Text variant="caption" color="secondaryText">
            {t('moderation.purchase.processorReference')}
          </Text>
          <Text selectable variant="caption">
            {processorReference}
          </Text>
        </CasePanel>
      )}
    </>
  );
}

function buildStep({ status, actor, reason, createdAt }: PurchaseEvent): TimelineStep {
  // A system's reason is a code, which the payment's status already conveys.
  const typedReason = actor !== 'system' && reason;
  return {
    title: t(`moderation.statuses.${status}`),
    detail: joinFacts([
      formatRelativeDateTime(createdAt),
      t(`moderation.roles.${actor}`),
      typedReason,
    ]),
    state: STATUS_TONES[status] === 'danger' ? 'failed' : 'done',
  };
}
