import { sumOwedBalance } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { useGetStudentChargesQuery } from '../../../services/feesApi';
import type { StudentKey } from '../../../services/studentRecordsApi';
import { useSchoolMoney } from '../shared/useSchoolMoney';

/** For an admin only. Renders nothing unless a charge is overdue. */
export function StudentArrearsLabel(studentKey: StudentKey): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useSchoolMoney(studentKey.organizationId);
  const { currentData: charges = [] } = useGetStudentChargesQuery(studentKey);
  const amount = sumOwedBalance(charges.filter(charge => charge.status === 'overdue'));
  return (
    amount > 0 && (
      <StatusLabel
        tone="danger"
        label={t('fees.family.overdueAmount', { amount: formatAmount(amount) })}
      />
    )
  );
}
