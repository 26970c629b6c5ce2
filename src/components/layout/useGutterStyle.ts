import type { ViewStyle } from 'react-native';
import { GUTTER, WIDE_GUTTER } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';

const NARROW_COLUMN_STYLE = { width: '100%', maxWidth: 760, alignSelf: 'center' } as const;

/** Aligns a screen's header, content and footer. `isNarrow` centres them in one column when wide. */
export function useGutterStyle(isNarrow: boolean): ViewStyle {
  return useIsWide()
    ? { paddingHorizontal: WIDE_GUTTER, ...(isNarrow && NARROW_COLUMN_STYLE) }
    : { paddingHorizontal: GUTTER };
}
