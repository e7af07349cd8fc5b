import { View } from 'react-native';

import type { Booking, CalendarColumn, RoomNight, TimeOff } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PetPicture } from '@/components/PetPicture';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tones';
import { formatIsoDate, formatTime, parseTime } from '@/format/dates';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { countDaysBetween, formatTimeOff } from '../format';
import { getStatusStyle } from './statusStyles';
import { WeekdayLabel } from './WeekdayLabel';

const NIGHT_STYLES = {
  free: { tone: 'neutral', barClass: 'bg-track' },
  requested: { tone: 'info', barClass: 'bg-info' },
  occupied: { tone: 'success', barClass: 'bg-accent' },
  blocked: { tone: 'warning', barClass: 'bg-star' },
} as const satisfies Record<string, { tone: Tone; barClass: string }>;

function getNightState(night?: RoomNight): keyof typeof NIGHT_STYLES {
  if (night?.bookingId) return night.bookingStatus === 'pending' ? 'requested' : 'occupied';
  return night?.isBlocked ? 'blocked' : 'free';
}

/** "Check-in 2:00 PM", "Night 2 of 5" or "Check-out 12:00 PM" */
function describeStayDay({ startAt, endAt, nightCount }: Booking, date: string): string {
  const nightIndex = countDaysBetween(formatIsoDate(parseTime(startAt)), date);
  if (nightIndex === 0) return `${t('business.checkIn')} ${formatTime(startAt)}`;
  if (nightIndex === nightCount) return `${t('business.checkOut')} ${formatTime(endAt)}`;
  return t('calendar.nightNumber', { number: nightIndex + 1, total: nightCount });
}

interface RoomCardProps {
  room: CalendarColumn;
  date: string;
  isPast: boolean;
  onBookingPress: (bookingId: string) => void;
  onTimeOffPress: (timeOff: TimeOff) => void;
  onBlock: () => void;
}

export function RoomCard({ room, date, isPast, ...handlers }: RoomCardProps) {
  const state = getNightState(room.nights.find((night) => night.date === date));
  return (
    <Card className="px-3 pb-1 pt-1">
      <View className="min-h-11 flex-row flex-wrap items-center gap-x-2">
        <Text role="heading" variant="cardTitle" className="shrink">
          {room.resource.name}
        </Text>
        <Pill tone={NIGHT_STYLES[state].tone} label={t(`calendar.nights.${state}`)} />
        {state === 'free' && !isPast && (
          <Button
            variant="text"
            size="small"
            className="ms-auto"
            label={t('calendar.block.confirm')}
            accessibilityLabel={t('calendar.block.room', { name: room.resource.name })}
            onPress={handlers.onBlock}
          />
        )}
      </View>
      <NightBar nights={room.nights} date={date} />
      {room.bookings.map(({ booking }) => (
        <Row
          key={booking.id}
          leading={<PetPicture pet={booking.pet} size={40} isRound />}
          title={booking.pet.name}
          subtitle={joinFacts([
            describeStayDay(booking, date),
            getStatusStyle(booking.status).label,
          ])}
          onPress={() => handlers.onBookingPress(booking.id)}
        />
      ))}
      {room.timeOff.map(({ timeOff }) => (
        <Row
          key={timeOff.id}
          icon="lock-closed-outline"
          tone="warning"
          title={timeOff.reason ?? t('calendar.blocked')}
          subtitle={formatTimeOff(timeOff)}
          onPress={() => handlers.onTimeOffPress(timeOff)}
        />
      ))}
    </Card>
  );
}

/** The week's nights. Those of one stay join into one bar. */
function NightBar({ nights, date }: { nights: RoomNight[]; date: string }) {
  return (
    <View aria-hidden className="flex-row pb-2 pt-1">
      {nights.map((night, index) => {
        const isSameStay = (other?: RoomNight) =>
          night.bookingId !== null && night.bookingId === other?.bookingId;
        const startClasses = isSameStay(nights[index - 1]) ? '' : 'ms-0.5 rounded-s-full';
        const endClasses = isSameStay(nights[index + 1]) ? '' : 'me-0.5 rounded-e-full';
        const { barClass } = NIGHT_STYLES[getNightState(night)];
        return (
          <View key={night.date} className="flex-1 gap-1">
            <View className={`h-3 ${barClass} ${startClasses} ${endClasses}`} />
            <WeekdayLabel
              date={night.date}
              isStrong={night.date === date}
              color={night.date === date ? 'link' : 'secondaryText'}
            />
          </View>
        );
      })}
    </View>
  );
}
