import type { BookingCard } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import type { Tone } from '@/components/tones';
import { t } from '@/i18n';

import { type DisplayStatus, getDisplayStatus } from '../bookingStatus';

const APPEARANCES: Record<DisplayStatus, { tone: Tone; icon: IconName }> = {
  awaiting_payment: { tone: 'warning', icon: 'card' },
  under_review: { tone: 'warning', icon: 'time' },
  pending: { tone: 'info', icon: 'hourglass' },
  confirmed: { tone: 'success', icon: 'checkmark-circle' },
  declined: { tone: 'danger', icon: 'close-circle' },
  cancelled: { tone: 'danger', icon: 'close-circle' },
  completed: { tone: 'neutral', icon: 'checkmark-done' },
  no_show: { tone: 'neutral', icon: 'remove-circle' },
};

export function BookingStatusPill({ booking }: { booking: BookingCard }) {
  const status = getDisplayStatus(booking);
  return <Pill label={t(`bookings.statuses.${status}`)} {...APPEARANCES[status]} />;
}
