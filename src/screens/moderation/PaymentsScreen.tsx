import { useState } from 'react';

import { useQueueCounts } from '@/api/moderation';
import { Screen } from '@/components/Screen';
import { t } from '@/i18n';

import { DisputeQueue, RefundQueue, ReviewQueue } from './components/PurchaseQueues';
import { WithdrawalQueue } from './components/WithdrawalQueue';
import { QueueTabs } from './components/QueueTabs';
import { useDecisionSheet } from './useDecisionSheet';

const QUEUE_COMPONENTS = {
  payments: ReviewQueue,
  withdrawals: WithdrawalQueue,
  refunds: RefundQueue,
  disputes: DisputeQueue,
};
type Queue = keyof typeof QUEUE_COMPONENTS;
const QUEUES = Object.keys(QUEUE_COMPONENTS) as Queue[];

export function PaymentsScreen() {
  const [queue, setQueue] = useState<Queue>('payments');
  const counts = useQueueCounts();
  const { openDecision, decisionSheet } = useDecisionSheet();
  const SelectedQueue = QUEUE_COMPONENTS[queue];
  return (
    <Screen
      title={t('common.tabs.Payments')}
      header={<QueueTabs queues={QUEUES} counts={counts} value={queue} onChange={setQueue} />}
      offlineMessage={t('moderation.offline')}
    >
      <SelectedQueue openDecision={openDecision} />
      {decisionSheet}
    </Screen>
  );
}
