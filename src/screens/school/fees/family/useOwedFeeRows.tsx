import { skipToken } from '@reduxjs/toolkit/query';
import { groupCharges, sumOwedBalance, type LinkedStudent } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { useGetFamilyChargesQuery } from '../../../../services/feesApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { useSchoolMoney } from '../../shared/useSchoolMoney';
import { CHARGE_APPEARANCES } from '../chargeAppearance';
import { ChargeStatusLabel } from '../ChargeStatusLabel';
import { useChargeTexts } from '../useChargeTexts';

const MAX_ROW_COUNT = 3;

/** Rows for a RowGroup on the family's home: the child's unpaid charges or their total. None for a student. */
export function useOwedFeeRows(organizationId: string, student: LinkedStudent): ReactNode[] {
  const { t } = useTranslation();
  const { formatAmount } = useSchoolMoney(organizationId);
  const { describeDueDate } = useChargeTexts();
  const { currentData: charges, isError } = useGetFamilyChargesQuery(
    student.role === 'parent' ? organizationId : skipToken,
  );

  if (!charges && isError) {
    return [
      <ListRow
        key="fees"
        icon="cash-multiple"
        tone="neutral"
        title={t('fees.title')}
        subtitle={t('fees.family.unavailable')}
        to={{ screen: 'FamilyFees', params: { organizationId } }}
      />,
    ];
  }
  const owedCharges = groupCharges(charges ?? []).owed.filter(
    charge => charge.studentId === student.id,
  );
  const [oldestCharge] = owedCharges;
  if (oldestCharge && owedCharges.length > MAX_ROW_COUNT) {
    return [
      <ListRow
        key="fees"
        {...CHARGE_APPEARANCES[oldestCharge.status]}
        title={joinDetails(t('fees.title'), formatAmount(sumOwedBalance(owedCharges)))}
        subtitle={t('fees.family.owedCount', { count: owedCharges.length })}
        trailing={<ChargeStatusLabel organizationId={organizationId} charge={oldestCharge} />}
        to={{ screen: 'FamilyFees', params: { organizationId } }}
      />,
    ];
  }
  return owedCharges.map(charge => (
    <ListRow
      key={charge.id}
      {...CHARGE_APPEARANCES[charge.status]}
      title={joinDetails(charge.feeName, formatAmount(charge.balance))}
      subtitle={describeDueDate(charge)}
      trailing={<ChargeStatusLabel organizationId={organizationId} charge={charge} />}
      to={{ screen: 'Charge', params: { organizationId, chargeId: charge.id } }}
    />
  ));
}
