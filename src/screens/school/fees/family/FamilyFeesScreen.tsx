import { groupCharges, sumOwedBalance, type FeeCharge } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/common/Notice';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Column } from '../../../../components/layout/Flex';
import { Grid } from '../../../../components/layout/Grid';
import { Screen } from '../../../../components/layout/Screen';
import { Section } from '../../../../components/layout/Section';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { combineQueries, QueryView } from '../../../../components/states/QueryView';
import { useMembership } from '../../../../hooks/useCurrentUser';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useGetFamilyChargesQuery } from '../../../../services/feesApi';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { ChildSwitcher } from '../../shared/ChildSwitcher';
import { SelectedChildView } from '../../shared/SelectedChildView';
import { useSchoolMoney } from '../../shared/useSchoolMoney';
import { useSelectedChild } from '../../shared/useSelectedChild';
import { AmountBanner } from '../AmountBanner';
import { ChargeRowGroup } from '../ChargeRowGroup';

interface ChargesProps {
  organizationId: string;
  charges: FeeCharge[];
}

function FamilyBalance({ organizationId, charges }: ChargesProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useSchoolMoney(organizationId);
  const { students } = useSelectedChild(organizationId);
  const overdueAmount = sumOwedBalance(charges.filter(charge => charge.status === 'overdue'));
  const childBalances = students
    .map(({ id, name }) => ({
      name,
      amount: sumOwedBalance(charges.filter(charge => charge.studentId === id)),
    }))
    .filter(({ amount }) => amount > 0);

  return (
    <AmountBanner
      label={t('fees.family.balance')}
      amountText={formatAmount(sumOwedBalance(charges))}
      badge={
        overdueAmount > 0 && (
          <StatusLabel
            tone="danger"
            label={t('fees.family.overdueAmount', { amount: formatAmount(overdueAmount) })}
          />
        )
      }
      figures={
        students.length > 1
          ? childBalances.map(({ name, amount }) => ({
              label: name,
              amountText: formatAmount(amount),
            }))
          : []
      }
    />
  );
}

function ChildCharges({ organizationId, charges }: ChargesProps): ReactNode {
  const { t } = useTranslation();
  const groups = groupCharges(charges);

  function renderGroup(name: keyof typeof groups): ReactNode {
    return (
      groups[name].length > 0 && (
        <Section title={t(`fees.family.groups.${name}`)}>
          <ChargeRowGroup organizationId={organizationId} charges={groups[name]} />
        </Section>
      )
    );
  }

  if (charges.length === 0) {
    return (
      <EmptyState
        icon="cash-check"
        title={t('fees.empty.charges.title')}
        message={t('fees.family.emptyMessage')}
      />
    );
  }
  return (
    <>
      {groups.owed.length === 0 && (
        <Notice tone="success" icon="check-circle-outline" message={t('fees.family.nothingOwed')} />
      )}
      <Grid wideColumnCount={2}>
        {groups.settled.length < charges.length && (
          <Column>
            {renderGroup('owed')}
            {renderGroup('upcoming')}
          </Column>
        )}
        {renderGroup('settled')}
      </Grid>
    </>
  );
}

export function FamilyFeesScreen({ route }: RouteScreenProps<'FamilyFees'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  const query = combineQueries(
    useGetFamilyChargesQuery(organizationId),
    useGetSchoolQuery(organizationId),
  );

  return (
    <Screen
      title={t('fees.title')}
      subtitle={useMembership(organizationId).organizationName}
      onRefresh={query.refetch}
    >
      <QueryView query={query} placeholder={<LoadingPlaceholder hasBanner wideColumnCount={2} />}>
        {([charges]) => (
          <>
            {charges.length > 0 && (
              <FamilyBalance organizationId={organizationId} charges={charges} />
            )}
            <ChildSwitcher organizationId={organizationId} />
            <SelectedChildView organizationId={organizationId}>
              {child => (
                <ChildCharges
                  organizationId={organizationId}
                  charges={charges.filter(charge => charge.studentId === child.id)}
                />
              )}
            </SelectedChildView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
