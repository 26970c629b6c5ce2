import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BrandGradient } from './BrandGradient';
import { Row } from '../layout/Flex';
import { useAppTheme } from '../../hooks/useAppTheme';

const ARCH_PAIR_PATH = [1, 61]
  .map(x => `M${x} 106V41c0-22 16-29 25-40c9 11 25 18 25 40v65`)
  .join('');

/** The brand gradient with a pair of arches at each edge. Fills its parent, which must clip it. */
export function ArchBackground(): ReactNode {
  const { colors } = useAppTheme();
  const archPair = (
    <Svg width={112} height={106}>
      <Path d={ARCH_PAIR_PATH} fill="none" stroke={colors.onSkyTint} strokeWidth={1.2} />
    </Svg>
  );
  return (
    <>
      <BrandGradient />
      <Row aria-hidden justify="space-between" style={styles.arches}>
        {archPair}
        {archPair}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  arches: { position: 'absolute', bottom: 0, start: -26, end: -26 },
});
