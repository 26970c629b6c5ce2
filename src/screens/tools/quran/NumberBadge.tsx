import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { AppText } from '../../../components/common/AppText';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { toCirclePoint } from '../../../utils/toCirclePoint';

const STAR_POINTS = Array.from({ length: 16 }, (_, index) =>
  toCirclePoint(index % 2 === 0 ? 20 : 16, index * 22.5),
).join(' ');

/** A number in an eight-pointed star. */
export function NumberBadge({ number }: { number: number }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.badge}>
      <Svg width={42} height={42} viewBox="-21 -21 42 42" style={StyleSheet.absoluteFill}>
        <Polygon
          points={STAR_POINTS}
          fill={colors.primaryTint}
          stroke={colors.primary}
          strokeOpacity={0.35}
          strokeLinejoin="round"
        />
      </Svg>
      <AppText isNumeric variant="label" color="primary" align="center" maxFontSizeMultiplier={1.1}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 42, height: 42, justifyContent: 'center' },
});
