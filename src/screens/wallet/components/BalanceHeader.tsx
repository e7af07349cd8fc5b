import { View } from 'react-native';

import type { WalletOverview } from '@/api/generated';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { formatMoney } from '@/format/money';
import { t } from '@/i18n';
import { useScheme } from '@/theme/useColors';

interface BalanceHeaderProps {
  overview: WalletOverview;
  onWithdraw: () => void;
}

export function BalanceHeader({ overview, onWithdraw }: BalanceHeaderProps) {
  const { balance, canWithdraw } = overview;
  // The dark surface colour is too close to the band's for the screen's main action.
  const buttonVariant = useScheme() === 'dark' ? 'primary' : 'onHeader';
  return (
    <>
      <View accessible>
        <Text color="onHeader" align="center">
          {t(canWithdraw ? 'wallet.availableToWithdraw' : 'wallet.availableToSpend')}
        </Text>
        <Text
          variant="display"
          color="onHeader"
          align="center"
          maxFontSizeMultiplier={1.1}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatMoney(balance.withdrawableMinor)}
        </Text>
      </View>
      {canWithdraw ? (
        <Button variant={buttonVariant} label={t('wallet.withdraw')} onPress={onWithdraw} />
      ) : (
        <Text color="onHeader" align="center" className="px-6 pb-2">
          {t('wallet.spendingHint')}
        </Text>
      )}
    </>
  );
}
