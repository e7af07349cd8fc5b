import type { Payout, WalletOverview } from '@/api/generated';
import { useIsOnline } from '@/api/useIsOnline';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { TextField } from '@/components/TextField';
import { formatAmountInput, formatMoney, getCurrencyLabel, parseAmount } from '@/format/money';
import { useApiForm } from '@/forms/useApiForm';
import { useDiscardGuard } from '@/forms/useDiscardGuard';
import { t } from '@/i18n';

import { BalanceCard, getBankAccountDefaults, HolderNameField, IbanField } from './PayoutFields';

interface WithdrawFormProps {
  overview: WalletOverview;
  onSubmit: (payout: Payout) => Promise<unknown>;
}

export function WithdrawForm({ overview, onSubmit }: WithdrawFormProps) {
  const { withdrawableMinor } = overview.balance;
  const isOnline = useIsOnline();
  const { form, bindField, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    defaultValues: { amountMinor: '', ...getBankAccountDefaults(overview) },
    onSubmit: (values) =>
      onSubmit({ ...values, amountMinor: parseAmount(values.amountMinor, 'amountMinor') }),
  });
  useDiscardGuard(hasUnsavedChanges);

  const minimum = formatMoney(overview.minWithdrawalMinor);
  function getDisabledReason(): string | false {
    if (!isOnline) return t('common.offlineAction');
    return withdrawableMinor < overview.minWithdrawalMinor && t('wallet.belowMinimum', { minimum });
  }

  return (
    <Screen
      title={t('wallet.withdraw')}
      offlineMessage={t('common.offlineAction')}
      footer={
        <Button
          label={t('wallet.requestWithdrawal')}
          isLoading={isSubmitting}
          disabledReason={getDisabledReason()}
          onPress={submit}
        />
      }
    >
      <ScreenScroll>
        <form.Field name="amountMinor">
          {(field) => (
            <>
              <BalanceCard label={t('wallet.availableToWithdraw')} amountMinor={withdrawableMinor}>
                <Button
                  variant="outline"
                  size="small"
                  className="grow"
                  label={t('wallet.useAll')}
                  onPress={() => bindField(field).onChange(formatAmountInput(withdrawableMinor))}
                />
              </BalanceCard>
              <TextField
                label={t('wallet.amount')}
                hint={t('wallet.minimumHint', { minimum })}
                unit={getCurrencyLabel()}
                keyboardType="decimal-pad"
                {...bindField(field)}
              />
            </>
          )}
        </form.Field>
        <form.Field name="iban">{(field) => <IbanField {...bindField(field)} />}</form.Field>
        <form.Field name="holderName">
          {(field) => <HolderNameField {...bindField(field)} />}
        </form.Field>
      </ScreenScroll>
    </Screen>
  );
}
