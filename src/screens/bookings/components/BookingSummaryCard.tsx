import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Booking, BookingDetail } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Card, Divider } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ProviderCover } from '@/components/ProviderCover';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatBookingTime } from '@/format/bookings';
import { formatDateTime, formatTime } from '@/format/dates';
import { formatReferenceNumber, getPersonName, joinFacts } from '@/format/text';
import { t } from '@/i18n';
import { callPhone, openDirections } from '@/navigation/externalLinks';

import { useOpenChat } from '../../chat/useOpenChat';
import { getDisplayStatus, isCancelled, isRefunded } from '../bookingStatus';
import { BookingStatusPill } from './BookingStatusPill';

interface BookingSummaryCardProps {
  detail: BookingDetail;
  isOwner: boolean;
}

/** The status, the time, what happens next, and the other party. */
export function BookingSummaryCard({ detail, isOwner }: BookingSummaryCardProps) {
  const { booking, care } = detail;
  return (
    <Card>
      <View className="flex-row items-center justify-between gap-2">
        <BookingStatusPill booking={booking} />
        <Text selectable variant="caption" color="secondaryText">
          {formatReferenceNumber(booking.number)}
        </Text>
      </View>
      <View className="gap-0.5">
        <Text role="heading" variant="title">
          {formatBookingTime(booking)}
        </Text>
        <Text isStrong>{joinFacts([booking.title, booking.pet.name])}</Text>
        <Text color="secondaryText">{describeStatus(detail, isOwner)}</Text>
      </View>
      <Divider />
      {isOwner ? (
        <ProviderContact booking={booking} />
      ) : (
        <OwnerContact booking={booking} phone={care?.ownerPhone} />
      )}
    </Card>
  );
}

function describeStatus({ booking, expectedResponseDeadline }: BookingDetail, isOwner: boolean) {
  const status = getDisplayStatus(booking);
  const { expiresAt } = booking.payment;
  const values = {
    time: expiresAt ? formatTime(expiresAt) : formatDateTime(expectedResponseDeadline),
    provider: booking.provider.name,
    pet: booking.pet.name,
  };
  if (!isCancelled(booking) && isRefunded(booking)) {
    return t(`bookings.detail.${isOwner ? 'owner' : 'provider'}.refunded`);
  }
  if (!isOwner && booking.payment.isDisputed) return t('bookings.detail.provider.disputed');
  if (isOwner && status === 'confirmed' && booking.kind === 'transport') {
    return t('bookings.detail.owner.rideConfirmed', values);
  }
  // A provider never sees an unpaid booking.
  return isOwner || status === 'awaiting_payment' || status === 'under_review'
    ? t(`bookings.detail.owner.${status}`, values)
    : t(`bookings.detail.provider.${status}`, values);
}

function ProviderContact({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  const { openChat, isOpening } = useOpenChat();
  const { provider } = booking;
  return (
    <View className="flex-row items-center gap-2">
      <Touchable
        onPress={() => navigation.navigate('Provider', { id: provider.id })}
        className="flex-1 flex-row items-center gap-3"
      >
        <ProviderCover provider={provider} size={44} />
        <ContactName name={provider.name} />
      </Touchable>
      <IconButton
        icon="chatbubble-outline"
        variant="tinted"
        label={t('common.message')}
        disabled={isOpening}
        onPress={() => openChat({ providerId: provider.id })}
      />
      {booking.kind !== 'transport' && (
        <IconButton
          icon="navigate-outline"
          variant="tinted"
          label={t('common.directions')}
          onPress={() => openDirections(provider)}
        />
      )}
    </View>
  );
}

function OwnerContact({ booking, phone }: { booking: Booking; phone?: string | null }) {
  const { openChat, isOpening } = useOpenChat();
  const { owner } = booking;
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 flex-row items-center gap-3">
        <Avatar person={owner} size={44} />
        <ContactName name={getPersonName(owner)} />
      </View>
      {owner.name ? (
        <IconButton
          icon="chatbubble-outline"
          variant="tinted"
          label={t('common.message')}
          disabled={isOpening}
          onPress={() => openChat({ ownerId: owner.id })}
        />
      ) : null}
      {phone ? (
        <IconButton
          icon="call-outline"
          variant="tinted"
          label={t('common.call')}
          onPress={() => callPhone(phone)}
        />
      ) : null}
    </View>
  );
}

function ContactName({ name }: { name: string }) {
  return (
    <Text isStrong numberOfLines={3} className="flex-1">
      {name}
    </Text>
  );
}
