import { useStore } from '@tanstack/react-form';

import type { WalletOverview } from '@/api/generated';
import { useIsOnline } from '@/api/useIsOnline';
import { useRequestClosure, useWalletOverview } from '@/api/wallet';
import { Button } from '@/components/Button';
import { askConfirmation } from '@/components/Dialog';
import { PendingScreen } from '@/components/PendingScreen';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Timeline } from '@/components/Timeline';
import { formatMoney } from '@/format/money';
import { useApiForm } from '@/forms/useApiForm';
import { useDiscardGuard } from '@/forms/useDiscardGuard';
import { t } from '@/i18n';

import {
  BalanceCard,
  getBankAccountDefaults,
  HolderNameField,
  IbanField,
} from './components/PayoutFields';

const STEP_NAMES = ['signOut', 'transfer', 'deletion'] as const;

export function CloseAccountScreen() {
  const overviewQuery = useWalletOverview();
  if (!overviewQuery.data) {
    return <PendingScreen title={t('profile.deletion.title')} query={overviewQuery} />;
  }
  return <ClosureForm overview={overviewQuery.data} />;
}

function ClosureForm({ overview }: { overview: WalletOverview }) {
  const amountMinor = overview.balance.withdrawableMinor;
  const isOnline = useIsOnline();
  const { mutateAsync: requestClosure } = useRequestClosure();
  const { form, bindField, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    defaultValues: getBankAccountDefaults(overview),
    onSubmit: (values) => requestClosure({ body: { ...values, amountMinor } }),
  });
  const isComplete = useStore(form.store, ({ values }) => Object.values(values).every(Boolean));
  useDiscardGuard(hasUnsavedChanges);

  async function confirmClosure() {
    const isConfirmed = await askConfirmation({
      title: t('profile.deletion.confirmTitle'),
      message: t('wallet.closure.confirmMessage', { amount: formatMoney(amountMinor) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) submit();
  }

  function getDisabledReason(): string | false {
    if (!isOnline) return t('common.offlineAction');
    if (amountMinor === 0) return t('wallet.nothingToWithdraw');
    return !isComplete && t('wallet.closure.incomplete');
  }

  return (
    <Screen
      title={t('profile.deletion.title')}
      offlineMessage={t('common.offlineAction')}
      footer={
        <Button
          variant="danger"
          label={t('wallet.closure.submit')}
          isLoading={isSubmitting}
          disabledReason={getDisabledReason()}
          onPress={confirmClosure}
        />
      }
    >
      <ScreenScroll>
        <BalanceCard label={t('wallet.closure.amountLabel')} amountMinor={amountMinor} />
        <form.Field name="iban">{(field) => <IbanField {...bindField(field)} />}</form.Field>
        <form.Field name="holderName">
          {(field) => <HolderNameField {...bindField(field)} />}
        </form.Field>
        <Timeline
          steps={STEP_NAMES.map((name) => ({
            state: 'upcoming',
            title: t(`wallet.closure.${name}.title`),
            detail: t(`wallet.closure.${name}.detail`),
          }))}
        />
      </ScreenScroll>
    </Screen>
  );
}
