import { useState } from 'react';
import { View } from 'react-native';

import { useDisputeState } from '@/api/disputes';
import type { Dispute } from '@/api/generated';
import { useProfile } from '@/api/profile';
import { Card, RowCard } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { RetryNotice } from '@/components/RetryNotice';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tones';
import { formatDateTime, formatRelativeDateTime } from '@/format/dates';
import { joinFacts } from '@/format/text';
import { useDiscardGuard } from '@/forms/useDiscardGuard';
import { t } from '@/i18n';

import { type ProblemDraft, ProblemReportSheet } from './ProblemReportSheet';

const STATUS_TONES: Record<Dispute['status'], Tone> = {
  open: 'warning',
  refunded: 'success',
  rejected: 'neutral',
};

/** The dispute about a payment, or the way to open one. Renders nothing when there is neither. */
export function ProblemReportCard({ paymentId }: { paymentId: string }) {
  const query = useDisputeState(paymentId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draft, setDraft] = useState<ProblemDraft>({ category: null, text: '' });
  const { data } = query;
  useDiscardGuard(draft.text !== '' && Boolean(data?.canOpen));
  if (!data) return <RetryNotice query={query} message={t('disputes.loadFailed')} />;
  if (data.dispute) return <DisputeCard dispute={data.dispute} />;
  if (!data.canOpen) return null;
  return (
    <>
      <RowCard>
        <Row
          icon="alert-circle-outline"
          tone="warning"
          title={t('disputes.report')}
          subtitle={
            data.deadline && t('disputes.deadline', { time: formatDateTime(data.deadline) })
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </RowCard>
      {isSheetOpen && (
        <ProblemReportSheet
          paymentId={paymentId}
          draft={draft}
          onSaveDraft={setDraft}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function DisputeCard({ dispute }: { dispute: Dispute }) {
  const { status, category, createdAt, text, decisionReason } = dispute;
  const side = useProfile().role === 'owner' ? 'owner' : 'provider';
  return (
    <Card>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text role="heading" variant="cardTitle" className="shrink">
            {t('disputes.reported')}
          </Text>
          <Pill tone={STATUS_TONES[status]} label={t(`disputes.statuses.${status}`)} />
        </View>
        <Text variant="caption" color="secondaryText">
          {joinFacts([t(`disputes.categories.${category}`), formatRelativeDateTime(createdAt)])}
        </Text>
      </View>
      {text ? (
        <View className="rounded-xl bg-screen p-3">
          <Text color="secondaryText">{text}</Text>
        </View>
      ) : null}
      <Text>{t(`disputes.outcomes.${side}.${status}`)}</Text>
      {decisionReason ? (
        <Text color="secondaryText">{t('disputes.decision', { reason: decisionReason })}</Text>
      ) : null}
    </Card>
  );
}
