import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Column } from '../layout/Flex';
import { Icon } from './Icon';

export function SupporterMark({
  size,
  style,
}: {
  size: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={[
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.gold },
        style,
      ]}
    >
      <Icon name="crown" size={Math.round(size * 0.62)} color="backdrop" />
    </Column>
  );
}
