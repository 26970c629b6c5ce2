import { findGrade, formatPercentage, sumScores, type ExamOverview } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressAction } from '../../../../components/animations/AnimatedPressable';
import { StatisticsBanner } from '../StatisticsBanner';

interface ExamTotalsBannerProps extends PressAction {
  overview: ExamOverview;
  children?: ReactNode;
}

/** Sums every paper of `overview`, which holds those that the user may read. */
export function ExamTotalsBanner({
  overview: { exam, papers, grades },
  ...bannerProps
}: ExamTotalsBannerProps): ReactNode {
  const { t } = useTranslation();
  const markCount = papers.reduce((sum, paper) => sum + paper.markCount, 0);
  const studentCount = papers.reduce((sum, paper) => sum + paper.studentCount, 0);
  const total =
    markCount > 0
      ? {
          score: sumScores(papers.map(paper => paper.totalScore)),
          maxMarks: markCount * exam.maxMarks,
        }
      : undefined;
  return (
    <StatisticsBanner
      {...bannerProps}
      statistics={[
        { label: t('exams.average'), value: total && formatPercentage(total) },
        { label: t('exams.grade'), value: total && findGrade({ ...total, grades })?.letter },
        {
          label: t('exams.entry.entered'),
          value: t('exams.entry.countOf', { markCount, studentCount }),
        },
      ]}
    />
  );
}
