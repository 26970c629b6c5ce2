import { formatAyahMarker, type Ayah } from '@riwaq/core';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';

interface AyahSpanProps {
  ayah: Ayah;
  isHighlighted?: boolean;
  onPress?: () => void;
}

/** An ayah and its numbered marker. It inherits its font from the ScriptureText around it. */
export function AyahSpan({ ayah, isHighlighted = false, onPress }: AyahSpanProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Text onPress={onPress} style={isHighlighted && { backgroundColor: colors.primaryTint }}>
      {ayah.text}
      <Text style={{ color: colors.primary }}>{formatAyahMarker(ayah.ayah)}</Text>{' '}
    </Text>
  );
}
