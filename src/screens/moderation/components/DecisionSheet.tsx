import { getErrorBody } from '@/api/errors';
import { type Decision, useSendDecision } from '@/api/moderation';
import { ReasonSheet } from '@/components/ReasonSheet';
import { showToast } from '@/components/Toast';
import { t } from '@/i18n';

/** A decision, and the values that its title and message name. */
export type DecisionRequest = Decision & { values: Record<string, string | number> };

type UncapturedStatus = 'initiated' | 'pending' | 'declined' | 'refunded';

const DESTRUCTIVE_ACTIONS: Decision['action'][] = [
  'fail_payment',
  'reject_withdrawal',
  'take_over_withdrawal',
  'reject_dispute',
  'cancel_trip',
  'unverify_listing',
  'suspend_listing',
  'suspend_account',
];

export function isDestructive(action: Decision['action']): boolean {
  return DESTRUCTIVE_ACTIONS.includes(action);
}

interface DecisionSheetProps {
  request: DecisionRequest;
  onDecided?: () => void;
  onClose: () => void;
}

/** Names the consequence of a decision, and asks for the reason that the audit log keeps. */
export function DecisionSheet({ request, onDecided, onClose }: DecisionSheetProps) {
  const { mutateAsync } = useSendDecision(request);
  const key = `moderation.decisions.${request.action}` as const;

  async function submitDecision(reason: string) {
    try {
      await mutateAsync(reason);
      showToast(t(`moderation.actions.${request.action}`));
      onDecided?.();
    } catch (error) {
      const { code, details } = getErrorBody(error);
      if (code !== 'charge_not_captured') throw error;
      showToast(
        t(`moderation.chargeStatuses.${details?.chargeStatus as UncapturedStatus}`),
        'error',
      );
    }
  }

  return (
    <ReasonSheet
      title={t(`${key}.title`, request.values)}
      message={t(`${key}.message`, request.values)}
      label={t('moderation.reason')}
      suggestions={[t(`${key}.firstReason`), t(`${key}.secondReason`)]}
      confirmLabel={t(`${key}.submit`)}
      isDestructive={isDestructive(request.action)}
      onSubmit={submitDecision}
      onClose={onClose}
    />
  );
}
