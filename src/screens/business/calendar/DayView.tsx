import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { Business, CalendarDay, EditResult, Resource } from '@/api/generated';
import { Button } from '@/components/Button';
import { ScreenScroll } from '@/components/ScreenScroll';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { t } from '@/i18n';
import { BookingActionButtons } from '@/screens/bookings/components/BookingActionButtons';
import { BookingStatusPill } from '@/screens/bookings/components/BookingStatusPill';
import { useBookingActions } from '@/screens/bookings/useBookingActions';

import { AffectedBookings } from '../components/AffectedBookings';
import { BookingSummary } from '../components/BookingSummary';
import { useTimeOffRemoval } from '../useTimeOffRemoval';
import { type BlockTarget, buildRoomTarget, buildStaffTarget } from './blockTargets';
import { BlockTimeSheet } from './BlockTimeSheet';
import { RoomCard } from './RoomCard';
import { StaffSchedule } from './StaffSchedule';

interface DayViewProps {
  day: CalendarDay;
  business: Business;
  kind: Resource['kind'];
  onKindChange: (kind: Resource['kind']) => void;
  onRefresh: () => Promise<unknown>;
}

/** One day, by staff member or by room, with the sheets that its entries open. */
export function DayView({ day, business, kind, onKindChange, onRefresh }: DayViewProps) {
  const navigation = useNavigation();
  const actions = useBookingActions();
  const confirmRemoval = useTimeOffRemoval();
  const [bookingId, setBookingId] = useState<string | null>(null);
  const [blockTarget, setBlockTarget] = useState<BlockTarget | null>(null);
  const [editResult, setEditResult] = useState<EditResult | null>(null);
  const rooms = day.columns.filter((column) => column.resource.kind === 'room');
  const staff = day.columns.filter((column) => column.resource.kind === 'staff');
  const booking = day.columns
    .flatMap((column) => column.bookings)
    .find((entry) => entry.booking.id === bookingId)?.booking;

  function openBookingDetail(id: string) {
    setBookingId(null);
    setEditResult(null);
    navigation.navigate('Booking', { id });
  }

  function finishBlocking(result: EditResult) {
    setBlockTarget(null);
    if (result.affectedBookingCount > 0) setEditResult(result);
    else showToast(t('calendar.block.done'));
  }

  return (
    <>
      {rooms.length > 0 && (
        <View className="px-4 pt-4">
          <SegmentedControl
            value={kind}
            onChange={onKindChange}
            options={[
              { value: 'room', label: t('team.room.title') },
              { value: 'staff', label: t('team.staff.title') },
            ]}
          />
        </View>
      )}
      {kind === 'room' && rooms.length > 0 ? (
        <ScreenScroll className="gap-3 p-4" onRefresh={onRefresh}>
          {rooms.map((room) => (
            <RoomCard
              key={room.resource.id}
              room={room}
              date={day.date}
              isPast={day.date < business.today}
              onBookingPress={setBookingId}
              onTimeOffPress={confirmRemoval}
              onBlock={() =>
                setBlockTarget(buildRoomTarget(room.resource, day.date, business.listing))
              }
            />
          ))}
        </ScreenScroll>
      ) : (
        <StaffSchedule
          day={day}
          columns={staff}
          onRefresh={onRefresh}
          onBookingPress={setBookingId}
          onTimeOffPress={confirmRemoval}
          onCellPress={(column, cell) => setBlockTarget(buildStaffTarget(column, day.date, cell))}
        />
      )}
      {booking && (
        <Sheet title={booking.pet.name} onClose={() => setBookingId(null)}>
          <View className="flex-row">
            <BookingStatusPill booking={booking} />
          </View>
          <BookingSummary booking={booking} />
          <BookingActionButtons booking={booking} actions={actions} size="small" />
          <Button
            variant="text"
            size="small"
            label={t('calendar.openBooking')}
            onPress={() => openBookingDetail(booking.id)}
          />
        </Sheet>
      )}
      {blockTarget && (
        <BlockTimeSheet
          target={blockTarget}
          hasColleagues={blockTarget.resource.kind === 'staff' && staff.length > 1}
          onBlocked={finishBlocking}
          onClose={() => setBlockTarget(null)}
        />
      )}
      {editResult && (
        <Sheet title={t('business.affected.title')} onClose={() => setEditResult(null)}>
          <AffectedBookings result={editResult} onOpen={openBookingDetail} />
        </Sheet>
      )}
      {actions.sheet}
    </>
  );
}
