import type { ReportRow, ReportTable } from '@riwaq/core';
import type { ReactNode } from 'react';
import { PdfPage } from '../../../pdf/PdfPage';
import { PdfTable, type PdfColumn } from '../../../pdf/PdfTable';
import { PdfText } from '../../../pdf/PdfText';
import { FigureTiles } from './FigureTiles';

/** Besides the name column. More would not be legible on an upright A4 page. */
const MAX_COLUMNS_PER_PAGE = 7;

interface TableReportPagesProps {
  organizationName: string;
  table: ReportTable;
}

/** Each group starts with the name column. */
function listColumnGroups({ columns }: ReportTable): PdfColumn<ReportRow>[][] {
  const pdfColumns = columns.map(({ title, kind, flex }, index): PdfColumn<ReportRow> => ({
    title,
    flex,
    align: kind === 'figure' ? 'right' : 'start',
    isBold: index === 0 || index === columns.length - 1,
    getText: row => row.cells[index]?.text ?? '',
  }));
  const valueColumns = pdfColumns.slice(1);
  const groupCount = Math.ceil(valueColumns.length / MAX_COLUMNS_PER_PAGE);
  const groupSize = Math.ceil(valueColumns.length / groupCount);
  return Array.from({ length: groupCount }, (_, index) => [
    ...pdfColumns.slice(0, 1),
    ...valueColumns.slice(index * groupSize, (index + 1) * groupSize),
  ]);
}

export function TableReportPages({ organizationName, table }: TableReportPagesProps): ReactNode {
  return listColumnGroups(table).map((columns, groupIndex) => (
    <PdfPage
      key={groupIndex}
      organizationName={organizationName}
      title={table.title}
      subtitle={table.period}
    >
      <PdfText size={14} isBold>
        {table.sectionTitle}
      </PdfText>
      <FigureTiles figures={table.figures} />
      <PdfTable columns={columns} rows={table.rows} />
    </PdfPage>
  ));
}
