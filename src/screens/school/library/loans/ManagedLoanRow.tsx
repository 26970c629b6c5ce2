import type { LibraryLoan } from '@riwaq/core';
import type { ReactNode } from 'react';
import { Avatar } from '../../../../components/common/Avatar';
import { ListRow } from '../../../../components/common/ListRow';
import { Row } from '../../../../components/layout/Flex';
import { BookCover } from '../BookCover';
import { LoanReturnButton } from './LoanReturnButton';
import { LoanStatusLabel, type LoanProps } from './LoanStatusLabel';

export interface ManagedLoanRowProps extends LoanProps {
  /** What the row names, which is whatever the list's own title does not. */
  subject: 'student' | 'item' | 'both';
  /** Opens the LoanSheet, whose state a recycled row cannot hold. */
  onManage: (loan: LibraryLoan) => void;
}

/** Pressing an open loan renews or otherwise manages it. */
export function ManagedLoanRow({
  subject,
  onManage,
  ...loanProps
}: ManagedLoanRowProps): ReactNode {
  const { loan } = loanProps;
  return (
    <ListRow
      leading={
        subject === 'student' ? (
          <Avatar name={loan.studentName} />
        ) : (
          <BookCover title={loan.title} />
        )
      }
      title={subject === 'student' ? loan.studentName : loan.title}
      subtitle={subject === 'both' ? loan.studentName : undefined}
      actions={<LoanReturnButton key={loan.id} {...loanProps} />}
      onPress={loan.outcome === null ? () => onManage(loan) : undefined}
    >
      <Row style={{ paddingTop: 2 }}>
        <LoanStatusLabel {...loanProps} />
      </Row>
    </ListRow>
  );
}
