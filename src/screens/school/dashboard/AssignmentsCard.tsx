import { BEHAVIOURS, formatPercentage } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DonutChart } from '../../../components/charts/DonutChart';
import { useFormatters } from '../../../hooks/useFormatters';
import { BEHAVIOUR_APPEARANCES } from '../lessons/assignmentAppearance';
import type { DashboardProps } from './dashboardProps';
import { EmptyChart, FigureCard } from './FigureCard';

/** The average assignment score, above the behaviour that was recorded with the results. */
export function AssignmentsCard({ params, dashboard }: DashboardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { total, behaviourCounts } = dashboard.assignments;

  return (
    <FigureCard
      label={t('dashboard.assignments.average')}
      value={total ? formatPercentage(total) : '–'}
      to={{ screen: 'Assignments', params }}
    >
      {total ? (
        <DonutChart
          legendTitle={t('lessons.behaviour')}
          totalLabel={t('dashboard.assignments.marked')}
          formatValue={formatNumber}
          segments={BEHAVIOURS.map(behaviour => ({
            label: t(`lessons.behaviours.${behaviour}`),
            value: behaviourCounts[behaviour],
            tone: BEHAVIOUR_APPEARANCES[behaviour].tone,
          }))}
        />
      ) : (
        <EmptyChart
          icon="book-open-page-variant-outline"
          message={t('dashboard.assignments.empty', {
            period: t(`dashboard.inPeriod.${dashboard.period}`),
          })}
        />
      )}
    </FigureCard>
  );
}
