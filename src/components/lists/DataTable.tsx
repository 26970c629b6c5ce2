import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useIsExtraWide } from '../../hooks/useIsExtraWide';
import { useIsWide } from '../../hooks/useIsWide';
import { AnimatedPressable, type PressAction } from '../animations/AnimatedPressable';
import { AppText } from '../common/AppText';
import { Row } from '../layout/Flex';
import { VirtualList, type VirtualListProps } from './VirtualList';

export interface TableColumn<Item> {
  title: string;
  /** The column's share of the width. Defaults to 1. */
  flex?: number;
  isEndAligned?: boolean;
  /** Shown only in an extra wide window. */
  isOptional?: boolean;
  /** A string is shown as text, in bold in the first column. */
  renderCell: (item: Item) => ReactNode;
}

interface DataTableProps<Item> extends Omit<VirtualListProps<Item>, 'appearance' | 'renderItem'> {
  columns: TableColumn<Item>[];
  renderPhoneRow: (item: Item) => ReactNode;
  /** Makes a wide row pressable. Omit it when cells hold their own controls. */
  getRowAction?: (item: Item) => PressAction;
}

function TableCell<Item>({
  column,
  children,
}: {
  column: TableColumn<Item>;
  children: ReactNode;
}): ReactNode {
  return (
    <Row
      justify={column.isEndAligned ? 'flex-end' : 'flex-start'}
      style={{ flex: column.flex ?? 1 }}
    >
      {children}
    </Row>
  );
}

/** A table when wide and a list of rows on a phone. It scrolls by itself, like VirtualList. */
export function DataTable<Item>({
  columns,
  renderPhoneRow,
  getRowAction,
  ...listProps
}: DataTableProps<Item>): ReactNode {
  const styles = useStyles(createStyles);
  const isWide = useIsWide();
  const isExtraWide = useIsExtraWide();
  const visibleColumns = columns.filter(column => isExtraWide || !column.isOptional);

  const headerRow = (
    <View style={[styles.row, styles.headerRow]}>
      {visibleColumns.map(column => (
        <TableCell key={column.title} column={column}>
          <AppText variant="label" color="secondary">
            {column.title.toUpperCase()}
          </AppText>
        </TableCell>
      ))}
    </View>
  );

  function renderWideRow(item: Item, rowIndex: number): ReactNode {
    const cells = visibleColumns.map((column, columnIndex) => {
      const content = column.renderCell(item);
      return (
        <TableCell key={column.title} column={column}>
          {typeof content === 'string' ? (
            <AppText
              weight={columnIndex === 0 ? 'bold' : 'medium'}
              numberOfLines={2}
              style={styles.cellText}
            >
              {content}
            </AppText>
          ) : (
            content
          )}
        </TableCell>
      );
    });
    return (
      <>
        {rowIndex === 0 && headerRow}
        {getRowAction ? (
          <AnimatedPressable {...getRowAction(item)} pressedScale={1} style={styles.row}>
            {cells}
          </AnimatedPressable>
        ) : (
          <View style={styles.row}>{cells}</View>
        )}
      </>
    );
  }

  return <VirtualList {...listProps} renderItem={isWide ? renderWideRow : renderPhoneRow} />;
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 16,
      minHeight: 56,
      paddingHorizontal: 18,
      paddingVertical: 6,
      backgroundColor: colors.surface,
      outlineOffset: -3,
    },
    headerRow: { minHeight: 44, borderBottomWidth: 1, borderColor: colors.border },
    cellText: { flexShrink: 1 },
  });
}
