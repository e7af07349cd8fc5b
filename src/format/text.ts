import { getLanguage, t } from '@/i18n';
import { applyDirection, isolateLeftToRight, isolateText } from '@/i18n/bidi';

export { isolateLeftToRight };

type OptionalText = string | null | undefined | false;

function joinIsolated(parts: OptionalText[], separator: string): string {
  const isolatedParts = parts.flatMap((part) => (part ? [isolateText(part)] : []));
  return applyDirection(isolatedParts.join(separator), getLanguage());
}

/** Joins the non-empty `parts` in the interface's direction, whichever script each one has. */
export function joinFacts(parts: OptionalText[]): string {
  return joinIsolated(parts, ' · ');
}

/** Like `joinFacts`, with each part on its own line. */
export function joinLines(parts: OptionalText[]): string {
  return joinIsolated(parts, '\n');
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
