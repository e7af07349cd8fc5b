import type { Booking } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/components/tones';
import { t } from '@/i18n';

type Status = Booking['status'];

// Confirmed is the usual status, so it has no icon. Colour alone never tells the others apart.
const STYLES: Partial<Record<Status, { tone: Tone; icon?: IconName }>> = {
  pending: { tone: 'info', icon: 'hourglass' },
  confirmed: { tone: 'success' },
  no_show: { tone: 'danger', icon: 'close-circle' },
};

export function getStatusStyle(status: Status) {
  const style = STYLES[status] ?? { tone: 'neutral', icon: 'checkmark-circle' };
  return { ...style, label: t(`bookings.statuses.${status}`) };
}
