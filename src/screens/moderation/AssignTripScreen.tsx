import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { CourierDirectory } from './components/CourierDirectory';
import { getAccountName } from './labels';
import { useDecisionSheet } from './useDecisionSheet';

export function AssignTripScreen({ route, navigation }: ScreenProps<'AssignTrip'>) {
  const { openDecision, decisionSheet } = useDecisionSheet(() => navigation.goBack());
  return (
    <CourierDirectory
      title={t('moderation.couriers.choose')}
      isAssignable
      onSelect={(courier) =>
        openDecision({
          action: 'assign_trip',
          id: route.params.id,
          courierId: courier.id,
          values: { name: getAccountName(courier) },
        })
      }
    >
      {decisionSheet}
    </CourierDirectory>
  );
}
