import { useWindowDimensions } from 'react-native';

const FULL_GRID_MIN_WIDTH = 1200;

/** Below this width the grid drops its Hijri dates and hints, and Publish moves to the footer. */
export function useHasFullGrid(): boolean {
  return useWindowDimensions().width >= FULL_GRID_MIN_WIDTH;
}
