import { View } from '@react-pdf/renderer';
import { LIGHT_PALETTE } from '@riwaq/core';
import type { ReactNode } from 'react';
import { PdfRow } from './PdfRow';
import { PdfText, type PdfAlignment } from './PdfText';

export interface PdfColumn<Row> {
  title: string;
  getText: (row: Row) => string;
  /** The column's share of the width. The default is 1. */
  flex?: number;
  align?: PdfAlignment;
  isBold?: boolean;
}

interface PdfTableProps<Row> {
  columns: PdfColumn<Row>[];
  rows: Row[];
}

const ROW_STYLE = { minHeight: 22, paddingHorizontal: 8, paddingVertical: 3, gap: 8 };

/** Breaks between rows, and repeats its header on each page. */
export function PdfTable<Row>({ columns, rows }: PdfTableProps<Row>): ReactNode {
  return (
    <View>
      <PdfRow
        isRepeated
        style={{ ...ROW_STYLE, borderRadius: 6, backgroundColor: LIGHT_PALETTE.primaryTint }}
      >
        {columns.map(({ title, flex = 1, align }, columnIndex) => (
          <PdfText
            key={columnIndex}
            flex={flex}
            size={9}
            isBold
            color={LIGHT_PALETTE.primary}
            align={align}
          >
            {title}
          </PdfText>
        ))}
      </PdfRow>
      {rows.map((row, rowIndex) => (
        <PdfRow
          key={rowIndex}
          style={{ ...ROW_STYLE, borderBottomWidth: 0.5, borderBottomColor: LIGHT_PALETTE.border }}
        >
          {columns.map(({ getText, flex = 1, align, isBold }, columnIndex) => (
            <PdfText key={columnIndex} flex={flex} size={9.5} isBold={isBold} align={align}>
              {getText(row)}
            </PdfText>
          ))}
        </PdfRow>
      ))}
    </View>
  );
}
