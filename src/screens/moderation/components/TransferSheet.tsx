import type { ClaimedWithdrawal } from '@/api/generated';
import { usePayWithdrawal } from '@/api/moderation';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet, useSheetDiscardGuard } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import { formatMoney } from '@/format/money';
import { convertToLatinDigits } from '@/format/numbers';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';
import { formatIban } from '@/screens/wallet/iban';

import { CasePanel } from './CaseCard';

interface TransferSheetProps {
  withdrawal: ClaimedWithdrawal;
  /** True once another moderator has taken the withdrawal over. */
  isClaimLost: boolean;
  onClose: () => void;
}

export function TransferSheet(props: TransferSheetProps) {
  const amount = formatMoney(props.withdrawal.amountMinor);
  return (
    <Sheet title={t('moderation.withdrawal.title', { amount })} onClose={props.onClose}>
      {props.isClaimLost ? (
        <Notice tone="danger" message={t('moderation.errors.withdrawal_claimed')} />
      ) : (
        <>
          <Text color="secondaryText">{t('moderation.withdrawal.message')}</Text>
          <BankDetails withdrawal={props.withdrawal} />
          <BankReferenceForm {...props} />
        </>
      )}
    </Sheet>
  );
}

/** The values are selectable and hold no direction marks, so that they paste into a bank's form. */
function BankDetails({ withdrawal }: { withdrawal: ClaimedWithdrawal }) {
  return (
    <CasePanel>
      <Text variant="caption" color="secondaryText">
        {t('wallet.holderName')}
      </Text>
      <Text selectable isStrong>
        {withdrawal.holderName}
      </Text>
      <Text variant="caption" color="secondaryText" className="mt-1">
        {t('wallet.iban')}
      </Text>
      <Text selectable isStrong>
        {formatIban(withdrawal.iban)}
      </Text>
    </CasePanel>
  );
}

function BankReferenceForm({ withdrawal, onClose }: TransferSheetProps) {
  const { mutateAsync } = usePayWithdrawal();
  const { form, bindField, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    defaultValues: { bankReference: '' },
    onSubmit: async (values) => {
      const bankReference = convertToLatinDigits(values.bankReference);
      await mutateAsync({ path: { id: withdrawal.id }, body: { bankReference } });
      showToast(t('moderation.actions.pay_withdrawal'));
      onClose();
    },
  });
  useSheetDiscardGuard(hasUnsavedChanges);
  return (
    <>
      <form.Field name="bankReference">
        {(field) => (
          <TextField
            label={t('moderation.withdrawal.bankReference')}
            autoCapitalize="characters"
            autoCorrect={false}
            isLeftToRight
            {...bindField(field)}
          />
        )}
      </form.Field>
      <Button label={t('moderation.withdrawal.submit')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
