import type { Price, Quote } from '@/api/generated';
import { Divider } from '@/components/Card';
import { ValueRow } from '@/components/ValueRow';
import { formatMoney, formatSignedMoney } from '@/format/money';
import { t } from '@/i18n';

type ItemisedPrice = Price & Pick<Quote, 'nightCount' | 'nightlyPriceMinor'>;

/** The base price, by the night for a stay, and the discount if there is one. */
export function BasePriceRows({ price }: { price: ItemisedPrice }) {
  const { nightCount, nightlyPriceMinor } = price;
  const baseLabel = nightlyPriceMinor
    ? t('bookings.price.nights', {
        nights: t('common.nights', { count: nightCount }),
        price: formatMoney(nightlyPriceMinor),
      })
    : t('bookings.price.base');
  return (
    <>
      <ValueRow label={baseLabel} value={formatMoney(price.basePriceMinor)} />
      {price.discountMinor > 0 && (
        <ValueRow
          label={t('bookings.price.discount', { percent: price.discountPercent })}
          value={formatSignedMoney(-price.discountMinor)}
          valueColor="link"
        />
      )}
    </>
  );
}

/** What the owner pays, line by line. Without `totalLabel` the total is left out. */
export function PriceRows({ price, totalLabel }: { price: ItemisedPrice; totalLabel?: string }) {
  return (
    <>
      <BasePriceRows price={price} />
      <ValueRow label={t('bookings.price.fee')} value={formatMoney(price.feeMinor)} />
      {totalLabel ? (
        <>
          <Divider />
          <ValueRow isTotal label={totalLabel} value={formatMoney(price.totalMinor)} />
        </>
      ) : null}
    </>
  );
}
