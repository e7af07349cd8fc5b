import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useBooking, useRefetchBooking } from '@/api/bookings';
import type { Booking, BookingDetail } from '@/api/generated';
import { useProfile } from '@/api/profile';
import { Button } from '@/components/Button';
import { PendingScreen } from '@/components/PendingScreen';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Text } from '@/components/Text';
import { Timeline } from '@/components/Timeline';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { ProblemReportCard } from '../disputes/ProblemReportCard';
import { ContinuePaymentButton } from '../payments/ContinuePaymentButton';
import { SuccessMark } from '../payments/SuccessMark';
import { TripRatingCard } from '../ratings/TripRatingCard';
import { VisitRatingCard } from '../ratings/VisitRatingCard';
import { TripCard } from '../trips/TripCard';
import { isActive, isCancelled, isRefunded } from './bookingStatus';
import {
  BookingActionButtons,
  CHANGE_ACTIONS,
  filterAllowedActions,
  MAIN_ACTIONS,
} from './components/BookingActionButtons';
import { BookingFactsCard } from './components/BookingFactsCard';
import { EarningCard, PaidPriceCard } from './components/BookingPriceCards';
import { BookingDetailSkeleton } from './components/BookingSkeletons';
import { BookingSummaryCard } from './components/BookingSummaryCard';
import { PetHealthCard } from './components/PetHealthCard';
import { buildTimelineSteps } from './timelineSteps';
import { useBookingActions } from './useBookingActions';

export function BookingScreen({ route: { params } }: ScreenProps<'Booking'>) {
  const query = useBooking(params.id);
  const refetch = useRefetchBooking();
  const isOwner = useProfile().role === 'owner';
  const actions = useBookingActions();
  if (!query.data) {
    return (
      <PendingScreen
        title={t('bookings.title')}
        query={query}
        skeleton={<BookingDetailSkeleton />}
      />
    );
  }

  const detail = query.data;
  const { booking } = detail;

  function renderFooter() {
    if (booking.payment.status === 'initiated') {
      return <ContinuePaymentButton payment={booking.payment} />;
    }
    if (isOwner) return !isActive(booking) && <BookAgainButton booking={booking} />;
    return (
      filterAllowedActions(booking, MAIN_ACTIONS).length > 0 && (
        <BookingActionButtons booking={booking} actions={actions} candidates={MAIN_ACTIONS} />
      )
    );
  }

  return (
    <Screen title={t('bookings.title')} footer={renderFooter()}>
      <ScreenScroll onRefresh={refetch} className="gap-3 p-4">
        {params.isNew && booking.status === 'pending' && (
          <View className="gap-1 pb-1">
            <SuccessMark />
            <Text role="heading" variant="header" align="center">
              {t('bookings.detail.requestSent')}
            </Text>
          </View>
        )}
        <BookingSummaryCard detail={detail} isOwner={isOwner} />
        {isOwner ? <OwnerCards detail={detail} /> : <ProviderCards detail={detail} />}
        <BookingActionButtons booking={booking} actions={actions} candidates={CHANGE_ACTIONS} />
      </ScreenScroll>
      {actions.sheet}
    </Screen>
  );
}

function OwnerCards({ detail }: { detail: BookingDetail }) {
  const { booking, tripId } = detail;
  const isCompleted = booking.status === 'completed';
  return (
    <>
      {tripId && <TripCard tripId={tripId} />}
      {isCompleted && <VisitRatingCard bookingId={booking.id} />}
      {isCompleted && tripId && <TripRatingCard tripId={tripId} />}
      {/* After a cancellation, the refund is what the owner looks for first. */}
      {isCancelled(booking) && <PaidPriceCard booking={booking} />}
      <Timeline steps={buildTimelineSteps(detail, true)} />
      {!isCancelled(booking) && <PaidPriceCard booking={booking} />}
      <BookingFactsCard detail={detail} />
      <ProblemReportCard paymentId={booking.payment.id} />
    </>
  );
}

function ProviderCards({ detail }: { detail: BookingDetail }) {
  const { booking, petHealth, tripId } = detail;
  return (
    <>
      <ProblemReportCard paymentId={booking.payment.id} />
      {tripId && <TripCard tripId={tripId} />}
      {booking.status === 'completed' && <VisitRatingCard bookingId={booking.id} />}
      <PetHealthCard pet={booking.pet} health={petHealth} />
      <BookingFactsCard detail={detail} />
      <Timeline steps={buildTimelineSteps(detail, false)} />
      {!isRefunded(booking) && <EarningCard booking={booking} />}
    </>
  );
}

function BookAgainButton({ booking: { provider, serviceId, pet } }: { booking: Booking }) {
  const navigation = useNavigation();
  return (
    <Button
      label={t('bookings.detail.bookAgain')}
      icon="repeat"
      onPress={() =>
        navigation.navigate('BookingForm', { providerId: provider.id, serviceId, petId: pet.id })
      }
    />
  );
}
