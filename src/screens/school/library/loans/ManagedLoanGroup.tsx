import type { LibraryLoan } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { RowGroup } from '../../../../components/common/RowGroup';
import { LoanSheet } from './LoanSheet';
import { ManagedLoanRow, type ManagedLoanRowProps } from './ManagedLoanRow';

interface ManagedLoanGroupProps extends Pick<ManagedLoanRowProps, 'organizationId' | 'subject'> {
  loans: LibraryLoan[];
}

export function ManagedLoanGroup({ loans, ...rowProps }: ManagedLoanGroupProps): ReactNode {
  const [managedLoan, setManagedLoan] = useState<LibraryLoan | null>(null);
  return (
    <>
      <RowGroup>
        {loans.map(loan => (
          <ManagedLoanRow key={loan.id} {...rowProps} loan={loan} onManage={setManagedLoan} />
        ))}
      </RowGroup>
      {managedLoan && (
        <LoanSheet
          organizationId={rowProps.organizationId}
          loan={managedLoan}
          onClose={() => setManagedLoan(null)}
        />
      )}
    </>
  );
}
