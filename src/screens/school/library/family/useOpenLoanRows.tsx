import type { LinkedStudent } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { useGetStudentLoansQuery } from '../../../../services/libraryApi';
import { LoanStatusLabel } from '../loans/LoanStatusLabel';

const MAX_ROW_COUNT = 2;

/** Rows for a RowGroup on the family's home: the student's books that are due back first. */
export function useOpenLoanRows(organizationId: string, student: LinkedStudent): ReactNode[] {
  const { t } = useTranslation();
  const { currentData: loans = [] } = useGetStudentLoansQuery({
    organizationId,
    studentId: student.id,
  });
  return loans
    .filter(loan => loan.closedOn === null)
    .slice(0, MAX_ROW_COUNT)
    .map(loan => (
      <ListRow
        key={loan.id}
        icon="bookshelf"
        tone="info"
        title={loan.title}
        subtitle={t('library.family.libraryBook')}
        trailing={<LoanStatusLabel organizationId={organizationId} loan={loan} />}
        to={{ screen: 'FamilyLoans', params: { organizationId } }}
      />
    ));
}
