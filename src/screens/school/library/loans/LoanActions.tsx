import type { LibraryLoan } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { IconButton } from '../../../../components/common/IconButton';
import { Row } from '../../../../components/layout/Flex';
import { useIsLoanWaiting, type LoanProps } from './LoanStatusLabel';
import { useSetLoanOutcome } from './useSetLoanOutcome';

export interface LoanActionsProps extends LoanProps {
  /** Opens the LoanSheet, whose state a recycled row cannot hold. */
  onManage: (loan: LibraryLoan) => void;
}

export function LoanActions({ onManage, ...loanProps }: LoanActionsProps): ReactNode {
  const { t } = useTranslation();
  const setOutcome = useSetLoanOutcome(loanProps);
  const isWaiting = useIsLoanWaiting(loanProps);
  const { loan } = loanProps;
  const names = { title: loan.title, name: loan.studentName };

  if (loan.outcome !== null) {
    return (
      <IconButton
        variant="plain"
        icon="undo"
        label={t('library.outcomes.open.write', names)}
        isDisabled={isWaiting}
        onPress={() => setOutcome(null)}
      />
    );
  }
  return (
    <Row gap={4}>
      <Button
        isCompact
        variant="secondary"
        label={t('library.loan.renew')}
        accessibilityLabel={t('library.loan.renewFor', names)}
        isDisabled={isWaiting}
        onPress={() => onManage(loan)}
      />
      <Button
        isCompact
        variant="tinted"
        label={t('library.loan.return')}
        accessibilityLabel={t('library.outcomes.returned.write', names)}
        isDisabled={isWaiting}
        onPress={() => setOutcome('returned')}
      />
    </Row>
  );
}
