import { groupCharges, sumOwedBalance, type FeeCharge } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { QueryView } from '../../../components/states/QueryView';
import { useGetStudentChargesQuery } from '../../../services/feesApi';
import type { ProfileSectionProps } from '../shared/profileSectionProps';
import { useSchoolMoney } from '../shared/useSchoolMoney';
import { ChargeRowGroup } from './ChargeRowGroup';

/** For an admin only. */
export function StudentFeesSection({ organizationId, student }: ProfileSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useSchoolMoney(organizationId);
  const query = useGetStudentChargesQuery({ organizationId, studentId: student.id });

  function renderCharges(charges: FeeCharge[]): ReactNode {
    if (charges.length === 0) {
      return (
        <RowGroup>
          <ListRow
            icon="cash-multiple"
            tone="neutral"
            title={t('fees.profile.empty')}
            subtitle={t('fees.profile.emptyHint')}
            to={{ screen: 'Fees', params: { organizationId, tab: 'fees' } }}
          />
        </RowGroup>
      );
    }
    const { owed, upcoming, settled } = groupCharges(charges);
    return (
      <>
        {owed.length > 0 ? (
          <Notice
            tone="warning"
            icon="cash-clock"
            message={t('fees.profile.owed', { amount: formatAmount(sumOwedBalance(charges)) })}
          />
        ) : (
          <Notice
            tone="success"
            icon="check-circle-outline"
            message={t('fees.family.nothingOwed')}
          />
        )}
        <ChargeRowGroup
          organizationId={organizationId}
          charges={[...owed, ...upcoming, ...settled]}
        />
      </>
    );
  }

  return (
    <Section title={t('fees.title')}>
      <QueryView isCompact query={query}>
        {renderCharges}
      </QueryView>
    </Section>
  );
}
