import { calculateAverageScore, calculateScoreTotal, formatPercentage } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWide } from '../../../../hooks/useIsWide';
import { joinDetails } from '../../../../utils/joinDetails';
import { formatScore } from '../../shared/formatScore';
import { StatisticsBanner } from '../StatisticsBanner';
import { useEnteredScores, type MarksFormProps } from './useEnteredScores';

export function RunningStatistics({
  studentCount,
  ...formProps
}: MarksFormProps & { studentCount: number }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { maxMarks } = formProps;
  const scores = useEnteredScores(formProps);
  const total = calculateScoreTotal(scores, maxMarks);
  const statistics = [
    {
      label: joinDetails(t('exams.average'), total && formatPercentage(total)),
      value: total && formatScore({ score: calculateAverageScore(total, maxMarks), maxMarks }),
    },
    { label: t('exams.entry.highest'), value: total && Math.max(...scores) },
    ...(isWide ? [{ label: t('exams.entry.lowest'), value: total && Math.min(...scores) }] : []),
    {
      label: t('exams.entry.entered'),
      value: t('exams.entry.countOf', { markCount: scores.length, studentCount }),
    },
  ];

  return (
    <StatisticsBanner accessibilityLabel={t('exams.entry.statistics')} statistics={statistics} />
  );
}
