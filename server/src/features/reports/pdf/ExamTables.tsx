import { formatPercentage, LIGHT_PALETTE, type Grade } from '@riwaq/core';
import { useContext, type ReactNode } from 'react';
import { PdfLanguageContext } from '../../../pdf/pdfLanguage';
import { PdfRow } from '../../../pdf/PdfRow';
import { PdfTable, type PdfColumn } from '../../../pdf/PdfTable';
import { PdfText } from '../../../pdf/PdfText';
import type { ReportCardMark } from '../reportCardQueries';
import { createGradeCell } from '../reportCells';
import { REPORT_TEXTS } from '../reportTexts';

interface ExamTablesProps {
  marks: ReportCardMark[];
  grades: readonly Grade[];
}

/** One table for each exam in `marks`, above the grade scale. */
export function ExamTables({ marks, grades }: ExamTablesProps): ReactNode {
  const texts = REPORT_TEXTS[useContext(PdfLanguageContext)];
  if (marks.length === 0) {
    return <PdfText color={LIGHT_PALETTE.secondary}>{texts.noMarks}</PdfText>;
  }
  const examNamesById = new Map(marks.map(mark => [mark.examId, mark.examName]));
  const figureColumns: PdfColumn<ReportCardMark>[] = [
    { title: texts.mark, align: 'right', getText: mark => String(mark.score) },
    { title: texts.outOf, align: 'right', getText: mark => String(mark.maxMarks) },
    { title: texts.percentage, align: 'right', getText: formatPercentage },
    {
      title: texts.grade,
      align: 'right',
      isBold: true,
      getText: mark => createGradeCell(mark, grades).text,
    },
  ];

  return (
    <>
      {[...examNamesById].map(([examId, examName]) => (
        <PdfTable
          key={examId}
          columns={[
            { title: examName, flex: 4, isBold: true, getText: mark => mark.subjectName },
            ...figureColumns,
          ]}
          rows={marks.filter(mark => mark.examId === examId)}
        />
      ))}
      <PdfRow style={{ columnGap: 12, flexWrap: 'wrap', paddingHorizontal: 8 }}>
        <PdfText size={8} color={LIGHT_PALETTE.secondary}>
          {texts.gradeScale}
        </PdfText>
        {grades.map(({ letter, minPct }) => (
          <PdfRow key={letter} style={{ gap: 3 }}>
            <PdfText size={8} isBold>
              {letter}
            </PdfText>
            <PdfText size={8} color={LIGHT_PALETTE.secondary}>{`${minPct}%`}</PdfText>
          </PdfRow>
        ))}
      </PdfRow>
    </>
  );
}
