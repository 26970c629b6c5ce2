import { formatMoney, formatPercentage } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatisticTile } from '../../../components/common/StatisticTile';
import { Grid } from '../../../components/layout/Grid';
import { useFittingColumnCount } from '../../../hooks/useFittingColumnCount';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsExtraWide } from '../../../hooks/useIsExtraWide';
import type { SchoolDashboardProps } from './dashboardProps';

/** A tile's icon, padding and gap. */
const TILE_FRAME_WIDTH = 88;
const DIGIT_WIDTH = 12;

export function HeadlineTiles({ params, dashboard, currency }: SchoolDashboardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, language } = useFormatters();
  const isExtraWide = useIsExtraWide();
  const { students, fees, assignments, library } = dashboard;
  const amountText = formatMoney(fees.collectedAmount, currency, language);
  const columnCount = useFittingColumnCount(TILE_FRAME_WIDTH + amountText.length * DIGIT_WIDTH, 2);

  return (
    <Grid columnCount={isExtraWide ? 4 : columnCount}>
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
        value={amountText}
        to={{ screen: 'Fees', params: { ...params, tab: 'payments' } }}
      />
      {isExtraWide && (
        <StatisticTile
          icon="book-open-page-variant-outline"
          tone="info"
          label={t('dashboard.assignments.average')}
          value={assignments.total ? formatPercentage(assignments.total) : '–'}
          to={{ screen: 'Assignments', params }}
        />
      )}
      {isExtraWide && (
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
