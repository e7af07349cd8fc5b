import type { RequestedWithdrawal } from '@/api/generated';
import { usePayWithdrawal } from '@/api/moderation';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import { formatMoney } from '@/format/money';
import { convertToLatinDigits } from '@/format/numbers';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';

import { BankDetails } from './WithdrawalCard';

interface PayWithdrawalSheetProps {
  withdrawal: RequestedWithdrawal;
  onClose: () => void;
}

export function PayWithdrawalSheet(props: PayWithdrawalSheetProps) {
  const amount = formatMoney(props.withdrawal.amountMinor);
  return (
    <Sheet title={t('moderation.withdrawal.title', { amount })} onClose={props.onClose}>
      <Text color="secondaryText">{t('moderation.withdrawal.message')}</Text>
      <BankDetails withdrawal={props.withdrawal} />
      <BankReferenceForm {...props} />
    </Sheet>
  );
}

function BankReferenceForm({ withdrawal, onClose }: PayWithdrawalSheetProps) {
  const { mutateAsync } = usePayWithdrawal();
  const { form, bindField, submit, isSubmitting } = useApiForm({
    defaultValues: { bankReference: '' },
    onSubmit: async (values) => {
      const bankReference = convertToLatinDigits(values.bankReference);
      await mutateAsync({ path: { id: withdrawal.id }, body: { bankReference } });
      showToast(t('moderation.actions.pay_withdrawal'));
      onClose();
    },
  });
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
