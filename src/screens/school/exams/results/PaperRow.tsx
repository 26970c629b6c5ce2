import type { ExamOverview, ExamPaper } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import type { OrganizationParams } from '../../../../navigation/routeTypes';
import { joinDetails } from '../../../../utils/joinDetails';
import { GradeLabel } from '../GradeLabel';

interface PaperRowProps extends OrganizationParams {
  overview: ExamOverview;
  paper: ExamPaper;
  title: string;
}

/** How much of a paper is entered and its average so far. Opens its marks. */
export function PaperRow({
  organizationId,
  overview: { exam, grades },
  paper,
  title,
}: PaperRowProps): ReactNode {
  const { t } = useTranslation();
  const { sectionId, subjectId, markCount, studentCount } = paper;
  const progressText = t('exams.enteredOf', { markCount, studentCount });
  const isComplete = markCount >= studentCount;
  return (
    <ListRow
      icon={isComplete ? 'clipboard-check-outline' : 'clipboard-edit-outline'}
      tone={isComplete ? 'success' : 'warning'}
      title={title}
      subtitle={joinDetails(progressText, !paper.canRecord && t('exams.readOnly'))}
      trailing={
        markCount > 0 && (
          <GradeLabel
            ratio={{ score: paper.totalScore, maxMarks: markCount * exam.maxMarks }}
            grades={grades}
          />
        )
      }
      to={{
        screen: 'MarksEntry',
        params: { organizationId, examId: exam.id, sectionId, subjectId },
      }}
    >
      {!isComplete && (
        <ProgressBar fraction={markCount / studentCount} accessibilityLabel={progressText} />
      )}
    </ListRow>
  );
}
