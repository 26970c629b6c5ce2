import { useWindowDimensions } from 'react-native';

const EXTRA_WIDE_MIN_WIDTH = 1200;

/** False on a tablet in landscape, whose sidebar leaves too little room for many columns. */
export function useIsExtraWide(): boolean {
  return useWindowDimensions().width >= EXTRA_WIDE_MIN_WIDTH;
}
