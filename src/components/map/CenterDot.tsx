import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';

/** Marks the position that a map's distances are measured from. */
export function CenterDot(): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    halo: {
      padding: 9,
      borderRadius: RADII.pill,
      backgroundColor: `${colors.primary}22`,
      pointerEvents: 'none',
    },
    dot: {
      width: 18,
      height: 18,
      borderRadius: RADII.pill,
      borderWidth: 3,
      borderColor: colors.surface,
      backgroundColor: colors.primary,
    },
  });
}
