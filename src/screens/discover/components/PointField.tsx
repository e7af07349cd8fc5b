import { useState } from 'react';
import { View } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import type { Point } from '@/format/geography';
import { t } from '@/i18n';
import { useLocation } from '@/stores/location';

import { useCurrentPosition } from '../useCurrentPosition';
import { CitySearch } from './CitySearch';
import { PositionNotice } from './PositionNotice';

const DEFAULT_CENTER = { latitude: 24.68773, longitude: 46.72185 };
const MAP_RADIUS_KM = 2;

interface PointFieldProps {
  label?: string;
  value: Point | null;
  onChange: (point: Point) => void;
  error?: string;
}

/** Sets a point by a tap on the map, the phone's position or a city, so it works without the map. */
export function PointField({
  label = t('location.pinLabel'),
  value,
  onChange,
  error,
}: PointFieldProps) {
  const { map } = getAdapters();
  const [center, setCenter] = useState<Point>(
    () => value ?? useLocation.getState().place ?? DEFAULT_CENTER,
  );
  const [isCitySearchOpen, setIsCitySearchOpen] = useState(false);
  const { requestPosition, isLocating, failure } = useCurrentPosition();

  function moveTo({ latitude, longitude }: Point) {
    setIsCitySearchOpen(false);
    setCenter({ latitude, longitude });
    onChange({ latitude, longitude });
  }

  return (
    <Field label={label} hint={map.isAvailable ? t('location.pinHint') : undefined} error={error}>
      {map.isAvailable && (
        <View className="h-56 overflow-hidden rounded-2xl border border-border">
          <map.View
            center={center}
            radiusKm={MAP_RADIUS_KM}
            pins={value ? [{ id: 'pin', label, ...value }] : []}
            onPress={onChange}
          />
        </View>
      )}
      {!map.isAvailable && value && (
        <Notice tone="success" icon="location" message={t('location.pinIsSet')} />
      )}
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          size="small"
          icon="locate"
          className="grow"
          label={t('location.myPosition')}
          isLoading={isLocating}
          onPress={() => void requestPosition().then((point) => point && moveTo(point))}
        />
        <Button
          variant="outline"
          size="small"
          icon="search"
          className="grow"
          label={t('location.city')}
          onPress={() => setIsCitySearchOpen(true)}
        />
      </View>
      <PositionNotice failure={failure} />
      {isCitySearchOpen && (
        <Sheet title={t('location.chooseCity')} onClose={() => setIsCitySearchOpen(false)}>
          <CitySearch onSelect={moveTo} />
        </Sheet>
      )}
    </Field>
  );
}
