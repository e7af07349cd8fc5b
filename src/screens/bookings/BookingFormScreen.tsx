import type { PetSummary, ProviderDetail, Service } from '@/api/generated';
import { getErrorMessage } from '@/api/errors';
import { usePets } from '@/api/pets';
import { useProvider } from '@/api/providers';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { PendingScreen } from '@/components/PendingScreen';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { PaymentFailureNotice, PaymentMethodOptions } from '../payments/PaymentMethodPicker';
import { NoteField, RouteFields, StayFields } from './components/BookingFormFields';
import { BookingFormSkeleton, PriceSkeleton } from './components/BookingSkeletons';
import { CancellationTerms } from './components/CancellationTerms';
import { PetChooser } from './components/PetChooser';
import { PriceRows } from './components/PriceRows';
import { ServiceChooser } from './components/ServiceChooser';
import { SlotPicker } from './components/SlotPicker';
import { StayPicker } from './components/StayPicker';
import { useBookingForm } from './useBookingForm';

export function BookingFormScreen({ route: { params }, navigation }: ScreenProps<'BookingForm'>) {
  const providerQuery = useProvider(params.providerId);
  const petsQuery = usePets();
  const title = t('bookings.form.titles.visit');
  if (!providerQuery.data || !petsQuery.data) {
    const query = providerQuery.data ? petsQuery : providerQuery;
    return <PendingScreen title={title} query={query} skeleton={<BookingFormSkeleton />} />;
  }

  const { provider, services } = providerQuery.data;
  const initialService = services.find(({ id }) => id === params.serviceId) ?? services[0];
  if (!initialService) {
    return (
      <Screen title={title}>
        <ScreenScroll>
          <EmptyState
            illustration="calendar"
            title={t('bookings.form.noServicesTitle')}
            message={t('bookings.form.noServicesMessage', { provider: provider.name })}
            action={{
              label: t('bookings.list.findCare'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
            }}
          />
        </ScreenScroll>
      </Screen>
    );
  }
  return (
    <BookingForm
      listing={providerQuery.data}
      pets={petsQuery.data.items}
      initialService={initialService}
      initialPetId={params.petId}
    />
  );
}

interface BookingFormProps {
  listing: ProviderDetail;
  pets: PetSummary[];
  initialService: Service;
  initialPetId?: string;
}

function BookingForm({ listing, ...options }: BookingFormProps) {
  const state = useBookingForm({ services: listing.services, ...options });
  const { service, values, quoteQuery, checkout, checkoutError, availabilitySource } = state;
  const quote = quoteQuery.data;

  return (
    <Screen
      title={t(`bookings.form.titles.${service.kind}`)}
      offlineMessage={t('common.offlineAction')}
      footer={
        <>
          {checkoutError ? <Notice tone="danger" message={getErrorMessage(checkoutError)} /> : null}
          <PaymentFailureNotice checkout={checkout} />
          {/* Pay asks for no confirmation, so this warning must be visible without scrolling. */}
          {quote && !quote.isRefundable && <CancellationTerms terms={quote} />}
          <Button icon={`${checkout.method}-outline`} {...state.payButtonProps} />
        </>
      }
    >
      <ScreenScroll className="gap-3 p-4">
        <ServiceChooser
          listing={listing}
          service={service}
          resourceId={values.resourceId}
          onServiceChange={state.selectService}
          onResourceChange={state.selectResource}
        />
        <PetChooser selection={state.petSelection} species={service.species} />
        {service.kind === 'stay' ? (
          <StayPicker
            key={service.id}
            source={availabilitySource}
            checkOutMinute={listing.provider.checkOutMinute}
            value={values}
            onChange={state.selectTime}
          />
        ) : (
          <SlotPicker
            key={`${service.id}:${values.resourceId}`}
            source={availabilitySource}
            value={values.startAt}
            onChange={(startAt) => state.selectTime({ startAt, nightCount: null })}
          />
        )}
        {service.kind === 'stay' && <StayFields {...state.apiForm} />}
        {service.kind === 'transport' && <RouteFields {...state.apiForm} />}
        <NoteField {...state.apiForm} />
        {quote ? (
          <Card className="gap-1.5 px-4 py-3">
            <PriceRows
              price={{ ...quote, ...quote.price }}
              totalLabel={t('bookings.price.total')}
            />
            {quote.isRefundable && <CancellationTerms terms={quote} />}
          </Card>
        ) : (
          <QueryFallback isInline query={quoteQuery} skeleton={<PriceSkeleton />} />
        )}
        {quote && <PaymentMethodOptions checkout={checkout} />}
      </ScreenScroll>
    </Screen>
  );
}
