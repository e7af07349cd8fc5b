import type { ComponentType } from 'react';

import { useUpdateListing } from '@/api/business';
import { t } from '@/i18n';

import { BusinessGate } from './components/BusinessGate';
import { BookingSettingsForm } from './forms/BookingSettingsForm';
import { DetailsForm } from './forms/DetailsForm';
import type { ListingFormProps } from './forms/EditorScreen';
import { GalleryForm } from './forms/GalleryForm';
import { HoursForm } from './forms/HoursForm';
import { LocationForm } from './forms/LocationForm';
import { useEditResult } from './useEditResult';

function ListingEditor({ title, Form }: { title: string; Form: ComponentType<ListingFormProps> }) {
  const updateListing = useUpdateListing();
  const { finishEdit, resultScreen } = useEditResult();
  if (resultScreen) return resultScreen;
  return (
    <BusinessGate title={title}>
      {(business) => (
        <Form
          business={business}
          frame={{ title }}
          onSave={(body) => updateListing.mutateAsync({ body }).then(finishEdit)}
        />
      )}
    </BusinessGate>
  );
}

export function EditListingScreen() {
  return <ListingEditor title={t('listing.details.title')} Form={DetailsForm} />;
}

export function EditLocationScreen() {
  return <ListingEditor title={t('listing.location.title')} Form={LocationForm} />;
}

export function EditGalleryScreen() {
  return <ListingEditor title={t('listing.gallery.title')} Form={GalleryForm} />;
}

export function EditHoursScreen() {
  return <ListingEditor title={t('listing.hours.title')} Form={HoursForm} />;
}

export function BookingSettingsScreen() {
  return <ListingEditor title={t('listing.settings.title')} Form={BookingSettingsForm} />;
}
