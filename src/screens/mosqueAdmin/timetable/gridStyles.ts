import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, type AppTheme } from '../../../constants/theme';

export const GRID_ROW_HEIGHT = MIN_TOUCH_SIZE;

/** Shared by the header and the rows, so that their columns line up. */
export function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      minHeight: GRID_ROW_HEIGHT,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    today: { backgroundColor: colors.primaryTint },
    dateCell: { width: 196, paddingStart: 16 },
    compactDateCell: { width: 72, paddingStart: 10 },
    sourceCell: {
      width: 108,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
    },
    compactSourceCell: { width: MIN_TOUCH_SIZE },
    sourceButton: {
      flex: 1,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      outlineOffset: -2,
    },
    divided: { borderStartWidth: 1, borderColor: colors.border },
  });
}
