export interface Point {
  latitude: number;
  longitude: number;
}

export const KM_PER_DEGREE = 111.195;
