import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { fetchPlace } from '@/api/cities';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { Point } from '@/format/geography';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { type Place, setPlace, useLocation } from '@/stores/location';

import { CitySearch } from './components/CitySearch';
import { PositionNotice } from './components/PositionNotice';
import { useCurrentPlace } from './useCurrentPosition';

const MAP_RADIUS_KM = 8;

export function LocationScreen({ navigation }: ScreenProps<'Location'>) {
  const { map } = getAdapters();
  const place = useLocation((state) => state.place);
  const [mode, setMode] = useState<'city' | 'pin'>('city');
  const [pin, setPin] = useState<Point | null>(null);
  const { selectCurrentPlace, isLocating, failure } = useCurrentPlace(navigation.goBack);

  function selectPlace(newPlace: Place) {
    setPlace(newPlace);
    navigation.goBack();
  }
  const selectPin = useMutation({ mutationFn: fetchPlace, onSuccess: selectPlace });

  return (
    <Screen
      title={t('location.title')}
      offlineMessage={t('common.offlineAction')}
      footer={
        mode === 'pin' && (
          <Button
            label={t('location.usePin')}
            disabledReason={!pin && t('location.pinHint')}
            isLoading={selectPin.isPending}
            onPress={() => pin && selectPin.mutate(pin)}
          />
        )
      }
    >
      {map.isAvailable && place && (
        <View className="px-4 pt-4">
          <SegmentedControl
            value={mode}
            onChange={setMode}
            options={[
              { value: 'city', label: t('location.city') },
              { value: 'pin', label: t('location.pinLabel') },
            ]}
          />
        </View>
      )}
      {mode === 'pin' && place ? (
        <View className="mt-4 flex-1">
          <map.View
            center={place}
            radiusKm={MAP_RADIUS_KM}
            pins={pin ? [{ id: 'pin', label: t('location.pinLabel'), ...pin }] : []}
            onPress={setPin}
          />
        </View>
      ) : (
        <ScreenScroll className="gap-3 p-4">
          <Button
            variant="outline"
            icon="locate"
            label={t('location.useMyLocation')}
            isLoading={isLocating}
            onPress={selectCurrentPlace}
          />
          <PositionNotice failure={failure} />
          <CitySearch onSelect={selectPlace} />
        </ScreenScroll>
      )}
    </Screen>
  );
}
