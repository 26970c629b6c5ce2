import {
  formatSectionName,
  type ExamOverview,
  type ExamPaper,
  type SectionName,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../../components/common/Icon';
import { ListRow } from '../../../../components/common/ListRow';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Row } from '../../../../components/layout/Flex';
import { Section } from '../../../../components/layout/Section';
import { joinDetails } from '../../../../utils/joinDetails';
import { GradeLabel } from '../GradeLabel';

interface SectionPapersProps {
  organizationId: string;
  overview: ExamOverview;
  section: SectionName & { sectionId: string };
}

/** Each subject of one section, with how much is entered and the average so far. */
export function SectionPapers({
  organizationId,
  overview,
  section,
}: SectionPapersProps): ReactNode {
  const { t } = useTranslation();
  const { exam, papers, grades } = overview;
  const { sectionId } = section;

  function renderPaper(paper: ExamPaper): ReactNode {
    const { subjectId, markCount, studentCount } = paper;
    const progressText = t('exams.enteredOf', { markCount, studentCount });
    const isComplete = markCount >= studentCount;
    return (
      <ListRow
        key={subjectId}
        icon={isComplete ? 'clipboard-check-outline' : 'clipboard-edit-outline'}
        tone={isComplete ? 'success' : 'warning'}
        title={paper.subjectName}
        subtitle={joinDetails(progressText, !paper.canRecord && t('exams.readOnly'))}
        trailing={
          <Row gap={4}>
            {markCount > 0 && (
              <GradeLabel
                ratio={{ score: paper.totalScore, maxMarks: markCount * exam.maxMarks }}
                grades={grades}
              />
            )}
            <Icon name="chevron-right" color="secondary" />
          </Row>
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

  return (
    <Section title={formatSectionName(section)}>
      <RowGroup>{papers.filter(paper => paper.sectionId === sectionId).map(renderPaper)}</RowGroup>
    </Section>
  );
}
