import { useClaimWithdrawal, useRequestedWithdrawals } from '@/api/moderation';
import { usePagedItems } from '@/components/PagedList';

import type { QueueProps } from '../useDecisionSheet';
import { QueueList } from './QueueList';
import { TransferSheet } from './TransferSheet';
import { WithdrawalCard } from './WithdrawalCard';

export function WithdrawalQueue({ openDecision }: QueueProps) {
  const withdrawalsQuery = useRequestedWithdrawals();
  const withdrawals = usePagedItems(withdrawalsQuery.data);
  const claim = useClaimWithdrawal();
  const isClaimLost = !withdrawals.some(
    ({ id, allowedActions }) =>
      id === claim.data?.id && allowedActions.includes('claim_withdrawal'),
  );
  return (
    <>
      <QueueList
        queue="withdrawals"
        query={withdrawalsQuery}
        renderItem={(withdrawal) => (
          <WithdrawalCard
            withdrawal={withdrawal}
            isClaiming={claim.isPending && claim.variables.path.id === withdrawal.id}
            onClaim={() => claim.mutate({ path: { id: withdrawal.id } })}
            openDecision={openDecision}
          />
        )}
      />
      {claim.data && (
        <TransferSheet withdrawal={claim.data} isClaimLost={isClaimLost} onClose={claim.reset} />
      )}
    </>
  );
}
