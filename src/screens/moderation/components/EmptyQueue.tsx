import type { QueueCounts } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { t } from '@/i18n';
import type { IllustrationName } from '@/theme/illustrations';

const ILLUSTRATIONS: Record<keyof QueueCounts, IllustrationName> = {
  payments: 'card',
  withdrawals: 'purse',
  refunds: 'coin',
  disputes: 'speech',
  failedTrips: 'package',
  unassignedTrips: 'scooter',
  listings: 'store',
};

export function EmptyQueue({ queue }: { queue: keyof QueueCounts }) {
  return (
    <EmptyState
      illustration={ILLUSTRATIONS[queue]}
      accent="sparkles"
      title={t(`moderation.queues.${queue}.emptyTitle`)}
      message={t(`moderation.queues.${queue}.emptyMessage`)}
    />
  );
}
