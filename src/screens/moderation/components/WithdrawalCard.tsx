import { useNavigation } from '@react-navigation/native';

import type { RequestedWithdrawal } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { formatRelativeDateTime } from '@/format/dates';
import { formatMoney } from '@/format/money';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { getAccountName } from '../labels';
import type { OpenDecision } from '../useDecisionSheet';
import { CASE_PICTURE_SIZE, CaseAlert, CaseButtons, CaseCard, CasePanel } from './CaseCard';

interface WithdrawalCardProps {
  withdrawal: RequestedWithdrawal;
  openDecision: OpenDecision;
  onPay: () => void;
}

export function WithdrawalCard({ withdrawal, openDecision, onPay }: WithdrawalCardProps) {
  const navigation = useNavigation();
  const { id, user, amountMinor } = withdrawal;
  const values = { name: getAccountName(user), amount: formatMoney(amountMinor) };
  return (
    <CaseCard
      picture={<Avatar person={user} size={CASE_PICTURE_SIZE} />}
      title={values.name}
      lines={[
        joinFacts([
          user.role && t(`moderation.roles.${user.role}`),
          formatRelativeDateTime(withdrawal.createdAt),
        ]),
      ]}
      amountMinor={amountMinor}
      onOpen={() => navigation.navigate('ModerationAccount', { id: user.id })}
    >
      <BankDetails withdrawal={withdrawal} />
      {user.suspendedAt && <CaseAlert message={t('moderation.withdrawal.suspendedAccount')} />}
      {withdrawal.isAccountClosure && <CaseAlert message={t('moderation.withdrawal.closure')} />}
      <CaseButtons
        secondary={{
          label: t('moderation.buttons.reject'),
          onPress: () => openDecision({ action: 'reject_withdrawal', id, values }),
        }}
        primary={{ label: t('moderation.buttons.markPaid'), onPress: onPay }}
      />
    </CaseCard>
  );
}

/** The texts are selectable and hold no direction marks, so that they paste into a bank's form. */
export function BankDetails({ withdrawal }: { withdrawal: RequestedWithdrawal }) {
  return (
    <CasePanel>
      <Text selectable variant="caption" color="secondaryText">
        {withdrawal.holderName}
      </Text>
      <Text selectable isStrong>
        {withdrawal.iban?.replace(/.{4}(?=.)/g, '$& ')}
      </Text>
    </CasePanel>
  );
}
