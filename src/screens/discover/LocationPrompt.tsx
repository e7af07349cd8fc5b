import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { t } from '@/i18n';
import { setPlace } from '@/stores/location';

import { CitySearch } from './components/CitySearch';
import { PositionNotice } from './components/PositionNotice';
import { useCurrentPlace } from './useCurrentPosition';

/** The Discover tab until a location is known. A refusal leads to the city search. */
export function LocationPrompt() {
  const [prefersCity, setPrefersCity] = useState(false);
  const { selectCurrentPlace, isLocating, failure } = useCurrentPlace();
  const isSearching = prefersCity || failure !== null;
  return (
    <Screen
      title={isSearching ? t('location.chooseCity') : t('common.tabs.Discover')}
      offlineMessage={t('common.offlineAction')}
    >
      <ScreenScroll className="gap-3 p-4">
        {isSearching ? (
          <>
            <PositionNotice failure={failure} />
            <CitySearch onSelect={setPlace} />
          </>
        ) : (
          <EmptyState
            illustration="worldMap"
            accent="pin"
            title={t('location.promptTitle')}
            message={t('location.promptMessage')}
            action={{
              label: t('location.useMyLocation'),
              icon: 'locate',
              isLoading: isLocating,
              onPress: selectCurrentPlace,
            }}
          >
            <Button
              variant="text"
              label={t('location.chooseCity')}
              onPress={() => setPrefersCity(true)}
            />
          </EmptyState>
        )}
      </ScreenScroll>
    </Screen>
  );
}
