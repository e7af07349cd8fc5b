import { formatIdentifier } from '@/format/text';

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
