export interface Point {
  latitude: number;
  longitude: number;
}

export const KM_PER_DEGREE = 111.195;

/** Returns the distance for display. The flat-Earth formula is close enough within a region. */
export function computeDistanceKm(origin: Point, destination: Point): number {
  const longitudeScale = Math.cos(((origin.latitude + destination.latitude) * Math.PI) / 360);
  return (
    KM_PER_DEGREE *
    Math.hypot(
      destination.latitude - origin.latitude,
      (destination.longitude - origin.longitude) * longitudeScale,
    )
  );
}
