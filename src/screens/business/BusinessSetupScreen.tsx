import { useBusiness, useCreateListing, useCreateService, useUpdateListing } from '@/api/business';
import type { ListingRequest, ListingUpdate } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { PendingScreen } from '@/components/PendingScreen';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { SetupSummary } from './components/SetupSummary';
import { StepBar } from './components/StepBar';
import { DetailsForm } from './forms/DetailsForm';
import { type EditorFrame, EditorScreen } from './forms/EditorScreen';
import { GalleryForm } from './forms/GalleryForm';
import { HoursForm } from './forms/HoursForm';
import { LocationForm } from './forms/LocationForm';
import { getDefaultServiceKind, ServiceForm } from './forms/ServiceForm';
import { FORM_STEPS, getNextStep } from './setupSteps';

/** Each step saves, so the set-up can be left and resumed from the checklist. */
export function BusinessSetupScreen({ route, navigation }: ScreenProps<'BusinessSetup'>) {
  const businessQuery = useBusiness();
  const createListing = useCreateListing();
  const updateListing = useUpdateListing();
  const createService = useCreateService();
  const business = businessQuery.data;
  if (business === undefined)
    return <PendingScreen title={t('setup.title')} query={businessQuery} />;
  if (business && route.params?.step === 'summary') return <SetupSummary business={business} />;

  const step = (business && FORM_STEPS.find((name) => name === route.params?.step)) ?? 'details';
  const stepNumber = FORM_STEPS.indexOf(step) + 1;
  const previousStep = FORM_STEPS[FORM_STEPS.indexOf(step) - 1];
  const frame: EditorFrame = {
    title: t('setup.stepNumber', { number: stepNumber, total: FORM_STEPS.length }),
    header: <StepBar variant="header" stepCount={FORM_STEPS.length} filledCount={stepNumber} />,
    heading: (
      <Text role="heading" variant="title">
        {t(`setup.steps.${step}`)}
      </Text>
    ),
    submitLabel: t(step === 'offer' ? 'setup.publish' : 'common.continue'),
    secondaryAction: previousStep && {
      label: t('setup.previous'),
      onPress: () => navigation.replace('BusinessSetup', { step: previousStep }),
    },
  };

  async function openNextStep() {
    const { data: savedBusiness } = await businessQuery.refetch();
    const nextStep = getNextStep(step, savedBusiness?.missingRequirements);
    navigation.replace('BusinessSetup', { step: nextStep });
  }

  const saveListing = (body: ListingUpdate) =>
    updateListing.mutateAsync({ body }).then(openNextStep);
  const saveNewListing = (body: ListingRequest) =>
    createListing.mutateAsync({ body }).then(openNextStep);

  if (!business || step === 'details') {
    const onSave = business ? saveListing : saveNewListing;
    return <DetailsForm business={business} frame={frame} onSave={onSave} />;
  }
  if (step !== 'offer') {
    const Form = { location: LocationForm, photos: GalleryForm, hours: HoursForm }[step];
    return <Form business={business} frame={frame} onSave={saveListing} />;
  }
  if (business.listing.category !== 'shop') {
    return (
      <ServiceForm
        defaultKind={getDefaultServiceKind(business.listing.category)}
        frame={frame}
        onSave={(body) => createService.mutateAsync({ body }).then(openNextStep)}
      />
    );
  }
  if (business.productCount > 0) return <SetupSummary business={business} />;
  return (
    <EditorScreen
      frame={{ ...frame, submitLabel: t('setup.addProduct') }}
      formState={{
        submit: () => navigation.navigate('AddProduct'),
        isSubmitting: false,
        hasUnsavedChanges: false,
      }}
    >
      <EmptyState
        illustration="bags"
        accent="cannedFood"
        title={t('setup.firstProductTitle')}
        message={t('setup.firstProductMessage')}
      />
    </EditorScreen>
  );
}
