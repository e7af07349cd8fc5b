import { useState } from 'react';

import type { RequestedWithdrawal } from '@/api/generated';
import {
  useFailedRefunds,
  useOpenDisputes,
  usePaymentsInReview,
  useRequestedWithdrawals,
} from '@/api/moderation';
import { PagedList } from '@/components/PagedList';

import type { OpenDecision } from '../useDecisionSheet';
import { EmptyQueue } from './EmptyQueue';
import { PayWithdrawalSheet } from './PayWithdrawalSheet';
import { DisputeActions, RefundActions, ReviewActions } from './PurchaseActions';
import { PurchaseCard } from './PurchaseCard';
import { WithdrawalCard } from './WithdrawalCard';

interface QueueProps {
  openDecision: OpenDecision;
}

export function ReviewQueue({ openDecision }: QueueProps) {
  return (
    <PagedList
      query={usePaymentsInReview()}
      empty={<EmptyQueue queue="payments" />}
      renderItem={(purchase) => (
        <PurchaseCard purchase={purchase}>
          <ReviewActions purchase={purchase} openDecision={openDecision} />
        </PurchaseCard>
      )}
    />
  );
}

export function WithdrawalQueue({ openDecision }: QueueProps) {
  const [withdrawalToPay, setWithdrawalToPay] = useState<RequestedWithdrawal | null>(null);
  return (
    <>
      <PagedList
        query={useRequestedWithdrawals()}
        empty={<EmptyQueue queue="withdrawals" />}
        renderItem={(withdrawal) => (
          <WithdrawalCard
            withdrawal={withdrawal}
            openDecision={openDecision}
            onPay={() => setWithdrawalToPay(withdrawal)}
          />
        )}
      />
      {withdrawalToPay && (
        <PayWithdrawalSheet withdrawal={withdrawalToPay} onClose={() => setWithdrawalToPay(null)} />
      )}
    </>
  );
}

export function RefundQueue({ openDecision }: QueueProps) {
  return (
    <PagedList
      query={useFailedRefunds()}
      empty={<EmptyQueue queue="refunds" />}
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
    <PagedList
      query={useOpenDisputes()}
      empty={<EmptyQueue queue="disputes" />}
      renderItem={({ purchase, dispute }) => (
        <PurchaseCard purchase={purchase}>
          <DisputeActions purchase={purchase} dispute={dispute} openDecision={openDecision} />
        </PurchaseCard>
      )}
    />
  );
}
