import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { KM_PER_DEGREE, type Point } from '@/format/geography';
import { useColors, useScheme } from '@/theme/useColors';

interface MapPin extends Point {
  id: string;
  label: string;
  color?: string;
}

/** The view fills its parent, and shows at least `radiusKm` around `center`. */
export interface MapViewProps {
  center: Point;
  radiusKm: number;
  pins: MapPin[];
  isStatic?: boolean;
  onPinPress?: (id: string) => void;
  onPress?: (point: Point) => void;
}

export interface MapAdapter {
  /** False without a Google Maps key, when the view would stay blank. */
  isAvailable: boolean;
  View: ComponentType<MapViewProps>;
}

function MapView({ center, radiusKm, pins, isStatic = false, onPinPress, onPress }: MapViewProps) {
  const colors = useColors();
  const span = (2 * radiusKm) / KM_PER_DEGREE;
  return (
    <NativeMapView
      // The region is only initial, so a new centre or radius mounts a new map.
      key={`${center.latitude},${center.longitude},${radiusKm}`}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={useScheme()}
      initialRegion={{
        latitude: center.latitude,
        longitude: center.longitude,
        latitudeDelta: span,
        longitudeDelta: span,
      }}
      liteMode={isStatic}
      pointerEvents={isStatic ? 'none' : 'auto'}
      toolbarEnabled={false}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && onPress?.(nativeEvent.coordinate)
      }
    >
      {pins.map(({ id, label, color = colors.button, latitude, longitude }) => (
        <Marker
          // Android reads pinColor only when the marker mounts.
          key={id + color}
          coordinate={{ latitude, longitude }}
          accessibilityLabel={label}
          pinColor={color}
          onPress={() => onPinPress?.(id)}
        />
      ))}
    </NativeMapView>
  );
}

export const map: MapAdapter = {
  isAvailable: Boolean(Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS]),
  View: MapView,
};
