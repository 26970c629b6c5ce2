import {
  isolateForeignText,
  type ReportRow,
  type ReportTable,
  type RosterStudent,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import type { PressAction } from '../../../components/animations/AnimatedPressable';
import { ListRow } from '../../../components/common/ListRow';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { Column } from '../../../components/layout/Flex';
import { HorizontalScroll } from '../../../components/layout/HorizontalScroll';
import { DataTable } from '../../../components/lists/DataTable';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import { getLanguage, useLanguage } from '../../../hooks/useLanguage';
import { useGetReportTableQuery, type ReportRequest } from '../../../services/reportsApi';
import { joinDetails } from '../../../utils/joinDetails';
import { EmptyReport } from './EmptyReport';
import { ReportSummaryCard } from './ReportSummaryCard';

interface ReportPreviewProps extends ReportRequest {
  /** Chips that choose what the report covers. */
  filters: ReactNode;
  emptyMessage: string;
  /** Replaces the period below the report's title. */
  hint?: string;
  onStudentPress?: (student: RosterStudent) => unknown;
}

function getCellText(row: ReportRow, index: number): string {
  return row.cells.at(index)?.text ?? '';
}

/** The cells between the name and the result: one line of texts and one of figures. */
function describeRow(row: ReportRow, { columns, sectionTitle }: ReportTable): string {
  const details = columns
    .map((column, index) => ({ ...column, ...row.cells[index] }))
    .slice(1, -1)
    .filter(({ text, value }) => value !== null && text !== sectionTitle);
  // Non-breaking spaces keep a date, a phone number or a titled figure on one line.
  const texts = details.map(({ kind, text }) => kind === 'text' && text?.replaceAll(' ', '\u00A0'));
  const figures = details.map(
    ({ kind, title, text = '' }) =>
      kind === 'figure' && `${title}\u00A0${isolateForeignText(text, getLanguage())}`,
  );
  return `${joinDetails(...texts)}\n${joinDetails(...figures)}`.trim();
}

export function ReportPreview({
  path,
  params,
  filters,
  emptyMessage,
  hint,
  onStudentPress,
}: ReportPreviewProps): ReactNode {
  const request = { path, params: { ...params, language: useLanguage() } };
  const query = useGetReportTableQuery(request);
  const getRowAction =
    onStudentPress &&
    ((row: ReportRow): PressAction => ({
      onPress: () => onStudentPress({ id: row.studentId, name: getCellText(row, 0) }),
    }));
  const renderResult = (row: ReportRow): ReactNode => (
    <StatusLabel tone="primary" label={getCellText(row, -1)} />
  );

  return (
    <Column isExpanded gap={8}>
      <HorizontalScroll>{filters}</HorizontalScroll>
      <QueryView query={query} placeholder={<LoadingPlaceholder hasBanner shape="table" />}>
        {table => (
          <DataTable<ReportRow>
            items={table.rows}
            // A student who moved has an attendance row for each section.
            getKey={row => row.studentId + getCellText(row, 1)}
            columns={table.columns.map(({ title, kind, flex }, index) => ({
              title,
              flex,
              isEndAligned: kind === 'figure',
              renderCell:
                index === table.columns.length - 1 ? renderResult : row => getCellText(row, index),
            }))}
            renderPhoneRow={row => (
              <ListRow
                {...getRowAction?.(row)}
                title={getCellText(row, 0)}
                subtitle={describeRow(row, table)}
                trailing={renderResult(row)}
              />
            )}
            getRowAction={getRowAction}
            header={
              table.rows.length > 0 ? (
                <ReportSummaryCard table={table} request={request} hint={hint} />
              ) : undefined
            }
            emptyState={<EmptyReport message={emptyMessage} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Column>
  );
}
