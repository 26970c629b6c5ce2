import {
  calculateAttendanceRate,
  calculateRateChange,
  formatAttendanceRate,
  getMonthRange,
  getTrendInterval,
  type AcademicDashboard,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart, type ChartPoint } from '../../../components/charts/LineChart';
import { calculatePercentAxis } from '../../../components/charts/lineChartLayout';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsWide } from '../../../hooks/useIsWide';
import { AttendanceCountTiles } from '../attendance/AttendanceCountTiles';
import type { DashboardProps } from './dashboardProps';
import { EmptyChart, FigureCard } from './FigureCard';

function RateChangeLabel({ period, today, attendance }: AcademicDashboard): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const change = calculateRateChange(attendance.counts, attendance.previousCounts);
  if (change === null || period === 'general') {
    return null;
  }
  const values = {
    points: Math.abs(change),
    period: t(`dashboard.previousPeriods.${period}`, {
      weekday: formatDate(today, 'weekday'),
      month: formatDate(getMonthRange(today, -1).startDate, 'month'),
    }),
  };
  if (change === 0) {
    return <StatusLabel label={t('dashboard.attendance.unchanged', values)} />;
  }
  return change > 0 ? (
    <StatusLabel tone="success" icon="arrow-up" label={t('dashboard.attendance.up', values)} />
  ) : (
    <StatusLabel tone="danger" icon="arrow-down" label={t('dashboard.attendance.down', values)} />
  );
}

/** A trend needs two points. With fewer, it shows the count of each status. */
function AttendanceChart({ period, attendance }: AcademicDashboard): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isWide = useIsWide();
  const isMonthly = getTrendInterval(period) === 'month';
  const points = attendance.trend.flatMap(({ date, counts }): ChartPoint[] => {
    const rate = calculateAttendanceRate(counts);
    const name = formatDate(date, isMonthly ? 'monthYear' : 'weekdayDayMonth');
    const label = formatDate(date, isMonthly ? 'monthShort' : 'dayMonthShort');
    return rate === null ? [] : [{ name, label, value: rate * 100 }];
  });
  const hasTrend = points.length > 1;

  if (attendance.trend.length === 0) {
    return (
      <EmptyChart
        icon="calendar-check-outline"
        message={t('dashboard.attendance.empty', { period: t(`dashboard.inPeriod.${period}`) })}
      />
    );
  }
  return (
    <>
      {hasTrend && (
        <LineChart
          points={points}
          axis={calculatePercentAxis(points.map(point => point.value))}
          formatValue={percentage => formatAttendanceRate(percentage / 100)}
          plotHeight={isWide ? 150 : 52}
          isAxisVisible={isWide}
        />
      )}
      {(isWide || !hasTrend) && <AttendanceCountTiles counts={attendance.counts} />}
    </>
  );
}

export function AttendanceCard({ params, dashboard }: DashboardProps): ReactNode {
  const { t } = useTranslation();
  const view = dashboard.period === 'today' ? 'day' : 'month';
  return (
    <FigureCard
      label={t('attendance.title')}
      value={formatAttendanceRate(calculateAttendanceRate(dashboard.attendance.counts))}
      badge={<RateChangeLabel {...dashboard} />}
      to={{ screen: 'Attendance', params: { ...params, view } }}
    >
      <AttendanceChart {...dashboard} />
    </FigureCard>
  );
}
