import { skipToken } from '@reduxjs/toolkit/query';
import {
  formatBillingPeriod,
  type FeePreviewInput,
  type FeePreviewPeriod,
  type MinorUnits,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { ListRow } from '../../../../components/common/ListRow';
import { Notice } from '../../../../components/common/Notice';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Section } from '../../../../components/layout/Section';
import { QueryView } from '../../../../components/states/QueryView';
import { useFormatters } from '../../../../hooks/useFormatters';
import { usePreviewFeeQuery } from '../../../../services/feesApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { useSchoolMoney } from '../../shared/useSchoolMoney';

interface FeePreviewCardProps {
  organizationId: string;
  /** Each is undefined while its fields are incomplete. */
  schedule: FeePreviewInput | undefined;
  amount: MinorUnits | undefined;
}

export function FeePreviewCard({
  organizationId,
  schedule,
  amount,
}: FeePreviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatters();
  const { formatAmount } = useSchoolMoney(organizationId);
  const query = usePreviewFeeQuery(schedule ? { ...schedule, organizationId } : skipToken);

  function renderTotal(chargeCount: number): ReactNode {
    return amount === undefined ? undefined : (
      <AppText isNumeric weight="bold">
        {formatAmount(amount * chargeCount)}
      </AppText>
    );
  }

  function renderPeriods(periods: FeePreviewPeriod[]): ReactNode {
    if (periods.length === 0) {
      return <Notice message={t('fees.preview.noStudents')} />;
    }
    const chargeCount = periods.reduce((total, period) => total + period.chargeCount, 0);
    const overdueCount = periods.reduce((total, period) => total + period.overdueCount, 0);
    return (
      <>
        {overdueCount > 0 && (
          <Notice
            tone="warning"
            icon="alert-outline"
            message={t('fees.preview.overdue', { total: overdueCount })}
          />
        )}
        <RowGroup>
          {periods.map(period => (
            <ListRow
              key={period.periodStart}
              title={formatBillingPeriod(period, language)}
              subtitle={joinDetails(
                t('fees.charge.dueOn', { date: formatDate(period.dueDate) }),
                t('students.studentCount', { count: period.chargeCount }),
              )}
              trailing={renderTotal(period.chargeCount)}
            />
          ))}
          <ListRow
            isHighlighted
            title={t('fees.preview.chargeCount', { count: chargeCount })}
            trailing={renderTotal(chargeCount)}
          />
        </RowGroup>
        <AppText variant="caption" color="secondary">
          {t('fees.preview.footnote')}
        </AppText>
      </>
    );
  }

  return (
    <Section title={t('fees.preview.title')}>
      {schedule ? (
        <QueryView isCompact query={query}>
          {renderPeriods}
        </QueryView>
      ) : (
        <Notice message={t('fees.preview.incomplete')} />
      )}
    </Section>
  );
}
