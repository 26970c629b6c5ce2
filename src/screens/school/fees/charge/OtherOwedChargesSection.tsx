import { groupCharges } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../../components/layout/Section';
import { useGetStudentChargesQuery } from '../../../../services/feesApi';
import { ChargeRowGroup } from '../ChargeRowGroup';
import type { ChargeProps } from '../ChargeStatusLabel';

/** For an admin who is taking a payment. Renders nothing unless the student owes more. */
export function OtherOwedChargesSection({ organizationId, charge }: ChargeProps): ReactNode {
  const { t } = useTranslation();
  const { currentData: charges = [] } = useGetStudentChargesQuery({
    organizationId,
    studentId: charge.studentId,
  });
  const otherCharges = groupCharges(charges).owed.filter(({ id }) => id !== charge.id);
  if (otherCharges.length === 0) {
    return null;
  }
  return (
    <Section title={t('fees.charge.alsoOwed')}>
      <ChargeRowGroup organizationId={organizationId} charges={otherCharges} />
    </Section>
  );
}
