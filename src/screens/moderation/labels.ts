import type { Account, Purchase } from '@/api/generated';
import { formatIdentifier, formatReferenceNumber } from '@/format/text';
import { t } from '@/i18n';

export function formatContact({ phone, email }: Account): string | null {
  const identifier = phone ?? email;
  return identifier && formatIdentifier(identifier);
}

/** An account has no name before its sign-up and after its deletion. */
export function getAccountName(account: Account): string {
  return account.name ?? formatContact(account) ?? t('common.deletedUser');
}

export function formatPurchaseNumber({ booking, order }: Purchase): string | null {
  const subject = booking ?? order;
  return subject && formatReferenceNumber(subject.number);
}
