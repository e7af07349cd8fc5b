import { useCreateTimeOff, useResources } from '@/api/business';
import { PendingScreen } from '@/components/PendingScreen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { BusinessGate } from './components/BusinessGate';
import { TimeOffForm } from './forms/TimeOffForm';
import { useEditResult } from './useEditResult';

export function AddTimeOffScreen({ route }: ScreenProps<'AddTimeOff'>) {
  const title = t('timeOff.add');
  const date = route.params?.date;
  const resourcesQuery = useResources();
  const createTimeOff = useCreateTimeOff();
  const { finishEdit, resultScreen } = useEditResult();
  if (resultScreen) return resultScreen;
  if (!resourcesQuery.data) return <PendingScreen title={title} query={resourcesQuery} />;
  return (
    <BusinessGate title={title}>
      {({ today }) => (
        <TimeOffForm
          resources={resourcesQuery.data.items}
          today={today}
          initialDate={date && date > today ? date : today}
          onSave={(body) => createTimeOff.mutateAsync({ body }).then(finishEdit)}
        />
      )}
    </BusinessGate>
  );
}
