import { useNavigation } from '@react-navigation/native';

import type { RequestedWithdrawal } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatRelativeDateTime, formatTime } from '@/format/dates';
import { formatMoney } from '@/format/money';
import { getPersonName, joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { getAccountName } from '../labels';
import type { OpenDecision } from '../useDecisionSheet';
import { CASE_PICTURE_SIZE, CaseAlert, CaseButtons, CaseCard, CasePanel } from './CaseCard';

interface WithdrawalCardProps {
  withdrawal: RequestedWithdrawal;
  isClaiming: boolean;
  onClaim: () => void;
  openDecision: OpenDecision;
}

export function WithdrawalCard(props: WithdrawalCardProps) {
  const navigation = useNavigation();
  const { user, amountMinor, createdAt, holderName, ibanSuffix } = props.withdrawal;
  return (
    <CaseCard
      picture={<Avatar person={user} size={CASE_PICTURE_SIZE} />}
      title={getAccountName(user)}
      lines={[
        joinFacts([
          user.role && t(`moderation.roles.${user.role}`),
          formatRelativeDateTime(createdAt),
        ]),
      ]}
      amountMinor={amountMinor}
      onOpen={() => navigation.navigate('ModerationAccount', { id: user.id })}
    >
      <CasePanel>
        <Text isStrong>{joinFacts([holderName])}</Text>
        <Text variant="caption" color="secondaryText">
          {t('wallet.ibanEnding', { suffix: ibanSuffix })}
        </Text>
      </CasePanel>
      {user.suspendedAt && <CaseAlert message={t('moderation.withdrawal.suspendedAccount')} />}
      {user.isClosing && <CaseAlert message={t('moderation.withdrawal.closure')} />}
      {props.withdrawal.isAccountClosure && !user.isClosing && (
        <CaseAlert message={t('moderation.withdrawal.closureWithoutDeletion')} />
      )}
      <WithdrawalActions {...props} />
    </CaseCard>
  );
}

function WithdrawalActions({ withdrawal, isClaiming, onClaim, openDecision }: WithdrawalCardProps) {
  const { id, claimant, takeoverAt, allowedActions } = withdrawal;
  const amount = formatMoney(withdrawal.amountMinor);
  const isClaimant = allowedActions.includes('pay_withdrawal');

  if (claimant && takeoverAt && !isClaimant) {
    const name = getPersonName(claimant);
    return (
      <>
        <ClaimNotice message={t('moderation.withdrawal.claimedByColleague', { name })} />
        <Button
          size="small"
          variant="outline"
          label={t('moderation.buttons.takeOver')}
          disabledReason={
            !allowedActions.includes('take_over_withdrawal') &&
            t('moderation.withdrawal.takeoverTime', { time: formatTime(takeoverAt) })
          }
          onPress={() =>
            openDecision({ action: 'take_over_withdrawal', id, values: { name, amount } })
          }
        />
      </>
    );
  }

  const values = { name: getAccountName(withdrawal.user), amount };
  return (
    <>
      {isClaimant && <ClaimNotice message={t('moderation.withdrawal.claimedByUser')} />}
      <CaseButtons
        secondary={{
          label: t('moderation.buttons.reject'),
          onPress: () => openDecision({ action: 'reject_withdrawal', id, values }),
        }}
        primary={{
          label: t(`moderation.buttons.${isClaimant ? 'continueTransfer' : 'startTransfer'}`),
          isLoading: isClaiming,
          onPress: onClaim,
        }}
      />
      {isClaimant && (
        <Button
          size="small"
          variant="text"
          label={t('moderation.buttons.release')}
          onPress={() => openDecision({ action: 'release_withdrawal', id, values })}
        />
      )}
    </>
  );
}

function ClaimNotice({ message }: { message: string }) {
  return <Notice tone="info" icon="lock-closed-outline" message={message} />;
}
