import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 370;

/** Returns true on a small phone, and on a larger one whose text size leaves as little room. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
