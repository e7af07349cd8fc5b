import { useDeleteTimeOff } from '@/api/business';
import type { TimeOff } from '@/api/generated';
import { askConfirmation } from '@/components/Dialog';
import { showToast } from '@/components/Toast';
import { t } from '@/i18n';

import { formatTimeOff } from './format';

/** Returns a function that asks for confirmation, then deletes the time off. */
export function useTimeOffRemoval() {
  const deleteTimeOff = useDeleteTimeOff();
  return async (timeOff: TimeOff) => {
    const isConfirmed = await askConfirmation({
      title: t('timeOff.removeTitle'),
      message: t('timeOff.removeMessage', {
        name: timeOff.resource?.name ?? t('timeOff.everyone'),
        range: formatTimeOff(timeOff),
      }),
      confirmLabel: t('timeOff.remove'),
    });
    if (!isConfirmed) return;
    deleteTimeOff.mutate(
      { path: { id: timeOff.id } },
      { onSuccess: () => showToast(t('timeOff.removed')) },
    );
  };
}
