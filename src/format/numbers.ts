import { InputError } from '@/api/errors';
import { t } from '@/i18n';

export function convertToLatinDigits(text: string): string {
  // The low four bits of an Arabic-Indic or Persian digit's code point are its value.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/**
 * Returns typed `text` as digits with an optional "." decimal point, or null when it is blank.
 * A comma groups thousands where that reading fits, and is otherwise a decimal comma.
 */
export function normalizeDecimal(text: string, field: string): string | null {
  const latinText = convertToLatinDigits(text)
    .replace(/[\s٬\u200e\u200f\u061c]/g, '')
    .replace('٫', '.')
    .replace(/،/g, ',');
  if (latinText === '') return null;
  const isGrouped = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(latinText);
  const decimal = isGrouped ? latinText.replace(/,/g, '') : latinText.replace(',', '.');
  if (!/^(\d+\.?\d*|\.\d+)$/.test(decimal)) throw new InputError(field, 'invalid_number');
  return decimal;
}

/** Parses typed `text`. Throws an InputError for `field` when it is not a number. */
export function parseNumber(text: string, field: string): number | null {
  const decimal = normalizeDecimal(text, field);
  return decimal === null ? null : Number(decimal);
}

export function formatNumber(value: number, decimals = 0): string {
  return value.toLocaleString('en-US', {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
}

export function formatDistance(kilometres: number): string {
  return t('common.kilometres', { number: formatNumber(kilometres, kilometres < 10 ? 1 : 0) });
}
