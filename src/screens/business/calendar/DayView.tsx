import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { Business, CalendarDay, EditResult, Resource } from '@/api/generated';
import { ScreenScroll } from '@/components/ScreenScroll';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { t } from '@/i18n';
import { useBookingActions } from '@/screens/bookings/useBookingActions';

import { AffectedBookings } from '../components/AffectedBookings';
import { useTimeOffRemoval } from '../useTimeOffRemoval';
import { type BlockTarget, buildRoomTarget, buildStaffTarget } from './blockTargets';
import { BlockTimeSheet } from './BlockTimeSheet';
import { BookingSheet } from './BookingSheet';
import { RoomCard } from './RoomCard';
import { StaffSchedule, type StaffSelection } from './StaffSchedule';

export interface CalendarSelection {
  kind: Resource['kind'];
  staff: StaffSelection;
}

interface DayViewProps {
  day: CalendarDay;
  business: Business;
  selection: CalendarSelection;
  onSelectionChange: (selection: CalendarSelection) => void;
  onRefresh: () => Promise<unknown>;
}

/** One day, by staff member or by room, with the sheets that its entries open. */
export function DayView({ day, business, selection, onSelectionChange, onRefresh }: DayViewProps) {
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
            value={selection.kind}
            onChange={(kind) => onSelectionChange({ ...selection, kind })}
            options={[
              { value: 'room', label: t('team.room.title') },
              { value: 'staff', label: t('team.staff.title') },
            ]}
          />
        </View>
      )}
      {selection.kind === 'room' && rooms.length > 0 ? (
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
          selection={selection.staff}
          onSelectionChange={(value) => onSelectionChange({ ...selection, staff: value })}
          onRefresh={onRefresh}
          onBookingPress={setBookingId}
          onTimeOffPress={confirmRemoval}
          onCellPress={(column, cell) => setBlockTarget(buildStaffTarget(column, day.date, cell))}
        />
      )}
      {booking && (
        <BookingSheet
          booking={booking}
          actions={actions}
          onOpen={openBookingDetail}
          onClose={() => setBookingId(null)}
        />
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
