import { useWindowDimensions } from 'react-native';

/** `minColumnWidth` is the window width that one column needs at the default text size. */
export function useFittingColumnCount(minColumnWidth: number, maxColumnCount: number): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(maxColumnCount, Math.max(1, Math.floor(width / (minColumnWidth * fontScale))));
}
