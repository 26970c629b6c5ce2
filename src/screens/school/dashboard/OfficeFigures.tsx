import { formatMoney } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLanguage } from '../../../hooks/useLanguage';
import type { Destination } from '../../../navigation/routeTypes';
import type { SchoolDashboardProps } from './dashboardProps';
import { FigureRow } from './FigureRow';

export function FeeFigures({ params, dashboard, currency }: SchoolDashboardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { collectedAmount, dueAmount, overdueAmount } = dashboard.fees;
  const period = t(`dashboard.inPeriod.${dashboard.period}`);

  return (
    <Section title={t('fees.title')}>
      <RowGroup>
        <FigureRow
          icon="cash-check"
          tone="success"
          title={t('dashboard.fees.collected', { period })}
          value={formatMoney(collectedAmount, currency, language)}
          to={{ screen: 'Fees', params: { ...params, tab: 'payments' } }}
        />
        <FigureRow
          icon="cash-multiple"
          tone="warning"
          title={t('dashboard.fees.due')}
          value={formatMoney(dueAmount, currency, language)}
          to={{ screen: 'Fees', params: { ...params, tab: 'charges', status: 'due' } }}
        />
        <FigureRow
          icon="cash-clock"
          tone="danger"
          title={t('dashboard.overdue')}
          value={formatMoney(overdueAmount, currency, language)}
          to={{ screen: 'Fees', params: { ...params, tab: 'charges', status: 'overdue' } }}
        />
      </RowGroup>
    </Section>
  );
}

export function LibraryFigures({ params, dashboard }: SchoolDashboardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { lentCount, loanedCount, overdueCount } = dashboard.library;
  const period = t(`dashboard.inPeriod.${dashboard.period}`);
  const loansDestination: Destination = { screen: 'Library', params: { ...params, tab: 'loans' } };

  return (
    <Section title={t('library.title')}>
      <RowGroup>
        <FigureRow
          icon="book-arrow-right-outline"
          tone="info"
          title={t('dashboard.library.lent', { period })}
          value={formatNumber(lentCount)}
          to={loansDestination}
        />
        <FigureRow
          icon="bookshelf"
          tone="warning"
          title={t('dashboard.library.loaned')}
          value={formatNumber(loanedCount)}
          to={loansDestination}
        />
        <FigureRow
          icon="book-alert-outline"
          tone="danger"
          title={t('dashboard.overdue')}
          value={formatNumber(overdueCount)}
          to={{ screen: 'Library', params: { ...params, tab: 'overdue' } }}
        />
      </RowGroup>
    </Section>
  );
}
