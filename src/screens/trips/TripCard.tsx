import { useNavigation } from '@react-navigation/native';

import { useTrip } from '@/api/trips';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { ListSkeleton } from '@/components/Skeleton';
import { t } from '@/i18n';

import { CourierRow } from './components/CourierRow';

/** The courier and progress of an order's or a booking's trip. It opens the trip. */
export function TripCard({ tripId }: { tripId: string }) {
  const navigation = useNavigation();
  const { data: detail, isLoading } = useTrip(tripId);
  const openTrip = () => navigation.navigate('Trip', { id: tripId }, { pop: true });
  if (isLoading) return <ListSkeleton count={1} pictureClassName="h-11 w-11" />;
  return (
    <Card className="px-4">
      {detail ? (
        <CourierRow view={detail} onPress={openTrip} />
      ) : (
        <Row icon="bicycle-outline" title={t('trips.track')} onPress={openTrip} />
      )}
    </Card>
  );
}
