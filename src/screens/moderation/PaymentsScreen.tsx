import { useState } from 'react';

import { useQueueCounts } from '@/api/moderation';
import { Screen } from '@/components/Screen';
import { t } from '@/i18n';

import { DisputeQueue, RefundQueue, ReviewQueue, WithdrawalQueue } from './components/MoneyQueues';
import { QueueTabs } from './components/QueueTabs';
import { useDecisionSheet } from './useDecisionSheet';

const QUEUE_LISTS = {
  payments: ReviewQueue,
  withdrawals: WithdrawalQueue,
  refunds: RefundQueue,
  disputes: DisputeQueue,
};
type Queue = keyof typeof QUEUE_LISTS;
const QUEUES = Object.keys(QUEUE_LISTS) as Queue[];

export function PaymentsScreen() {
  const [queue, setQueue] = useState<Queue>('payments');
  const counts = useQueueCounts();
  const { openDecision, decisionSheet } = useDecisionSheet();
  const QueueList = QUEUE_LISTS[queue];
  return (
    <Screen
      title={t('common.tabs.Payments')}
      header={<QueueTabs queues={QUEUES} counts={counts} value={queue} onChange={setQueue} />}
      offlineMessage={t('moderation.offline')}
    >
      <QueueList openDecision={openDecision} />
      {decisionSheet}
    </Screen>
  );
}
