import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { fetchPlace } from '@/api/cities';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { Point } from '@/format/geography';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { type Place, setPlace, useLocation } from '@/stores/location';

import { PlacePicker } from './components/PlacePicker';
import { useCurrentPlace } from './useCurrentPosition';

const MAP_RADIUS_KM = 8;

export function LocationScreen({ navigation }: ScreenProps<'Location'>) {
  const { map } = getAdapters();
  const place = useLocation((state) => state.place);
  const [mode, setMode] = useState<'city' | 'pin'>('city');
  const [pin, setPin] = useState<Point | null>(null);
  const currentPlace = useCurrentPlace(selectPlace);
  const resolvePin = useMutation({ mutationFn: fetchPlace });

  function selectPlace(newPlace: Place) {
    setPlace(newPlace);
    navigation.goBack();
  }

  return (
    <Screen
      title={t('location.title')}
      offlineMessage={t('common.offlineAction')}
      footer={
        mode === 'pin' && (
          <Button
            label={t('location.usePin')}
            disabledReason={!pin && t('location.pinHint')}
            isLoading={resolvePin.isPending}
            onPress={() => pin && resolvePin.mutate(pin, { onSuccess: selectPlace })}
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
              { value: 'pin', label: t('location.pinMode') },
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
        <PlacePicker currentPlace={currentPlace} onSelect={selectPlace} />
      )}
    </Screen>
  );
}
