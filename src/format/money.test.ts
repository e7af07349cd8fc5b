import { getFieldErrors } from '@/api/errors';

import { formatMoney, formatPrice, parseAmount, setCurrency } from './money';

beforeEach(() => setCurrency('SAR', 2));

function getAmountError(text) {
  try {
    parseAmount(text, 'price');
  } catch (error) {
    return getFieldErrors(error).price;
  }
}

test.each([
  ['١٬٢٥٠٫٥', 125050],
  ['۱۹٫۹۹', 1999],
  ['19.99', 1999],
  ['19,99', 1999],
  [' 1,250 ', 125000],
])('typed amount %s is %i minor units', (text, expectedMinor) => {
  expect(parseAmount(text, 'price')).toBe(expectedMinor);
});

test('too many decimals gives an error that names the limit', () => {
  expect(getAmountError('50.005')).toBe('Use at most 2 decimals.');
});

test.each(['abc', '-5', '1e3', '1.2.3'])('%s is not an amount', (text) => {
  expect(getAmountError(text)).toBe('Enter a number, such as 4.5.');
});

test('a three-decimal currency shows three decimals', () => {
  setCurrency('KWD', 3);

  expect(formatMoney(11750)).toBe('KWD\u00a011.750');
});

test('a price omits only zero decimals', () => {
  expect([formatPrice(12000), formatPrice(1990)]).toEqual(['SAR\u00a0120', 'SAR\u00a019.90']);
});
