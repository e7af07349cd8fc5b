import { View } from 'react-native';

import { useEarningQuote } from '@/api/business';
import { InputError } from '@/api/errors';
import type { OwnService } from '@/api/generated';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { formatMoney, formatSignedMoney, parseAmount } from '@/format/money';
import { useDebouncedValue } from '@/forms/useDebouncedValue';
import { t } from '@/i18n';

interface EarningSummaryProps {
  kind: OwnService['kind'];
  priceText: string;
  isPremiumEligible: boolean;
}

/** Returns 0 for text that is not an amount. The form reports that on submission. */
function parseDraftPrice(text: string): number {
  try {
    return parseAmount(text, 'priceMinor');
  } catch (error) {
    if (error instanceof InputError) return 0;
    throw error;
  }
}

/** The server's figures for what the typed price pays the provider. */
export function EarningSummary({ kind, priceText, isPremiumEligible }: EarningSummaryProps) {
  const priceMinor = useDebouncedValue(parseDraftPrice(priceText));
  const { data: quote, isPaused } = useEarningQuote({ kind, priceMinor });
  if (!quote || priceMinor === 0 || isPaused) return null;
  return (
    <View className="gap-2 rounded-2xl bg-selected p-4">
      {quote.courierShareMinor > 0 && (
        <ValueRow
          label={t('services.earning.courierShare')}
          value={formatSignedMoney(-quote.courierShareMinor)}
        />
      )}
      <ValueRow
        isTotal
        valueColor="link"
        label={t(kind === 'stay' ? 'services.earning.perNight' : 'services.earning.perBooking')}
        value={formatMoney(quote.earningMinor)}
      />
      {isPremiumEligible && (
        <ValueRow
          label={t('services.earning.premium', { percent: quote.premiumDiscountPercent })}
          value={formatMoney(quote.premiumEarningMinor)}
        />
      )}
      <Text variant="caption" color="secondaryText">
        {t('services.earning.feeNote', { fee: formatMoney(quote.ownerFeeMinor) })}
      </Text>
    </View>
  );
}
