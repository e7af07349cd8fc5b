import { useAccountAction } from '@/api/moderation';
import { ReasonSheet } from '@/components/ReasonSheet';
import { showToast } from '@/components/Toast';
import { t } from '@/i18n';

interface AccountSuspensionSheetProps {
  userId: string;
  name: string;
  action?: 'suspend' | 'restore';
  onClose: () => void;
}

export function AccountSuspensionSheet({
  userId,
  name,
  action = 'suspend',
  onClose,
}: AccountSuspensionSheetProps) {
  const { mutateAsync } = useAccountAction();
  return (
    <ReasonSheet
      title={t(`moderation.account.${action}.title`, { name })}
      message={t(`moderation.account.${action}.message`)}
      label={t('moderation.reason')}
      confirmLabel={t(`moderation.account.${action}.label`)}
      isDestructive={action === 'suspend'}
      onSubmit={async (reason) => {
        await mutateAsync({ path: { id: userId }, body: { action, reason } });
        showToast(t(`moderation.account.${action}.done`));
      }}
      onClose={onClose}
    />
  );
}
