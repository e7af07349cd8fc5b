import { View } from 'react-native';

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
import { EditorScreen } from './forms/EditorScreen';
import { GalleryForm } from './forms/GalleryForm';
import { HoursForm } from './forms/HoursForm';
import { LocationForm } from './forms/LocationForm';
import { getDefaultServiceKind, ServiceForm } from './forms/ServiceForm';
import { FORM_STEPS, type FormStep } from './setupSteps';

/** Each step saves, so the set-up can be left and resumed from the checklist. */
export function BusinessSetupScreen({ route, navigation }: ScreenProps<'BusinessSetup'>) {
  const businessQuery = useBusiness();
  const createListing = useCreateListing();
  const updateListing = useUpdateListing();
  const createService = useCreateService();
  const business = businessQuery.data;
  const title = t('setup.title');
  if (business === undefined) return <PendingScreen title={title} query={businessQuery} />;
  if (business && route.params?.step === 'summary') return <SetupSummary business={business} />;

  const step = (business && FORM_STEPS.find((name) => name === route.params?.step)) ?? 'details';
  const previousStep = FORM_STEPS[FORM_STEPS.indexOf(step) - 1];
  const frame = {
    title,
    header: <StepHeader step={step} />,
    submitLabel: t(step === 'offer' ? 'setup.publish' : 'common.continue'),
    onPrevious: previousStep && (() => navigation.replace('BusinessSetup', { step: previousStep })),
  };

  async function openNextStep() {
    const { data: savedBusiness } = await businessQuery.refetch();
    const nextStep = FORM_STEPS[FORM_STEPS.indexOf(step) + 1] ?? 'summary';
    const isComplete = savedBusiness?.missingRequirements.length === 0;
    navigation.replace('BusinessSetup', { step: isComplete ? 'summary' : nextStep });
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
      submit={() => navigation.navigate('AddProduct')}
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

function StepHeader({ step }: { step: FormStep }) {
  const number = FORM_STEPS.indexOf(step) + 1;
  return (
    <View className="gap-3">
      <StepBar variant="header" stepCount={FORM_STEPS.length} filledCount={number} />
      <View>
        <Text variant="caption" color="onHeader">
          {t('setup.stepNumber', { number, total: FORM_STEPS.length })}
        </Text>
        <Text role="heading" variant="title" color="onHeader">
          {t(`setup.steps.${step}`)}
        </Text>
      </View>
    </View>
  );
}
