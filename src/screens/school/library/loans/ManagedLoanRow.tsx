import type { ReactNode } from 'react';
import { Avatar } from '../../../../components/common/Avatar';
import { ListRow } from '../../../../components/common/ListRow';
import { Row } from '../../../../components/layout/Flex';
import { useIsWide } from '../../../../hooks/useIsWide';
import { BookCover } from '../BookCover';
import { LoanActions, type LoanActionsProps } from './LoanActions';
import { LoanStatusLabel } from './LoanStatusLabel';

export interface ManagedLoanRowProps extends LoanActionsProps {
  /** What the row names, which is whatever the list's own title does not. */
  subject: 'student' | 'item' | 'both';
}

/** A loan with the admin's controls. */
export function ManagedLoanRow({ subject, ...actionsProps }: ManagedLoanRowProps): ReactNode {
  const { organizationId, loan } = actionsProps;
  const actions = <LoanActions key={loan.id} {...actionsProps} />;
  // On a phone, two buttons beside the title would leave it too little width.
  const areActionsBelow = !useIsWide() && loan.outcome === null;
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
      actions={!areActionsBelow && actions}
    >
      <Row isWrapping justify="space-between" gap={4}>
        <LoanStatusLabel organizationId={organizationId} loan={loan} />
        {areActionsBelow && actions}
      </Row>
    </ListRow>
  );
}
