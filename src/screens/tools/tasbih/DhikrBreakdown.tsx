import { sumTasbihCounts, type CalendarDate, type TasbihCounter } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Column, Row } from '../../../components/layout/Flex';
import { useFormatters } from '../../../hooks/useFormatters';
import { getCounterLabel } from './getCounterLabel';

interface DhikrBreakdownProps {
  counters: TasbihCounter[];
  dates: CalendarDate[];
}

/** Each dhikr's share of the counts on `dates`, largest first. */
export function DhikrBreakdown({ counters, dates }: DhikrBreakdownProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const totalCount = sumTasbihCounts(counters, dates);
  const shares = counters
    .map(counter => ({
      id: counter.id,
      label: getCounterLabel(counter),
      count: sumTasbihCounts([counter], dates),
    }))
    .filter(share => share.count > 0)
    .sort((first, second) => second.count - first.count);

  return (
    <Card gap={16}>
      <AppText role="heading" aria-level={2} variant="heading">
        {t('tools.history.byDhikr')}
      </AppText>
      {shares.length === 0 && <AppText color="secondary">{t('tools.history.emptyPeriod')}</AppText>}
      {shares.map(({ id, label, count }) => (
        <Column key={id} gap={8}>
          <Row>
            <AppText weight="semibold" style={{ flex: 1 }}>
              {label}
            </AppText>
            <AppText isNumeric weight="bold">
              {formatNumber(count)}
            </AppText>
          </Row>
          <ProgressBar accessibilityLabel={label} fraction={count / totalCount} />
        </Column>
      ))}
    </Card>
  );
}
