import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  /** Zero until the first layout. */
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser reports a zero size while the screen is hidden behind another.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }, []);
  return { ...size, onLayout };
}
