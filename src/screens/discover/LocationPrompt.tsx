import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { t } from '@/i18n';
import { setPlace } from '@/stores/location';

import { PlacePicker } from './components/PlacePicker';
import { useCurrentPlace } from './useCurrentPosition';

/** The Discover tab until a location is known. A refusal leads to the city search. */
export function LocationPrompt() {
  const [prefersCity, setPrefersCity] = useState(false);
  const currentPlace = useCurrentPlace();
  const isSearching = prefersCity || currentPlace.failure !== null;
  return (
    <Screen
      title={isSearching ? t('location.chooseCity') : t('common.tabs.Discover')}
      offlineMessage={t('common.offlineAction')}
    >
      {isSearching ? (
        <PlacePicker currentPlace={currentPlace} onSelect={setPlace} />
      ) : (
        <ScreenScroll>
          <EmptyState
            illustration="worldMap"
            accent="pin"
            title={t('location.promptTitle')}
            message={t('location.promptMessage')}
            action={{
              label: t('location.useMyLocation'),
              icon: 'locate',
              isLoading: currentPlace.isLocating,
              onPress: currentPlace.selectCurrentPlace,
            }}
          >
            <Button
              variant="text"
              label={t('location.chooseCity')}
              onPress={() => setPrefersCity(true)}
            />
          </EmptyState>
        </ScreenScroll>
      )}
    </Screen>
  );
}
