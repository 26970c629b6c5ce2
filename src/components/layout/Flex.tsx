import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import type { Spacing } from '../../constants/theme';

interface FlexProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the parent's free space. */
  isExpanded?: boolean;
}

const EXPANDED_STYLE = { flex: 1 };

/** Yoga gives a row's only flexible child a flexBasis of 0, so on a phone the row would not wrap. */
const SECOND_FLEXIBLE_CHILD_STYLE = { display: 'none', flexGrow: 1 } as const;

export function Column({
  gap = 12,
  align,
  justify,
  isExpanded = false,
  style,
  ...props
}: FlexProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        { gap, alignItems: align, justifyContent: justify },
        isExpanded && EXPANDED_STYLE,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 8,
  align = 'center',
  isWrapping = false,
  style,
  children,
  ...props
}: FlexProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
    >
      {children}
      {isWrapping && <View style={SECOND_FLEXIBLE_CHILD_STYLE} />}
    </Column>
  );
}
