// What a moderator can do about a purchase. A queue and the purchase's page show the same parts.
import type { ModeratedDispute, Purchase } from '@/api/generated';
import { Text } from '@/components/Text';
import { formatRelativeDateTime, formatTime } from '@/format/dates';
import { formatMoney } from '@/format/money';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { getAccountName } from '../labels';
import type { OpenDecision } from '../useDecisionSheet';
import { CaseAlert, CaseButtons, CasePanel } from './CaseCard';

interface ActionsProps {
  purchase: Purchase;
  openDecision: OpenDecision;
}

function getValues({ payer, payment }: Purchase) {
  return { name: getAccountName(payer), amount: formatMoney(payment.amountMinor) };
}

export function ReviewActions({ purchase, openDecision }: ActionsProps) {
  const subject = { id: purchase.id, values: getValues(purchase) };
  const { expiresAt } = purchase.payment;
  return (
    <>
      {expiresAt && (
        <CaseAlert message={t('moderation.failsAt', { time: formatTime(expiresAt) })} />
      )}
      <CaseButtons
        secondary={{
          label: t('moderation.buttons.fail'),
          onPress: () => openDecision({ action: 'fail_payment', ...subject }),
        }}
        primary={{
          label: t('moderation.buttons.confirm'),
          onPress: () => openDecision({ action: 'confirm_payment', ...subject }),
        }}
      />
    </>
  );
}

export function RefundActions({ purchase, openDecision }: ActionsProps) {
  const subject = { id: purchase.id, values: getValues(purchase) };
  return (
    <>
      <CaseAlert message={t('moderation.refundFailed', { count: purchase.refundAttemptCount })} />
      <CaseButtons
        secondary={{
          label: t('moderation.buttons.toWallet'),
          onPress: () => openDecision({ action: 'refund_to_wallet', ...subject }),
        }}
        primary={{
          label: t('moderation.buttons.retryCard'),
          onPress: () => openDecision({ action: 'retry_refund', ...subject }),
        }}
      />
    </>
  );
}

export function DisputeActions({
  purchase,
  dispute,
  openDecision,
}: ActionsProps & { dispute: ModeratedDispute }) {
  const subject = { id: dispute.id, values: getValues(purchase) };
  return (
    <>
      <CasePanel>
        <Text variant="caption" isStrong>
          {joinFacts([
            t(`disputes.categories.${dispute.category}`),
            formatRelativeDateTime(dispute.createdAt),
          ])}
        </Text>
        {dispute.text ? <Text color="secondaryText">{dispute.text}</Text> : null}
      </CasePanel>
      {dispute.status === 'open' ? (
        <CaseButtons
          secondary={{
            label: t('moderation.buttons.reject'),
            onPress: () => openDecision({ action: 'reject_dispute', ...subject }),
          }}
          primary={{
            label: t('moderation.buttons.refund'),
            onPress: () => openDecision({ action: 'refund_dispute', ...subject }),
          }}
        />
      ) : (
        <Text isStrong>
          {joinFacts([t(`disputes.statuses.${dispute.status}`), dispute.decisionReason])}
        </Text>
      )}
    </>
  );
}
