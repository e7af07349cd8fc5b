import { Button } from '@/components/Button';
import { ScreenScroll } from '@/components/ScreenScroll';
import { t } from '@/i18n';
import type { Place } from '@/stores/location';

import type { useCurrentPlace } from '../useCurrentPosition';
import { CitySearch } from './CitySearch';
import { PositionNotice } from './PositionNotice';

interface PlacePickerProps {
  currentPlace: ReturnType<typeof useCurrentPlace>;
  onSelect: (place: Place) => void;
}

/** Offers the phone's position and the city search. */
export function PlacePicker({ currentPlace, onSelect }: PlacePickerProps) {
  return (
    <ScreenScroll className="gap-3 p-4">
      <PositionNotice failure={currentPlace.failure} />
      <Button
        variant="outline"
        icon="locate"
        label={t('location.useMyLocation')}
        isLoading={currentPlace.isLocating}
        onPress={currentPlace.selectCurrentPlace}
      />
      <CitySearch onSelect={onSelect} />
    </ScreenScroll>
  );
}
