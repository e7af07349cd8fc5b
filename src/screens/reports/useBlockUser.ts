import { useCreateBlock, useDeleteBlock } from '@/api/blocks';
import { askConfirmation } from '@/components/Dialog';
import { showToast } from '@/components/Toast';
import { getPersonName } from '@/format/text';
import { t } from '@/i18n';

interface NamedUser {
  /** The user's id, also for a provider. */
  id: string;
  name: string | null;
}

/** Returns a function that asks for confirmation, then blocks the user. */
export function useBlockUser() {
  const { mutate } = useCreateBlock();
  return async (user: NamedUser) => {
    const name = getPersonName(user);
    const isConfirmed = await askConfirmation({
      title: t('reports.blockTitle', { name }),
      message: t('reports.blockMessage'),
      confirmLabel: t('reports.block'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    mutate({ path: { id: user.id } }, { onSuccess: () => showToast(t('reports.blocked')) });
  };
}

/** Returns a function that asks for confirmation, then removes the block. */
export function useUnblockUser() {
  const { mutate } = useDeleteBlock();
  return async (user: NamedUser) => {
    const name = getPersonName(user);
    const isConfirmed = await askConfirmation({
      title: t('reports.unblockTitle', { name }),
      message: t('reports.unblockMessage'),
      confirmLabel: t('reports.unblock'),
      cancelLabel: t('reports.keepBlocked'),
    });
    if (!isConfirmed) return;
    mutate({ path: { id: user.id } }, { onSuccess: () => showToast(t('reports.unblocked')) });
  };
}
