// The parts that a withdrawal and an account closure share.
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { WalletOverview } from '@/api/generated';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { formatMoney } from '@/format/money';
import { t } from '@/i18n';

import { formatIban } from '../iban';

interface BoundTextProps {
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

export function getBankAccountDefaults({ lastBankAccount }: WalletOverview) {
  return {
    iban: formatIban(lastBankAccount?.iban ?? ''),
    holderName: lastBankAccount?.holderName ?? '',
  };
}

export function BalanceCard({
  label,
  amountMinor,
  children,
}: PropsWithChildren<{ label: string; amountMinor: number }>) {
  return (
    <Card className="flex-row flex-wrap items-center gap-3 p-4">
      <Illustration name="coin" size={44} />
      <View accessible className="shrink grow">
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        <Text variant="header">{formatMoney(amountMinor)}</Text>
      </View>
      {children}
    </Card>
  );
}

export function IbanField(props: BoundTextProps) {
  return (
    <TextField
      label={t('wallet.iban')}
      hint={t('wallet.ibanHint')}
      isLeftToRight
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      {...props}
    />
  );
}

export function HolderNameField(props: BoundTextProps) {
  return (
    <TextField
      label={t('wallet.holderName')}
      hint={t('wallet.holderNameHint')}
      autoCapitalize="words"
      autoComplete="name"
      {...props}
    />
  );
}
