import { isRightToLeft, t } from '@/i18n';

const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';

/** Keeps a phone number, code or IBAN in order inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_ISOLATE;
}

/** Joins the non-empty `parts` in the interface's direction, whichever script each one has. */
export function joinFacts(parts: (string | null | undefined | false)[]): string {
  const isolatedParts = parts
    .filter(Boolean)
    .map((part) => FIRST_STRONG_ISOLATE + part + POP_ISOLATE);
  return (isRightToLeft() ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK) + isolatedParts.join(' · ');
}

/** Formats an e-mail address or an E.164 number, grouping a Saudi mobile number. */
export function formatIdentifier(identifier: string): string {
  return isolateLeftToRight(identifier.replace(/^(\+966)(5\d)(\d{3})(\d{4})$/, '$1 $2 $3 $4'));
}

export function getPersonName(person: { name: string | null }): string {
  return person.name ?? t('common.deletedUser');
}

/** Formats the number by which people refer to a booking or an order. */
export function formatReferenceNumber(number: number): string {
  return isolateLeftToRight(`#${number}`);
}
