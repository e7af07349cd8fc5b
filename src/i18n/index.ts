import { I18n } from 'i18n-js';
import { ar as selectArabicPlural } from 'make-plural/plurals';

import { ar } from './ar';
import { applyDirection, hasOppositeLetters, isolateText } from './bidi';
import { en } from './en';
import type { TextPath } from './types';

export type Language = 'ar' | 'en';
export type TextKey = TextPath<typeof en>;
type TextValues = Record<string, unknown>;

const i18n = new I18n({ ar, en });
i18n.pluralization.register('ar', (_, count) => [selectArabicPlural(count)]);

/** The language is set once at start-up; changing it reloads the app. */
export function setLanguage(language: Language): void {
  i18n.locale = language;
}

export function getLanguage(): Language {
  return i18n.locale as Language;
}

export function isRightToLeft(): boolean {
  return getLanguage() === 'ar';
}

/**
 * Returns the text of `key`. Call it while rendering, not at module scope. A value in the other
 * script, such as an English name in Arabic, keeps its own direction inside the sentence.
 */
export function t(key: TextKey, values: TextValues = {}): string {
  const language = getLanguage();
  const isolatedEntries = Object.entries(values).flatMap(([name, value]) =>
    typeof value === 'string' && hasOppositeLetters(value, language)
      ? [[name, isolateText(value)]]
      : [],
  );
  const text = i18n.t(key, { ...values, ...Object.fromEntries(isolatedEntries) });
  return isolatedEntries.length > 0 ? applyDirection(text, language) : text;
}

/** Returns the text of a server `code` from the `group` section of whichever area defines it. */
export function findCodeText(
  group: 'errors' | 'fieldErrors',
  code: string,
  values?: TextValues,
): string | undefined {
  const key = Object.keys(en)
    .map((area) => `${area}.${group}.${code}`)
    .find((candidate) => i18n.get(candidate) !== undefined);
  return key && i18n.t(key, values);
}
