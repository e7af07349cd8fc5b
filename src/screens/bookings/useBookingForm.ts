import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';

import { type AvailabilitySource, useCreateBooking, useQuote } from '@/api/bookings';
import { getErrorBody } from '@/api/errors';
import type { PetSummary, Service } from '@/api/generated';
import { useApiForm } from '@/forms/useApiForm';
import { useDiscardGuard } from '@/forms/useDiscardGuard';
import { t, type TextKey } from '@/i18n';

import { useCheckout } from '../payments/useCheckout';
import { isSlotError, type TimeSelection } from './schedule';
import { usePetSelection } from './usePetSelection';

const EMPTY_STAY_TEXTS = {
  feedingNotes: '',
  medicationNotes: '',
  emergencyContactName: '',
  emergencyContactPhone: '',
};
const EMPTY_TEXTS = { note: '', ...EMPTY_STAY_TEXTS };
const EMPTY_CHOICES: TimeSelection &
  Record<'resourceId' | 'pickupAddressId' | 'dropoffAddressId', string | null> = {
  startAt: null,
  nightCount: null,
  resourceId: null,
  pickupAddressId: null,
  dropoffAddressId: null,
};
const DEFAULT_VALUES = { ...EMPTY_TEXTS, ...EMPTY_CHOICES };
const TEXT_FIELDS = Object.keys(EMPTY_TEXTS) as (keyof typeof EMPTY_TEXTS)[];

type BookingValues = typeof DEFAULT_VALUES;
export type BookingApiForm = ReturnType<typeof useApiForm<BookingValues>>;

interface BookingFormOptions {
  services: Service[];
  pets: PetSummary[];
  initialService: Service;
  initialPetId?: string;
}

/** The choices of the booking form, their quote, and the payment that submits them. */
export function useBookingForm({
  services,
  pets,
  initialService,
  initialPetId,
}: BookingFormOptions) {
  const navigation = useNavigation();
  const createBooking = useCreateBooking();
  const [chosenService, setChosenService] = useState(initialService);
  // A refetch brings the service's new price. If it was withdrawn, its quote reports that.
  const service = services.find(({ id }) => id === chosenService.id) ?? chosenService;
  const petSelection = usePetSelection(pets, service.species, initialPetId);
  // The last error that belongs to no field. It stays above the Pay button.
  const [checkoutError, setCheckoutError] = useState<unknown>(null);
  // A processor failure leaves an unpaid booking, which the next checkout repeats or replaces.
  const [unpaidBookingId, setUnpaidBookingId] = useState<string | null>(null);

  const apiForm = useApiForm({ defaultValues: DEFAULT_VALUES, onSubmit: submitBooking });
  const { form } = apiForm;
  const values = useStore(form.store, (formState) => formState.values);
  const quoteQuery = useQuote(service.id, {
    startAt: values.startAt,
    nightCount: values.nightCount,
  });
  const checkout = useCheckout(quoteQuery.data?.price.totalMinor);
  useDiscardGuard(!apiForm.isSubmitting && TEXT_FIELDS.some((name) => values[name]));

  async function submitBooking({ startAt, ...details }: BookingValues): Promise<void> {
    const petId = petSelection.selectedPet?.id;
    if (!startAt || !petId) return;
    // A field that the chosen service does not show must not fail validation.
    const hiddenValues = service.kind === 'stay' ? {} : EMPTY_STAY_TEXTS;
    setCheckoutError(null);
    try {
      const booking = await checkout.pay(
        { ...details, ...hiddenValues, serviceId: service.id, petId, startAt },
        async (body) => (await createBooking.mutateAsync({ body })).booking,
      );
      if (booking) showNewBooking(booking.id);
    } catch (error) {
      const errorBody = getErrorBody(error);
      if (errorBody.fields) throw error;
      const purchaseId = errorBody.details?.purchaseId;
      if (typeof purchaseId === 'string') setUnpaidBookingId(purchaseId);
      if (isSlotError(error)) selectTime(EMPTY_CHOICES);
      setCheckoutError(error);
    }
  }

  function showNewBooking(id: string) {
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs', params: { screen: 'Bookings' } },
        { name: 'Booking', params: { id, isNew: true } },
      ],
    });
  }

  function selectTime({ startAt, nightCount }: TimeSelection) {
    form.setFieldValue('startAt', startAt);
    form.setFieldValue('nightCount', nightCount);
    setCheckoutError(null);
  }

  function selectResource(resourceId: string | null) {
    form.setFieldValue('resourceId', resourceId);
    selectTime(EMPTY_CHOICES);
  }

  function selectService(newService: Service) {
    if (newService.id === service.id) return;
    setChosenService(newService);
    selectResource(newService.kind === service.kind ? values.resourceId : null);
  }

  function findMissingChoice(): TextKey | null {
    if (petSelection.eligiblePets.length === 0) return 'bookings.form.needsPet';
    if (!petSelection.selectedPet) return 'bookings.form.choosePet';
    if (service.kind === 'stay' && !values.nightCount) return 'bookings.form.chooseDates';
    if (!values.startAt) return 'bookings.form.chooseTime';
    const hasAddresses = values.pickupAddressId && values.dropoffAddressId;
    if (service.kind === 'transport' && !hasAddresses) return 'bookings.form.chooseAddresses';
    return quoteQuery.data ? null : 'bookings.form.needsQuote';
  }

  function getAvailabilitySource(): AvailabilitySource {
    const { resourceId } = values;
    return unpaidBookingId
      ? { type: 'booking', id: unpaidBookingId, serviceId: service.id, resourceId }
      : { type: 'service', id: service.id, resourceId };
  }

  const missingChoice = findMissingChoice();
  // Pay waits for the quote of the current choices, so that its terms are seen first.
  const isQuoteOutdated = quoteQuery.isPlaceholderData && quoteQuery.isFetching;
  return {
    apiForm,
    values,
    service,
    petSelection,
    quoteQuery,
    checkout,
    checkoutError,
    availabilitySource: getAvailabilitySource(),
    selectService,
    selectResource,
    selectTime,
    payButtonProps: {
      label: checkout.buttonProps.label,
      isLoading: checkout.buttonProps.isLoading || isQuoteOutdated,
      disabledReason: checkout.buttonProps.disabledReason ?? (missingChoice && t(missingChoice)),
      onPress: apiForm.submit,
    },
  };
}
