import { StyleSheet } from 'react-native';

/** Shared by the wide table's header and rows, which keeps their columns aligned. */
export const monthTableStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14 },
  nameColumn: { width: 180 },
  dateColumn: {
    flex: 1,
    maxWidth: 56,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
  rateColumn: { width: 64, justifyContent: 'flex-end' },
});
