import { BEHAVIOURS, formatPercentage, type Behaviour } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatisticTile } from '../../../../components/common/StatisticTile';
import { Grid } from '../../../../components/layout/Grid';
import { useGetStudentLessonSummaryQuery } from '../../../../services/assignmentsApi';
import type { StudentKey } from '../../../../services/studentRecordsApi';
import { BEHAVIOUR_APPEARANCES } from '../assignmentAppearance';

/** A student's average and most frequent behaviour. Renders nothing before their first result. */
export function LessonStatistics(studentKey: StudentKey): ReactNode {
  const { t } = useTranslation();
  const summary = useGetStudentLessonSummaryQuery(studentKey).currentData;
  if (!summary?.total) {
    return null;
  }
  const getCount = (behaviour: Behaviour): number => summary.behaviourCounts[behaviour] ?? 0;
  const usualBehaviour = BEHAVIOURS.reduce((usual, other) =>
    getCount(other) > getCount(usual) ? other : usual,
  );
  return (
    <Grid columnCount={2}>
      <StatisticTile
        icon="chart-line"
        value={formatPercentage(summary.total)}
        label={t('exams.average')}
      />
      <StatisticTile
        {...BEHAVIOUR_APPEARANCES[usualBehaviour]}
        value={t(`lessons.behaviours.${usualBehaviour}`)}
        label={t('lessons.behaviour')}
      />
    </Grid>
  );
}
