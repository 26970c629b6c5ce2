import type { TimetableRowProblem } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowProblemList, type RowProblem } from '../../../components/import/RowProblemList';
import { Section } from '../../../components/layout/Section';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeTimeField } from '../timetable/timetableTexts';

/** These rows are imported in full. */
const WARNING_KINDS: TimetableRowProblem['kind'][] = [
  'missingTime',
  'missingDates',
  'dateOutOfSequence',
  'weekdayMismatch',
  'unusualTime',
  'clockChange',
];

export function ImportProblems({ problems }: { problems: TimetableRowProblem[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (problems.length === 0) {
    return null;
  }
  const rowProblems = problems.map(({ kind, rowNumber, date, field, value }): RowProblem => ({
    rowNumber,
    subject: date && formatDate(date, 'weekdayShortDayMonth'),
    message: t(`timetableImport.problems.${kind}`, {
      field: field && describeTimeField(field),
      value,
    }),
    tone: WARNING_KINDS.includes(kind) ? 'warning' : 'danger',
  }));
  return (
    <Section title={t('timetableImport.problemCount', { count: problems.length })}>
      <RowProblemList problems={rowProblems} />
    </Section>
  );
}
