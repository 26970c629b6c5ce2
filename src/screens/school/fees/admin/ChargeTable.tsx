import type { ChargeFilter, FeeCharge } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { DataTable, type TableColumn } from '../../../../components/lists/DataTable';
import { usePagingProps } from '../../../../components/lists/PagedList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { NoMatchesState } from '../../../../components/states/NoMatchesState';
import { combineQueries, QueryView } from '../../../../components/states/QueryView';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useGetFeeSummaryQuery, useListChargesInfiniteQuery } from '../../../../services/feesApi';
import { PersonCell } from '../../shared/PersonCell';
import { useSchoolMoney } from '../../shared/useSchoolMoney';
import { ChargeRow } from '../ChargeRow';
import { ChargeStatusLabel } from '../ChargeStatusLabel';
import { useChargeTexts } from '../useChargeTexts';
import type { ChargeFilterProps } from './ChargeFilterChips';
import { FeeSummaryBanner } from './FeeSummaryBanner';
import { NoFeesState } from './NoFeesState';

function NoChargesState({ filter }: { filter: ChargeFilter }): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  if (filter.query) {
    return <NoMatchesState />;
  }
  if (!filter.status && !filter.classId) {
    return (
      <EmptyState
        icon="cash-multiple"
        title={t('fees.empty.charges.title')}
        message={t('fees.empty.charges.message')}
      />
    );
  }
  const textKey = filter.status === 'overdue' ? 'overdue' : 'filtered';
  return (
    <EmptyState
      icon="cash-check"
      title={t(`fees.empty.${textKey}.title`)}
      message={t(`fees.empty.${textKey}.message`)}
      secondaryAction={{
        label: t('fees.showAll'),
        onPress: () => setParams({ status: undefined, classId: undefined }),
      }}
    />
  );
}

export function ChargeTable({ organizationId, filter }: ChargeFilterProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecordDate } = useFormatters();
  const { formatAmount } = useSchoolMoney(organizationId);
  const { getTitle } = useChargeTexts();
  const summaryQuery = useGetFeeSummaryQuery(organizationId);
  const chargesQuery = useListChargesInfiniteQuery({ ...filter, organizationId });
  const query = combineQueries(summaryQuery, chargesQuery);
  const pagingProps = usePagingProps(chargesQuery);
  // The summary covers the whole school, so it would mislead above one class or student.
  const isWholeSchool = !filter.query && !filter.classId;

  const columns: TableColumn<FeeCharge>[] = [
    {
      title: t('students.student'),
      flex: 6,
      renderCell: charge => <PersonCell name={charge.studentName} />,
    },
    { title: t('school.class'), flex: 3, isOptional: true, renderCell: charge => charge.className },
    { title: t('fees.columns.fee'), flex: 5, renderCell: getTitle },
    {
      title: t('fees.columns.dueDate'),
      flex: 2,
      renderCell: charge => formatRecordDate(charge.dueDate, 'dayMonthShort'),
    },
    {
      title: t('fees.columns.amount'),
      flex: 2,
      isOptional: true,
      isEndAligned: true,
      renderCell: charge => <AppText isNumeric>{formatAmount(charge.amount)}</AppText>,
    },
    {
      title: t('fees.columns.balance'),
      flex: 2,
      isEndAligned: true,
      renderCell: charge => (
        <AppText isNumeric weight="bold" color={charge.balance > 0 ? 'text' : 'secondary'}>
          {formatAmount(charge.balance)}
        </AppText>
      ),
    },
    {
      title: t('students.status'),
      flex: 2.5,
      isEndAligned: true,
      renderCell: charge => <ChargeStatusLabel organizationId={organizationId} charge={charge} />,
    },
  ];

  return (
    <QueryView query={query} placeholder={<LoadingPlaceholder hasBanner shape="table" />}>
      {([summary]) =>
        summary.feeCount === 0 ? (
          <NoFeesState organizationId={organizationId} />
        ) : (
          <DataTable
            {...pagingProps}
            onRefresh={query.refetch}
            header={
              isWholeSchool ? (
                <FeeSummaryBanner organizationId={organizationId} summary={summary} />
              ) : undefined
            }
            emptyState={<NoChargesState filter={filter} />}
            columns={columns}
            getKey={charge => charge.id}
            getRowAction={({ id }) => ({
              to: { screen: 'Charge', params: { organizationId, chargeId: id } },
            })}
            renderPhoneRow={charge => (
              <ChargeRow isStudentNamed organizationId={organizationId} charge={charge} />
            )}
          />
        )
      }
    </QueryView>
  );
}
