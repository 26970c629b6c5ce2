import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Spacing } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';

interface GridProps {
  columnCount?: number;
  wideColumnCount?: number;
  gap?: Spacing;
  children: ReactNode;
}

/** Equal columns that wrap. `<Grid wideColumnCount={2}>` stacks on a phone and pairs when wide. */
export function Grid({
  columnCount = 1,
  wideColumnCount = columnCount,
  gap = 12,
  children,
}: GridProps): ReactNode {
  const activeColumnCount = useIsWide() ? wideColumnCount : columnCount;
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -gap / 2 }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View
            key={child.key}
            style={{ width: `${99.99 / activeColumnCount}%`, padding: gap / 2 }}
          >
            {child}
          </View>
        ))}
    </View>
  );
}
