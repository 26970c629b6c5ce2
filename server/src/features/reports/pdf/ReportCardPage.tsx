import { View } from '@react-pdf/renderer';
import {
  ATTENDANCE_STATUSES,
  BEHAVIOURS,
  formatSectionName,
  LIGHT_PALETTE,
  type Grade,
  type Term,
} from '@riwaq/core';
import { useContext, type ReactNode } from 'react';
import { PdfLanguageContext } from '../../../pdf/pdfLanguage';
import { PdfPage } from '../../../pdf/PdfPage';
import { PdfRow } from '../../../pdf/PdfRow';
import { PdfText } from '../../../pdf/PdfText';
import { listReportCardFigures } from '../createReportCardsTable';
import { formatReportPeriod } from '../formatReportPeriod';
import type { ReportCard } from '../reportCardQueries';
import { createGradeCell } from '../reportCells';
import { REPORT_TEXTS } from '../reportTexts';
import { sumScoreRatios } from '../reportTotals';
import { CountBars } from './CountBars';
import { ExamTables } from './ExamTables';
import { FigureTiles } from './FigureTiles';

interface ReportCardPageProps {
  organizationName: string;
  term: Term;
  grades: readonly Grade[];
  card: ReportCard;
}

const { success, danger, warning, warningTint, info, secondary } = LIGHT_PALETTE;
const ATTENDANCE_COLORS = { present: success, absent: danger, late: warning, excused: info };
const BEHAVIOUR_COLORS = { excellent: success, good: info, fair: warning, poor: danger };

function SignatureLine({ label }: { label: string }): ReactNode {
  return (
    <View style={{ flex: 1, paddingTop: 4, borderTopWidth: 0.5, borderTopColor: secondary }}>
      <PdfText size={8} color={secondary}>
        {label}
      </PdfText>
    </View>
  );
}

export function ReportCardPage({
  organizationName,
  term,
  grades,
  card,
}: ReportCardPageProps): ReactNode {
  const language = useContext(PdfLanguageContext);
  const texts = REPORT_TEXTS[language];
  const overallGrade = createGradeCell(sumScoreRatios(card.marks), grades).text;

  return (
    <PdfPage
      organizationName={organizationName}
      title={texts.reportCard}
      subtitle={formatReportPeriod(term, language)}
    >
      <View>
        <PdfText size={22} isBold>
          {card.studentName}
        </PdfText>
        <PdfText size={11} color={secondary}>{`${formatSectionName(card)} · ${term.name}`}</PdfText>
      </View>
      <FigureTiles
        figures={[
          { label: texts.grade, text: overallGrade },
          ...listReportCardFigures([card], language),
        ]}
      />
      <ExamTables marks={card.marks} grades={grades} />
      <PdfRow style={{ gap: 8, alignItems: 'stretch' }}>
        <CountBars
          title={texts.allRegisters}
          bars={ATTENDANCE_STATUSES.map(status => ({
            label: texts.attendanceStatuses[status],
            count: card.attendanceCounts[status],
            color: ATTENDANCE_COLORS[status],
          }))}
        />
        <CountBars
          title={texts.behaviour}
          bars={BEHAVIOURS.map(behaviour => ({
            label: texts.behaviours[behaviour],
            count: card.behaviourCounts[behaviour] ?? 0,
            color: BEHAVIOUR_COLORS[behaviour],
          }))}
        />
      </PdfRow>
      {card.recognitions.map(({ id, title, period }) => (
        <PdfRow
          key={id}
          style={{ gap: 12, padding: 10, borderRadius: 10, backgroundColor: warningTint }}
        >
          <View style={{ flex: 2 }}>
            <PdfText size={11} isBold color={warning}>
              {title}
            </PdfText>
          </View>
          <View style={{ flex: 1 }}>
            <PdfText color={warning} align="end">
              {period}
            </PdfText>
          </View>
        </PdfRow>
      ))}
      <PdfRow style={{ gap: 40, marginTop: 'auto', paddingTop: 24, paddingBottom: 8 }}>
        <SignatureLine label={texts.classTeacherSignature} />
        <SignatureLine label={texts.guardianSignature} />
      </PdfRow>
    </PdfPage>
  );
}
