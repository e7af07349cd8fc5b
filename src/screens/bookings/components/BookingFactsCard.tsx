import { View } from 'react-native';

import type { BookingDetail } from '@/api/generated';
import { useProfile } from '@/api/profile';
import { RowCard } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { formatIdentifier, joinLines } from '@/format/text';
import { t } from '@/i18n';
import { callPhone } from '@/navigation/externalLinks';

import { formatAddress } from '../../shop/addressFormat';

interface Fact {
  icon: IconName;
  label: string;
  value: string | null | undefined;
  /** Adds a Call button. */
  phone?: string | null;
}

/** A booking's staff or room, addresses, care instructions and the note. */
export function BookingFactsCard({ detail }: { detail: BookingDetail }) {
  const isOwner = useProfile().role === 'owner';
  const facts = listFacts(detail, isOwner).filter((fact) => fact.value);
  if (facts.length === 0) return null;
  return (
    <RowCard>
      {facts.map(({ icon, label, value, phone }) => (
        <View key={label} className="flex-row items-center gap-3 px-1 py-3">
          <Icon name={icon} size={22} color="link" />
          <View accessible className="flex-1">
            <Text variant="caption" color="secondaryText">
              {label}
            </Text>
            <Text>{value}</Text>
          </View>
          {phone ? (
            <IconButton
              icon="call-outline"
              variant="tinted"
              label={t('common.call')}
              onPress={() => callPhone(phone)}
            />
          ) : null}
        </View>
      ))}
    </RowCard>
  );
}

function listFacts({ booking, care }: BookingDetail, isOwner: boolean): Fact[] {
  const { kind, provider, resource } = booking;
  const contactPhone = care?.emergencyContactPhone;
  return [
    {
      icon: 'storefront-outline',
      label: provider.name,
      value: isOwner
        ? joinContact(kind === 'transport' ? null : provider.address, provider.phone)
        : null,
      phone: provider.phone,
    },
    kind === 'stay'
      ? { icon: 'home-outline', label: t('bookings.detail.room'), value: resource.name }
      : {
          icon: 'person-outline',
          label: t('bookings.detail.staff'),
          value: kind === 'visit' ? resource.name : null,
        },
    {
      icon: 'radio-button-on',
      label: t('bookings.route.pickup'),
      value: care?.pickupAddress && formatAddress(care.pickupAddress),
    },
    {
      icon: 'location-outline',
      label: t('bookings.route.dropoff'),
      value: care?.dropoffAddress && formatAddress(care.dropoffAddress),
    },
    { icon: 'restaurant-outline', label: t('bookings.stay.feeding'), value: care?.feedingNotes },
    { icon: 'medkit-outline', label: t('bookings.stay.medication'), value: care?.medicationNotes },
    {
      icon: 'alert-circle-outline',
      label: t('bookings.stay.emergencyContact'),
      value: joinContact(care?.emergencyContactName, contactPhone),
      phone: isOwner ? null : contactPhone,
    },
    { icon: 'create-outline', label: t('bookings.detail.note'), value: booking.note },
  ];
}

function joinContact(firstLine?: string | null, phone?: string | null): string | null {
  return firstLine || phone ? joinLines([firstLine, phone && formatIdentifier(phone)]) : null;
}
