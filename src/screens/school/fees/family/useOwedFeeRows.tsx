import { skipToken } from '@reduxjs/toolkit/query';
import { groupCharges, type LinkedStudent } from '@riwaq/core';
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

/** Rows for a RowGroup on the family's home: the child's oldest unpaid charges. None for a student. */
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
  return groupCharges(charges ?? [])
    .owed.filter(charge => charge.studentId === student.id)
    .slice(0, MAX_ROW_COUNT)
    .map(charge => (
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
