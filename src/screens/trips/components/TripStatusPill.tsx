import type { Trip } from '@/api/generated';
import { Pill } from '@/components/Pill';
import type { Tone } from '@/components/tones';
import { t } from '@/i18n';

const STATUS_TONES: Record<Trip['status'], Tone> = {
  unassigned: 'info',
  assigned: 'success',
  picked_up: 'success',
  delivered: 'neutral',
  failed: 'warning',
  cancelled: 'danger',
};

export function TripStatusPill({ status }: { status: Trip['status'] }) {
  return <Pill tone={STATUS_TONES[status]} label={t(`trips.statuses.${status}`)} />;
}
