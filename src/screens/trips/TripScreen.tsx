import { useIsFocused } from '@react-navigation/native';

import { useProfile } from '@/api/profile';
import { useTrip } from '@/api/trips';
import { Card, Divider, RowCard } from '@/components/Card';
import { PendingScreen } from '@/components/PendingScreen';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Timeline } from '@/components/Timeline';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { ProblemReportCard } from '../disputes/ProblemReportCard';
import { PaymentStatusCard } from '../payments/PaymentStatusCard';
import { TripRatingCard } from '../ratings/TripRatingCard';
import { CourierRow } from './components/CourierRow';
import { TripHeading } from './components/TripHeading';
import { TripRoute } from './components/TripRoute';
import { AbortTripActions, NextStopActions, TakeButton } from './CourierActions';
import { listStops } from './tripStops';
import { buildTripTimeline } from './tripTimeline';

const SUBJECT_ROUTES = { order: 'Order', booking: 'Booking' } as const;

export function TripScreen({ route, navigation }: ScreenProps<'Trip'>) {
  const { role } = useProfile();
  const isCourier = role === 'courier';
  const isFocused = useIsFocused();
  const tripQuery = useTrip(route.params.id, { isPolling: isCourier && isFocused });
  const detail = tripQuery.data;
  if (!detail) return <PendingScreen title={t('trips.trip')} query={tripQuery} />;

  const { trip, contacts, allowedActions, payment } = detail;
  const isCourierOnTrip = allowedActions.includes('fail');
  const footer = isCourierOnTrip ? (
    <NextStopActions {...detail} />
  ) : (
    allowedActions.includes('take') && <TakeButton trip={trip} />
  );
  const openSubject = () =>
    navigation.navigate(SUBJECT_ROUTES[trip.purpose], { id: trip.subjectId }, { pop: true });

  return (
    <Screen title={t('trips.trip')} footer={footer}>
      <ScreenScroll className="gap-3 p-4" onRefresh={tripQuery.refetch}>
        {!isCourier && (
          <Card className="px-4">
            <CourierRow view={detail} />
          </Card>
        )}
        {role === 'owner' && trip.status === 'delivered' && <TripRatingCard tripId={trip.id} />}
        <Card>
          <TripHeading trip={trip} showsFee={isCourier} />
          <Divider />
          <TripRoute stops={listStops(trip, contacts)} />
          {isCourierOnTrip && (
            <>
              <Divider />
              <AbortTripActions {...detail} />
            </>
          )}
        </Card>
        <Timeline steps={buildTripTimeline(detail)} />
        {payment && <PaymentStatusCard payment={payment} />}
        {!isCourier && (
          <>
            <RowCard>
              <Row
                icon="receipt-outline"
                title={t(`trips.subjects.${trip.purpose}`)}
                subtitle={t('trips.subjectHint')}
                onPress={openSubject}
              />
            </RowCard>
            <ProblemReportCard paymentId={trip.paymentId} />
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
