import { useFailedRefunds, useOpenDisputes, usePaymentsInReview } from '@/api/moderation';

import type { QueueProps } from '../useDecisionSheet';
import { QueueList } from './QueueList';
import { DisputeActions, RefundActions, ReviewActions } from './PurchaseActions';
import { PurchaseCard } from './PurchaseCard';

export function ReviewQueue({ openDecision }: QueueProps) {
  return (
    <QueueList
      queue="payments"
      query={usePaymentsInReview()}
      renderItem={(purchase) => (
        <PurchaseCard purchase={purchase}>
          <ReviewActions purchase={purchase} openDecision={openDecision} />
        </PurchaseCard>
      )}
    />
  );
}

export function RefundQueue({ openDecision }: QueueProps) {
  return (
    <QueueList
      queue="refunds"
      query={useFailedRefunds()}
      renderItem={(purchase) => (
        <PurchaseCard purchase={purchase}>
          <RefundActions purchase={purchase} openDecision={openDecision} />
        </PurchaseCard>
      )}
    />
  );
}

export function DisputeQueue({ openDecision }: QueueProps) {
  return (
    <QueueList
      queue="disputes"
      query={useOpenDisputes()}
      renderItem={({ purchase, dispute }) => (
        <PurchaseCard purchase={purchase}>
          <DisputeActions purchase={purchase} dispute={dispute} openDecision={openDecision} />
        </PurchaseCard>
      )}
    />
  );
}
