// Rows that open an account, a listing's account or a purchase.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Account, ModeratedListing, Purchase } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { ProviderCover } from '@/components/ProviderCover';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatRelativeDate } from '@/format/dates';
import { formatMoney } from '@/format/money';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { formatContact, formatPurchaseNumber, getAccountName } from '../labels';

const PURCHASE_ICONS = {
  booking: 'calendar-outline',
  order: 'bag-handle-outline',
  premium: 'star-outline',
} as const;

export function AccountRow({ account }: { account: Account }) {
  const navigation = useNavigation();
  return (
    <Row
      leading={<Avatar person={account} />}
      title={getAccountName(account)}
      subtitle={joinFacts([
        account.role && t(`moderation.roles.${account.role}`),
        formatContact(account),
        account.suspendedAt && t('moderation.states.suspended'),
      ])}
      onPress={() => navigation.navigate('ModerationAccount', { id: account.id })}
    />
  );
}

export function ListingRow({ listing }: { listing: ModeratedListing }) {
  const navigation = useNavigation();
  return (
    <Row
      leading={<ProviderCover provider={listing} size={40} />}
      title={listing.name}
      subtitle={joinFacts([
        t(`common.categories.${listing.category}`),
        listing.suspendedAt ? t('moderation.states.suspended') : listing.address,
      ])}
      onPress={() => navigation.navigate('ModerationAccount', { id: listing.userId })}
    />
  );
}

export function PurchaseRow({ purchase }: { purchase: Purchase }) {
  const navigation = useNavigation();
  const { booking, order, payment } = purchase;
  const kind = booking ? 'booking' : order ? 'order' : 'premium';
  return (
    <Row
      icon={PURCHASE_ICONS[kind]}
      title={purchase.title}
      subtitle={joinFacts([formatPurchaseNumber(purchase), formatRelativeDate(purchase.createdAt)])}
      trailing={
        <View className="items-end gap-0.5">
          <Text isStrong>{formatMoney(payment.amountMinor)}</Text>
          <Text variant="caption" color="secondaryText">
            {t(`payments.statuses.${payment.status}`)}
          </Text>
        </View>
      }
      onPress={() => navigation.navigate('ModerationPurchase', { id: purchase.id })}
    />
  );
}
