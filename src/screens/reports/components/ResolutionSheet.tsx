import { type ResolutionAction, useResolveReports } from '@/api/reports';
import { ReasonSheet } from '@/components/ReasonSheet';
import { showToast } from '@/components/Toast';
import { t } from '@/i18n';

export interface PendingResolution {
  caseId: string;
  action: ResolutionAction;
}

export function ResolutionSheet({
  caseId,
  action,
  onClose,
}: PendingResolution & { onClose: () => void }) {
  const { mutateAsync } = useResolveReports(action);
  return (
    <ReasonSheet
      title={t(`reports.${action}.title`)}
      message={t(`reports.${action}.message`)}
      label={t('reports.note')}
      confirmLabel={t(`reports.${action}.action`)}
      isOptional
      isDestructive={action === 'hide'}
      onSubmit={async (reason) => {
        await mutateAsync({ path: { id: caseId }, body: { reason } });
        showToast(t(`reports.${action}.done`));
      }}
      onClose={onClose}
    />
  );
}
