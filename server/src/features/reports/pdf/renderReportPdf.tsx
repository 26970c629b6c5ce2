import type { Language, ReportTable } from '@riwaq/core';
import { renderPdf } from '../../../pdf/renderPdf';
import type { TermReportCards } from '../reportCardQueries';
import { REPORT_TEXTS } from '../reportTexts';
import { ReportCardPage } from './ReportCardPage';
import { TableReportPages } from './TableReportPages';

export type ReportDocument = { organizationName: string; language: Language } & (
  { table: ReportTable } | { reportCards: TermReportCards }
);

/** The worker's entry point. Routes call renderInWorker. */
export function renderReportPdf({
  organizationName,
  language,
  ...content
}: ReportDocument): Promise<Buffer> {
  if ('table' in content) {
    return renderPdf(
      { title: content.table.title, language },
      <TableReportPages organizationName={organizationName} table={content.table} />,
    );
  }
  const { cards, term, grades } = content.reportCards;
  return renderPdf(
    { title: REPORT_TEXTS[language].reportCard, language },
    cards.map(card => (
      <ReportCardPage
        key={card.studentId}
        organizationName={organizationName}
        term={term}
        grades={grades}
        card={card}
      />
    )),
  );
}
