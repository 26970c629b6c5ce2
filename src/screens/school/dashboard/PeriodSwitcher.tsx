import { DASHBOARD_PERIODS, type DashboardPeriod } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Grid } from '../../../components/layout/Grid';

export const DEFAULT_DASHBOARD_PERIOD: DashboardPeriod = 'month';

interface PeriodSwitcherProps {
  value: DashboardPeriod;
  onChange: (period: DashboardPeriod) => void;
}

export function PeriodSwitcher(props: PeriodSwitcherProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Grid wideColumnCount={2}>
      <SegmentedControl
        {...props}
        accessibilityLabel={t('dashboard.period')}
        options={DASHBOARD_PERIODS.map(value => ({
          value,
          label: t(`dashboard.periods.${value}`),
        }))}
      />
    </Grid>
  );
}
