import { formatIdentifier, joinLines } from '@/format/text';

import { setLanguage, t } from '.';

beforeAll(() => setLanguage('ar'));

test.each([
  [1, 'ليلة واحدة'],
  [2, 'ليلتان'],
  [5, '5 ليالٍ'],
  [11, '11 ليلة'],
])('%i nights has its Arabic plural form', (count, expectedText) => {
  expect(t('common.nights', { count })).toBe(expectedText);
});

test('a phone number is isolated left to right', () => {
  expect(formatIdentifier('+966500000001')).toBe('\u2066+966 50 000 0001\u2069');
});

test('a value that looks like a placeholder stays text', () => {
  expect(t('pets.deleteTitle', { name: '$& %{name}' })).toContain('$& %{name}');
});

test('an English value is isolated, and does not set the direction of an Arabic sentence', () => {
  const text = t('pets.deleteTitle', { name: 'Sam Jr.' });

  expect(text).toMatch(/^\u200f.*\u2068Sam Jr\.\u2069/);
});

test('an Arabic value in an Arabic sentence gets no direction controls', () => {
  expect(t('pets.deleteTitle', { name: 'نورة' })).not.toMatch(/[\u200f\u2068]/);
});

test('each line of an English reason keeps its own direction inside an Arabic line', () => {
  expect(joinLines([null, 'Closed.\nSorry!'])).toBe(
    '\u200f\u2068Closed.\u2069\n\u200f\u2068Sorry!\u2069',
  );
});
