import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useBooking, useRescheduleBooking, useRescheduleQuote } from '@/api/bookings';
import type { Booking, ProviderDetail } from '@/api/generated';
import { useProvider } from '@/api/providers';
import { useIsOnline } from '@/api/useIsOnline';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { PendingScreen } from '@/components/PendingScreen';
import { ProviderCover } from '@/components/ProviderCover';
import type { QueryState } from '@/components/QueryView';
import { RetryNotice } from '@/components/RetryNotice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { showToast } from '@/components/Toast';
import { formatBookingTime } from '@/format/bookings';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { SlotSkeleton } from './components/BookingSkeletons';
import { CancellationTerms } from './components/CancellationTerms';
import { SlotPicker } from './components/SlotPicker';
import { listStaffChoices, StaffChooser } from './components/StaffChooser';
import { StayPicker } from './components/StayPicker';
import { isSlotError } from './schedule';

export function RescheduleScreen({ route }: ScreenProps<'Reschedule'>) {
  const query = useBooking(route.params.id);
  if (!query.data) return <PendingForm query={query} />;
  return <ListingLoader booking={query.data.booking} />;
}

function ListingLoader({ booking }: { booking: Booking }) {
  const query = useProvider(booking.provider.id);
  if (!query.data) return <PendingForm query={query} />;
  return <RescheduleForm booking={booking} listing={query.data} />;
}

function PendingForm({ query }: { query: QueryState }) {
  const title = t('bookings.actions.reschedule');
  return <PendingScreen title={title} query={query} skeleton={<SlotSkeleton />} />;
}

function RescheduleForm({ booking, listing }: { booking: Booking; listing: ProviderDetail }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useRescheduleBooking();
  const currentStaff = listStaffChoices(listing, booking.kind).find(
    ({ id }) => id === booking.resource.id,
  );
  const [resourceId, setResourceId] = useState(currentStaff?.id ?? null);
  const [startAt, setStartAt] = useState<string | null>(null);
  const quoteQuery = useRescheduleQuote(booking.id, startAt);
  const source = { type: 'booking', id: booking.id, resourceId } as const;
  const isSameResource = resourceId === null || resourceId === booking.resource.id;
  const isUnchanged = !startAt || (startAt === booking.startAt && isSameResource);

  function getDisabledReason(): string | null {
    if (!isOnline) return t('common.offlineAction');
    if (isUnchanged) return t('bookings.reschedule.chooseTime');
    // The new time may be non-refundable, so its terms are seen first.
    return quoteQuery.error && !quoteQuery.data ? t('bookings.reschedule.needsTerms') : null;
  }

  function submit() {
    if (!startAt) return;
    mutate(
      { path: { id: booking.id }, body: { startAt, resourceId } },
      {
        onSuccess: () => {
          showToast(t('bookings.results.reschedule'));
          navigation.goBack();
        },
        onError: (error) => isSlotError(error) && setStartAt(null),
      },
    );
  }

  return (
    <Screen
      title={t('bookings.actions.reschedule')}
      offlineMessage={t('common.offlineAction')}
      footer={
        <>
          {quoteQuery.data ? (
            <CancellationTerms terms={quoteQuery.data} />
          ) : (
            <RetryNotice query={quoteQuery} message={t('bookings.reschedule.termsFailed')} />
          )}
          <Button
            label={t('bookings.reschedule.submit')}
            isLoading={isPending || quoteQuery.isLoading}
            disabledReason={getDisabledReason()}
            onPress={submit}
          />
        </>
      }
    >
      <ScreenScroll className="gap-3 p-4">
        <RowCard>
          <Row
            leading={<ProviderCover provider={booking.provider} size={48} />}
            title={joinFacts([booking.title, booking.pet.name])}
            subtitle={t('bookings.reschedule.current', { time: formatBookingTime(booking) })}
          />
        </RowCard>
        <Notice
          tone="info"
          icon="information-circle-outline"
          message={t('bookings.reschedule.explanation', { provider: booking.provider.name })}
        />
        <StaffChooser
          listing={listing}
          kind={booking.kind}
          value={resourceId}
          onChange={(id) => {
            setResourceId(id);
            setStartAt(null);
          }}
        />
        {booking.kind === 'stay' ? (
          <StayPicker
            source={source}
            checkOutMinute={listing.provider.checkOutMinute}
            currentStay={booking}
            value={{ startAt, nightCount: booking.nightCount }}
            onChange={(selection) => setStartAt(selection.startAt)}
          />
        ) : (
          <SlotPicker key={resourceId} source={source} value={startAt} onChange={setStartAt} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
