import type { Payout } from '@/api/generated';
import { useRequestWithdrawal, useWalletOverview } from '@/api/wallet';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PendingScreen } from '@/components/PendingScreen';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Text } from '@/components/Text';
import { Timeline } from '@/components/Timeline';
import { formatRelativeDateTime } from '@/format/dates';
import { formatMoney } from '@/format/money';
import { useIdempotencyKey } from '@/forms/useIdempotencyKey';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { SuccessMark } from '@/screens/payments/SuccessMark';

import { WithdrawForm } from './components/WithdrawForm';

export function WithdrawScreen({ navigation }: ScreenProps<'Withdraw'>) {
  const overviewQuery = useWalletOverview();
  const { mutateAsync: requestWithdrawal, data: withdrawal } = useRequestWithdrawal();
  const { getKey } = useIdempotencyKey();
  const submitRequest = (payout: Payout) =>
    requestWithdrawal({ body: { ...payout, idempotencyKey: getKey(payout) } });

  if (!overviewQuery.data) {
    return <PendingScreen title={t('wallet.withdraw')} query={overviewQuery} />;
  }
  if (!withdrawal) return <WithdrawForm overview={overviewQuery.data} onSubmit={submitRequest} />;
  return (
    <Screen
      title={t('wallet.withdraw')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ScreenScroll>
        <Card className="gap-2 p-6">
          <SuccessMark size={96} />
          <Text role="heading" variant="header" align="center" className="mt-2">
            {t('wallet.requestedTitle')}
          </Text>
          <Text variant="title" color="link" align="center">
            {formatMoney(withdrawal.amountMinor)}
          </Text>
          <Text color="secondaryText" align="center">
            {t('wallet.ibanEnding', { suffix: withdrawal.ibanSuffix })}
          </Text>
        </Card>
        <Timeline
          steps={[
            {
              state: 'done',
              title: t('wallet.steps.requested'),
              detail: formatRelativeDateTime(withdrawal.createdAt),
            },
            { state: 'current', title: t('wallet.steps.check') },
            {
              state: 'upcoming',
              title: t('wallet.steps.transfer'),
              detail: t('wallet.steps.transferDetail'),
            },
          ]}
        />
      </ScreenScroll>
    </Screen>
  );
}
