import { InputError } from '@/api/errors';
import { isRightToLeft, t } from '@/i18n';

import { formatNumber, normalizeDecimal } from './numbers';
import { isolateLeftToRight } from './text';

let currency = { label: '', decimals: 2 };

/** The root navigator sets the deployment's currency before it shows a screen. */
export function setCurrency(label: string, decimals: number): void {
  currency = { label, decimals };
}

export function getCurrencyLabel(): string {
  return currency.label;
}

export function convertToMinor(wholeUnits: number): number {
  return wholeUnits * 10 ** currency.decimals;
}

/** Formats an exact amount: "SAR 185.00". */
export function formatMoney(amountMinor: number): string {
  return formatAmount(amountMinor, currency.decimals);
}

/** Formats a price without zero decimals: "SAR 120", but "SAR 19.99". */
export function formatPrice(amountMinor: number): string {
  return formatAmount(amountMinor, amountMinor % convertToMinor(1) === 0 ? 0 : currency.decimals);
}

/** Formats a change of balance: "+SAR 120.00" or "−SAR 20.00". */
export function formatSignedMoney(amountMinor: number): string {
  const sign = amountMinor < 0 ? '−' : '+';
  const number = formatNumber(Math.abs(amountMinor) / convertToMinor(1), currency.decimals);
  return isRightToLeft()
    ? t('common.amount', { currency: currency.label, number: isolateLeftToRight(sign + number) })
    : sign + t('common.amount', { currency: currency.label, number });
}

function formatAmount(amountMinor: number, decimals: number): string {
  const number = formatNumber(amountMinor / convertToMinor(1), decimals);
  return t('common.amount', { currency: currency.label, number });
}

/** Formats an amount as the initial text of an input: "19.99". */
export function formatAmountInput(amountMinor: number): string {
  return String(amountMinor / convertToMinor(1));
}

/** Parses a typed amount into minor units. Throws an InputError for `field` when it is invalid. */
export function parseAmount(text: string, field: string): number {
  const decimal = normalizeDecimal(text, field);
  if (decimal === null) throw new InputError(field, 'required');
  const [whole = '', fraction = ''] = decimal.split('.');
  if (fraction.length > currency.decimals) {
    throw new InputError(field, 'too_many_decimals', currency.decimals);
  }
  return Number(whole + fraction.padEnd(currency.decimals, '0'));
}
