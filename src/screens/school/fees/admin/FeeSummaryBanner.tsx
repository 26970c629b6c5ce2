import type { FeeSummary } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../../hooks/useFormatters';
import type { OrganizationParams } from '../../../../navigation/routeTypes';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useSchoolMoney } from '../../shared/useSchoolMoney';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { AmountBanner } from '../AmountBanner';

export function FeeSummaryBanner({
  organizationId,
  summary,
}: OrganizationParams & { summary: FeeSummary }): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const { formatDate } = useFormatters();
  const { formatAmount } = useSchoolMoney(organizationId);
  const today = useSchoolToday(organizationId);
  return (
    <AmountBanner
      label={t('fees.collectedIn', { month: formatDate(today, 'month') })}
      amountText={formatAmount(summary.collectedAmount)}
      figures={[
        {
          label: t('fees.statuses.overdue'),
          amountText: formatAmount(summary.overdueAmount),
          onPress: () => setParams({ status: 'overdue' }),
        },
        {
          label: t('fees.statuses.due'),
          amountText: formatAmount(summary.dueAmount),
          onPress: () => setParams({ status: 'due' }),
        },
      ]}
    />
  );
}
