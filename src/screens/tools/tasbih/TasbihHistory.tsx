import {
  addCalendarDays,
  countTasbihStreakDays,
  formatShortDateRange,
  getMonthRange,
  listDates,
  sumTasbihCounts,
  type CalendarDate,
  type DateRange,
  type TasbihCounter,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../../components/charts/BarChart';
import { Card } from '../../../components/common/Card';
import { PeriodStepper } from '../../../components/common/PeriodStepper';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { StatisticTile } from '../../../components/common/StatisticTile';
import { Grid } from '../../../components/layout/Grid';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsWide } from '../../../hooks/useIsWide';
import { useToday } from '../../../hooks/useNow';
import { getDeviceTimeZone } from '../../../utils/getDeviceTimeZone';
import { DhikrBreakdown } from './DhikrBreakdown';

const PERIOD_UNITS = ['week', 'month'] as const;

interface Period {
  unit: (typeof PERIOD_UNITS)[number];
  /** 0 is the period that includes today, and -1 the one before it. */
  offset: number;
}

interface TasbihHistoryProps {
  counters: TasbihCounter[];
  /** The earliest date with a count. */
  firstDate: CalendarDate;
}

function getPeriodRange({ unit, offset }: Period, today: CalendarDate): DateRange {
  if (unit === 'month') {
    return getMonthRange(today, offset);
  }
  const endDate = addCalendarDays(today, 7 * offset);
  return { startDate: addCalendarDays(endDate, -6), endDate };
}

export function TasbihHistory({ counters, firstDate }: TasbihHistoryProps): ReactNode {
  const { t } = useTranslation();
  const { language, formatDate, formatNumber } = useFormatters();
  const isWide = useIsWide();
  const today = useToday(getDeviceTimeZone());
  const [period, setPeriod] = useState<Period>({ unit: 'week', offset: 0 });

  const range = getPeriodRange(period, today);
  const dates = listDates(range);
  const totalCount = sumTasbihCounts(counters, dates);
  const averageCount = Math.round(totalCount / dates.filter(date => date <= today).length);
  const periodLabel =
    period.unit === 'month'
      ? formatDate(range.startDate, 'monthYear')
      : formatShortDateRange(range, language);

  function getBarLabel(date: CalendarDate, index: number): string | undefined {
    if (period.unit === 'week') {
      return formatDate(date, 'weekdayShort');
    }
    return index % 7 === 0 ? String(index + 1) : undefined;
  }

  const bars = dates.map((date, index) => ({
    name: formatDate(date),
    label: getBarLabel(date, index),
    value: sumTasbihCounts(counters, [date]),
    isHighlighted: date === today,
  }));

  return (
    <>
      <Grid columnCount={2} wideColumnCount={4}>
        <StatisticTile
          icon="dots-circle"
          label={t('tools.history.total')}
          value={formatNumber(totalCount)}
        />
        <StatisticTile
          icon="chart-line"
          tone="info"
          label={t('tools.history.dailyAverage')}
          value={formatNumber(averageCount)}
        />
        <StatisticTile
          icon="star-outline"
          tone="warning"
          label={t('tools.history.bestDay')}
          value={formatNumber(Math.max(...bars.map(bar => bar.value)))}
        />
        <StatisticTile
          icon="calendar-check-outline"
          tone="success"
          label={t('tools.history.streak')}
          value={formatNumber(countTasbihStreakDays(counters, today))}
        />
      </Grid>
      <Grid wideColumnCount={2}>
        <Card>
          <SegmentedControl
            accessibilityLabel={t('tools.history.period')}
            options={PERIOD_UNITS.map(value => ({
              value,
              label: t(`tools.history.periods.${value}`),
            }))}
            value={period.unit}
            onChange={unit => setPeriod({ unit, offset: 0 })}
          />
          <PeriodStepper
            label={periodLabel}
            hasPrevious={range.startDate > firstDate}
            hasNext={period.offset < 0}
            onStep={direction => setPeriod({ ...period, offset: period.offset + direction })}
          />
          <BarChart
            accessibilityLabel={t('tools.history.chart')}
            bars={bars}
            formatValue={formatNumber}
            plotHeight={isWide ? 320 : 160}
          />
        </Card>
        <DhikrBreakdown counters={counters} dates={dates} />
      </Grid>
    </>
  );
}
