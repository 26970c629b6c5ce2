import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../components/common/AppText';
import { RADII } from '../constants/theme';
import { useAppTheme } from '../hooks/useAppTheme';

const MAX_DISPLAYED_COUNT = 99;

export function NavigationBadge({
  useCount,
  style,
}: {
  useCount: () => number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { colors } = useAppTheme();
  const count = useCount();
  if (count === 0) {
    return null;
  }
  return (
    <View
      style={[
        {
          minWidth: 18,
          paddingHorizontal: 5,
          paddingVertical: 1,
          borderRadius: RADII.pill,
          backgroundColor: colors.danger,
        },
        style,
      ]}
    >
      <AppText isNumeric variant="label" color="onPrimary" align="center" allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}
