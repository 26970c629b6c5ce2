import { calculateAverageBehaviour, formatPercentage } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatisticTile } from '../../../../components/common/StatisticTile';
import { Grid } from '../../../../components/layout/Grid';
import { useGetStudentLessonSummaryQuery } from '../../../../services/assignmentsApi';
import type { StudentKey } from '../../../../services/studentRecordsApi';
import { BEHAVIOUR_APPEARANCES } from '../assignmentAppearance';

/** A student's average score and behaviour. Renders nothing before their first result. */
export function LessonStatistics(studentKey: StudentKey): ReactNode {
  const { t } = useTranslation();
  const summary = useGetStudentLessonSummaryQuery(studentKey).currentData;
  const behaviour = calculateAverageBehaviour(summary?.behaviourCounts ?? {});
  if (!summary?.total || !behaviour) {
    return null;
  }
  return (
    <Grid columnCount={2}>
      <StatisticTile
        icon="chart-line"
        value={formatPercentage(summary.total)}
        label={t('exams.average')}
      />
      <StatisticTile
        {...BEHAVIOUR_APPEARANCES[behaviour]}
        value={t(`lessons.behaviours.${behaviour}`)}
        label={t('lessons.behaviour')}
      />
    </Grid>
  );
}
