import { formatMoney, formatPercentage } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatisticTile } from '../../../components/common/StatisticTile';
import { Grid } from '../../../components/layout/Grid';
import { useFittingColumnCount } from '../../../hooks/useFittingColumnCount';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsWide } from '../../../hooks/useIsWide';
import type { SchoolDashboardProps } from './dashboardProps';

/** Fits an amount of five digits on one line. */
const MIN_TILE_WIDTH = 175;

export function HeadlineTiles({ params, dashboard, currency }: SchoolDashboardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, language } = useFormatters();
  const isWide = useIsWide();
  const columnCount = useFittingColumnCount(MIN_TILE_WIDTH, 2);
  const { students, fees, assignments, library } = dashboard;

  return (
    <Grid columnCount={columnCount} wideColumnCount={4}>
      <StatisticTile
        icon="account-group-outline"
        label={t('students.title')}
        value={formatNumber(students.activeCount)}
        to={{ screen: 'Students', params }}
      />
      <StatisticTile
        icon="cash-check"
        tone="success"
        label={t('dashboard.fees.collectedTile')}
        value={formatMoney(fees.collectedAmount, currency, language)}
        to={{ screen: 'Fees', params: { ...params, tab: 'payments' } }}
      />
      {isWide && (
        <StatisticTile
          icon="book-open-page-variant-outline"
          tone="info"
          label={t('dashboard.assignments.average')}
          value={assignments.total ? formatPercentage(assignments.total) : '–'}
          to={{ screen: 'Assignments', params }}
        />
      )}
      {isWide && (
        <StatisticTile
          icon="bookshelf"
          tone="warning"
          label={t('dashboard.library.loanedTile')}
          value={formatNumber(library.loanedCount)}
          to={{ screen: 'Library', params: { ...params, tab: 'loans' } }}
        />
      )}
    </Grid>
  );
}
