import type { LibraryLoan, LoanFilter } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { Row } from '../../../../components/layout/Flex';
import { DataTable, type TableColumn } from '../../../../components/lists/DataTable';
import { usePagingProps } from '../../../../components/lists/PagedList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { NoMatchesState } from '../../../../components/states/NoMatchesState';
import { QueryView } from '../../../../components/states/QueryView';
import { useFormatters } from '../../../../hooks/useFormatters';
import type { OrganizationParams } from '../../../../navigation/routeTypes';
import { useListLoansInfiniteQuery } from '../../../../services/libraryApi';
import { BookCell } from '../BookCell';
import { LoanReturnButton } from './LoanReturnButton';
import { LoanSheet } from './LoanSheet';
import { LoanStatusLabel } from './LoanStatusLabel';
import { ManagedLoanRow } from './ManagedLoanRow';

export function LoanTable({
  organizationId,
  filter,
}: OrganizationParams & { filter: LoanFilter }): ReactNode {
  const { t } = useTranslation();
  const { formatRecordDate } = useFormatters();
  const [managedLoan, setManagedLoan] = useState<LibraryLoan | null>(null);
  const query = useListLoansInfiniteQuery({ ...filter, organizationId });
  const pagingProps = usePagingProps(query);

  const columns: TableColumn<LibraryLoan>[] = [
    {
      title: t('library.item.title'),
      flex: 4,
      renderCell: loan => <BookCell title={loan.title} />,
    },
    { title: t('students.student'), flex: 2.5, renderCell: loan => loan.studentName },
    {
      title: t('library.loan.lentOn'),
      flex: 2,
      isOptional: true,
      renderCell: loan => formatRecordDate(loan.lentOn),
    },
    {
      title: t('library.loan.dueDate'),
      flex: 3,
      renderCell: loan => <LoanStatusLabel organizationId={organizationId} loan={loan} />,
    },
    {
      title: '',
      flex: 4,
      isEndAligned: true,
      renderCell: loan => (
        <Row>
          <Button
            isCompact
            variant="secondary"
            label={t('library.loan.renew')}
            accessibilityLabel={t('library.loan.renewFor', {
              title: loan.title,
              name: loan.studentName,
            })}
            onPress={() => setManagedLoan(loan)}
          />
          <LoanReturnButton key={loan.id} organizationId={organizationId} loan={loan} />
        </Row>
      ),
    },
  ];

  const emptyState = filter.query ? (
    <NoMatchesState />
  ) : (
    <EmptyState
      icon="book-check-outline"
      title={t(`library.empty.${filter.status}.title`)}
      message={t(`library.empty.${filter.status}.message`)}
    />
  );

  return (
    <>
      <QueryView query={query} placeholder={<LoadingPlaceholder shape="table" />}>
        {() => (
          <DataTable
            {...pagingProps}
            emptyState={emptyState}
            columns={columns}
            getKey={loan => loan.id}
            renderPhoneRow={loan => (
              <ManagedLoanRow
                organizationId={organizationId}
                loan={loan}
                subject="both"
                onManage={setManagedLoan}
              />
            )}
          />
        )}
      </QueryView>
      {managedLoan && (
        <LoanSheet
          organizationId={organizationId}
          loan={managedLoan}
          onClose={() => setManagedLoan(null)}
        />
      )}
    </>
  );
}
