import type { EditResult } from '@/api/generated';
import { RowCard } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { PetPicture } from '@/components/PetPicture';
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
          <Row
            key={booking.id}
            leading={<PetPicture pet={booking.pet} size={44} isRound />}
            title={formatBookingTime(booking)}
            subtitle={joinFacts([booking.pet.name, booking.title, booking.resource.name])}
            onPress={() => onOpen(booking.id)}
          />
        ))}
      </RowCard>
      {count > bookings.length && <Text color="secondaryText">{t('business.affected.more')}</Text>}
    </>
  );
}
