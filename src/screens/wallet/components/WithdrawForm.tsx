import { View } from 'react-native';

import type { WalletOverview, WithdrawalRequest } from '@/api/generated';
import { useIsOnline } from '@/api/useIsOnline';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { formatAmountInput, formatMoney, getCurrencyLabel, parseAmount } from '@/format/money';
import { useApiForm } from '@/forms/useApiForm';
import { useDiscardGuard } from '@/forms/useDiscardGuard';
import { t } from '@/i18n';

interface WithdrawFormProps {
  overview: WalletOverview;
  isAccountClosure: boolean;
  onSubmit: (request: Omit<WithdrawalRequest, 'idempotencyKey'>) => Promise<unknown>;
}

export function WithdrawForm({ overview, isAccountClosure, onSubmit }: WithdrawFormProps) {
  const { balance, lastBankAccount, minWithdrawalMinor } = overview;
  const isOnline = useIsOnline();
  const { form, bindField, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    defaultValues: {
      amountMinor: '',
      iban: groupIban(lastBankAccount?.iban ?? ''),
      holderName: lastBankAccount?.holderName ?? '',
    },
    onSubmit: (values) =>
      onSubmit({
        ...values,
        isAccountClosure,
        amountMinor: isAccountClosure
          ? balance.withdrawableMinor
          : parseAmount(values.amountMinor, 'amountMinor'),
      }),
  });
  useDiscardGuard(hasUnsavedChanges);

  const minimum = formatMoney(minWithdrawalMinor);
  function getDisabledReason(): string | false {
    if (!isOnline) return t('common.offlineAction');
    if (isAccountClosure) return balance.withdrawableMinor === 0 && t('wallet.nothingToWithdraw');
    return balance.withdrawableMinor < minWithdrawalMinor && t('wallet.belowMinimum', { minimum });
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
        <Card className="flex-row items-center gap-3 p-4">
          <Illustration name="coin" size={44} />
          <View accessible className="flex-1">
            <Text variant="caption" color="secondaryText">
              {t('wallet.availableToWithdraw')}
            </Text>
            <Text variant="header">{formatMoney(balance.withdrawableMinor)}</Text>
          </View>
          {!isAccountClosure && (
            <form.Field name="amountMinor">
              {(field) => (
                <Button
                  variant="outline"
                  size="small"
                  label={t('wallet.useAll')}
                  onPress={() =>
                    bindField(field).onChange(formatAmountInput(balance.withdrawableMinor))
                  }
                />
              )}
            </form.Field>
          )}
        </Card>
        {isAccountClosure ? (
          <Notice tone="info" icon="information-circle-outline" message={t('wallet.closureNote')} />
        ) : (
          <form.Field name="amountMinor">
            {(field) => (
              <TextField
                label={t('wallet.amount')}
                hint={t('wallet.minimumHint', { minimum })}
                unit={getCurrencyLabel()}
                keyboardType="decimal-pad"
                {...bindField(field)}
              />
            )}
          </form.Field>
        )}
        <form.Field name="iban">
          {(field) => (
            <TextField
              label={t('wallet.iban')}
              hint={t('wallet.ibanHint')}
              isLeftToRight
              autoCapitalize="characters"
              autoCorrect={false}
              autoComplete="off"
              {...bindField(field)}
            />
          )}
        </form.Field>
        <form.Field name="holderName">
          {(field) => (
            <TextField
              label={t('wallet.holderName')}
              hint={t('wallet.holderNameHint')}
              autoCapitalize="words"
              autoComplete="name"
              {...bindField(field)}
            />
          )}
        </form.Field>
      </ScreenScroll>
    </Screen>
  );
}

function groupIban(iban: string): string {
  return iban.replace(/.{4}(?=.)/g, '$& ');
}
