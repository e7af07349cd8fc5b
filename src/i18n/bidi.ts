// Unicode controls, because a Text has no direction style that works on both iOS and Android.
// Both give each line the direction of its first strong character.
import type { Language } from '.';

const DIRECTION_MARKS = { en: '\u200e', ar: '\u200f' };
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const OPPOSITE_LETTERS = { en: /[\u0621-\u064a]/, ar: /[a-z]/i };

export function hasOppositeLetters(text: string, language: Language): boolean {
  return OPPOSITE_LETTERS[language].test(text);
}

/** Keeps a phone number, code or IBAN in order inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_ISOLATE;
}

/** Lays `text` out in its own direction. An isolate ends at a line break, so each line has one. */
export function isolateText(text: string): string {
  return text.replace(/.+/g, (line) => FIRST_STRONG_ISOLATE + line + POP_ISOLATE);
}

/** Gives each line of `text` the direction and alignment of `language`. */
export function applyDirection(text: string, language: Language): string {
  return text.replace(/.+/g, (line) => DIRECTION_MARKS[language] + line);
}
