import { focusManager, useMutation } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { useEffect, useState } from 'react';

import { fetchPlace } from '@/api/cities';
import { computeDistanceKm, type Point } from '@/format/geography';
import { type Place, setPlace, useLocation } from '@/stores/location';

const POSITION_TIMEOUT_MS = 15_000;
const MIN_MOVE_KM = 0.5;

export type PositionFailure = 'refused' | 'unavailable';

async function readPosition(): Promise<Point> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS,
    );
  });
  const position = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
  const { coords } = await Promise.race([position, timeout]).finally(() => clearTimeout(timer));
  return { latitude: coords.latitude, longitude: coords.longitude };
}

/** `requestPosition` asks for permission. It resolves to null when it sets `failure`. */
export function useCurrentPosition() {
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<PositionFailure | null>(null);

  async function requestPosition(): Promise<Point | null> {
    setIsLocating(true);
    setFailure(null);
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (granted) return await readPosition();
      setFailure('refused');
    } catch {
      setFailure('unavailable');
    } finally {
      setIsLocating(false);
    }
    return null;
  }

  return { requestPosition, isLocating, failure };
}

/** `selectCurrentPlace` passes the phone's position to `onSelect`, unless the caller unmounts first. */
export function useCurrentPlace(onSelect: (place: Place) => void = setPlace) {
  const { requestPosition, failure } = useCurrentPosition();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const position = await requestPosition();
      return position && fetchPlace(position);
    },
  });
  const selectCurrentPlace = () =>
    mutate(undefined, {
      onSuccess: (place) => place && onSelect({ ...place, isCurrentPosition: true }),
    });
  return { selectCurrentPlace, isLocating: isPending, failure };
}

async function refreshCurrentPlace(): Promise<void> {
  const { place } = useLocation.getState();
  if (!place?.isCurrentPosition || !(await Location.getForegroundPermissionsAsync()).granted)
    return;
  const position = await readPosition();
  if (computeDistanceKm(place, position) < MIN_MOVE_KM) return;
  const newPlace = await fetchPlace(position);
  if (useLocation.getState().place === place) setPlace({ ...newPlace, isCurrentPosition: true });
}

/** Moves a place that came from the phone's position along with it, at mount and on resume. */
export function useCurrentPlaceRefresh(): void {
  useEffect(() => {
    // On failure the saved place stays in use.
    const refresh = () => void refreshCurrentPlace().catch(() => {});
    refresh();
    return focusManager.subscribe((isFocused) => isFocused && refresh());
  }, []);
}
