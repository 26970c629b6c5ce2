import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useAppTheme().colors.border }} />;
}
