import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ArchBackground } from '../../components/artwork/ArchBackground';
import { Column } from '../../components/layout/Flex';
import { RADII } from '../../constants/theme';

/** Text on it uses the `onSky` colour. It grows to the height of a neighbouring Grid cell. */
export function GradientCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column justify="center" style={styles.card}>
      <ArchBackground />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 124, padding: 20, borderRadius: RADII.sheet, overflow: 'hidden' },
});
