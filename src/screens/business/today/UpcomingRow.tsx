import { isPast } from 'date-fns/isPast';
import { View } from 'react-native';

import type { Booking } from '@/api/generated';
import { PetPicture } from '@/components/PetPicture';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { countDaysFromToday, formatPattern, formatTime, parseTime } from '@/format/dates';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

/** A stay's next event is its check-in, then its check-out. */
function getNextEvent({ kind, startAt, endAt, title }: Booking) {
  if (kind !== 'stay') return { time: startAt, label: title };
  return isPast(parseTime(startAt))
    ? { time: endAt, label: t('business.checkOut') }
    : { time: startAt, label: t('business.checkIn') };
}

interface UpcomingRowProps {
  booking: Booking;
  onOpen: (bookingId: string) => void;
}

export function UpcomingRow({ booking, onOpen }: UpcomingRowProps) {
  const { time, label } = getNextEvent(booking);
  const dayCount = countDaysFromToday(time);
  return (
    <Row
      leading={
        <>
          <View className="min-w-[68px]">
            <Text isStrong>{formatTime(time)}</Text>
            {dayCount > 0 && (
              <Text variant="caption" color="secondaryText">
                {dayCount === 1 ? t('common.tomorrow') : formatPattern(time, 'd MMM')}
              </Text>
            )}
          </View>
          <PetPicture pet={booking.pet} size={40} isRound />
        </>
      }
      title={booking.pet.name}
      subtitle={joinFacts([label, booking.resource.name])}
      onPress={() => onOpen(booking.id)}
    />
  );
}
