import { useCachedBookingStatus } from '@/api/business';
import type { Booking, EditResult } from '@/api/generated';
import { RowCard } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { PetPicture } from '@/components/PetPicture';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatBookingTime } from '@/format/bookings';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

interface AffectedBookingsProps {
  result: EditResult;
  onOpen: (bookingId: string) => void;
}

export function AffectedBookings({ result, onOpen }: AffectedBookingsProps) {
  const { affectedBookings: bookings, affectedBookingCount: count } = result;
  return (
    <>
      <Notice message={t('business.affected.count', { count })} />
      <Text color="secondaryText">{t('business.affected.message')}</Text>
      <RowCard>
        {bookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} onPress={() => onOpen(booking.id)} />
        ))}
      </RowCard>
      {count > bookings.length && <Text color="secondaryText">{t('business.affected.more')}</Text>}
    </>
  );
}

/** The edit's result is never refetched, so a cancellation comes from the booking's own screen. */
function BookingRow({ booking, onPress }: { booking: Booking; onPress: () => void }) {
  const status = useCachedBookingStatus(booking.id);
  const isCancelled = status === 'cancelled' || status === 'declined';
  return (
    <Row
      leading={<PetPicture pet={booking.pet} size={44} isRound />}
      title={formatBookingTime(booking)}
      subtitle={joinFacts([booking.pet.name, booking.title, booking.resource.name])}
      trailing={
        isCancelled ? <Pill tone="danger" label={t(`bookings.statuses.${status}`)} /> : undefined
      }
      onPress={onPress}
    />
  );
}
