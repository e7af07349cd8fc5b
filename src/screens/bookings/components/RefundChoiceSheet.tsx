import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ChoiceCard } from '@/components/ChoiceCard';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatMoney } from '@/format/money';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';

interface RefundChoiceSheetProps {
  title: string;
  confirmLabel: string;
  amountMinor: number;
  onSubmit: (refundToWallet: boolean) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms the cancellation of a card-paid purchase, with a choice of where the refund goes. */
export function RefundChoiceSheet({
  title,
  confirmLabel,
  amountMinor,
  onSubmit,
  onClose,
}: RefundChoiceSheetProps) {
  const { form, submit, isSubmitting } = useApiForm({
    defaultValues: { refundToWallet: false },
    onSubmit: ({ refundToWallet }) => onSubmit(refundToWallet).then(onClose),
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="secondaryText">
        {t('bookings.confirm.chooseRefund', { amount: formatMoney(amountMinor) })}
      </Text>
      <form.Field name="refundToWallet">
        {(field) => (
          <View role="radiogroup" className="gap-2">
            <ChoiceCard
              illustration="card"
              title={t('bookings.confirm.toCard')}
              description={t('bookings.confirm.toCardDetail')}
              isSelected={!field.state.value}
              onPress={() => field.handleChange(false)}
            />
            <ChoiceCard
              illustration="purse"
              title={t('bookings.confirm.toWallet')}
              description={t('bookings.confirm.toWalletDetail')}
              isSelected={field.state.value}
              onPress={() => field.handleChange(true)}
            />
          </View>
        )}
      </form.Field>
      <Button label={confirmLabel} variant="danger" isLoading={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
