import { useWindowDimensions } from 'react-native';

const REGULAR_LAYOUT_MIN_WIDTH = 360;

/** True on a small phone, and on any phone whose text size leaves as little room. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_LAYOUT_MIN_WIDTH;
}
