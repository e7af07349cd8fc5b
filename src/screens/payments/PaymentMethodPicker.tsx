import { View } from 'react-native';

import { RowCard } from '@/components/Card';
import { getSelectionClasses } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatPrice } from '@/format/money';
import { t } from '@/i18n';

import type { CheckoutState, PaymentMethod } from './useCheckout';

/** The methods that can pay the total, below the reason why the last attempt failed. */
export function PaymentMethodPicker({ checkout }: { checkout: CheckoutState }) {
  return (
    <View className="gap-2">
      <PaymentFailureNotice checkout={checkout} />
      <PaymentMethodOptions checkout={checkout} />
    </View>
  );
}

export function PaymentFailureNotice({ checkout: { failureReason } }: { checkout: CheckoutState }) {
  return (
    failureReason && <Notice tone="danger" message={t(`payments.failures.${failureReason}`)} />
  );
}

export function PaymentMethodOptions({ checkout }: { checkout: CheckoutState }) {
  const { isCardAvailable, isWalletSufficient, walletMinor } = checkout;
  const amount = formatPrice(walletMinor);
  if (isWalletSufficient) {
    return (
      <View
        role="radiogroup"
        aria-label={t('payments.method')}
        className="flex-row flex-wrap gap-2"
      >
        {isCardAvailable && (
          <MethodOption checkout={checkout} method="card" label={t('payments.methods.card')} />
        )}
        <MethodOption
          checkout={checkout}
          method="wallet"
          label={t('payments.walletWithBalance', { amount })}
        />
      </View>
    );
  }
  if (!isCardAvailable) return null;
  return (
    <RowCard>
      <Row
        icon="card-outline"
        title={t('payments.sources.card')}
        subtitle={
          walletMinor > 0 ? t('payments.walletTooLow', { amount }) : t('payments.securePage')
        }
      />
    </RowCard>
  );
}

interface MethodOptionProps {
  checkout: CheckoutState;
  method: PaymentMethod;
  label: string;
}

function MethodOption({ checkout, method, label }: MethodOptionProps) {
  const isSelected = checkout.method === method;
  const color = isSelected ? 'link' : 'primaryText';
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      disabled={checkout.isPaying}
      onPress={() => checkout.selectMethod(method)}
      className={`min-h-12 min-w-[40%] shrink grow flex-row items-center justify-center gap-2 rounded-xl px-3 py-1 ${getSelectionClasses(isSelected)}`}
    >
      <Icon name={`${method}-outline`} size={18} color={color} />
      <Text isStrong color={color} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
