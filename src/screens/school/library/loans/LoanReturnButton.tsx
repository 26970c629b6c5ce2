import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { IconButton } from '../../../../components/common/IconButton';
import { useIsLoanWaiting, type LoanProps } from './LoanStatusLabel';
import { useSetLoanOutcome } from './useSetLoanOutcome';

/** Returns an open loan's copy, or reopens a closed loan. */
export function LoanReturnButton(props: LoanProps): ReactNode {
  const { t } = useTranslation();
  const setOutcome = useSetLoanOutcome(props);
  const isWaiting = useIsLoanWaiting(props);
  const { title, studentName: name, outcome } = props.loan;

  return outcome === null ? (
    <Button
      isCompact
      variant="tinted"
      label={t('library.loan.return')}
      accessibilityLabel={t('library.outcomes.returned.write', { title, name })}
      isDisabled={isWaiting}
      onPress={() => setOutcome('returned')}
    />
  ) : (
    <IconButton
      variant="plain"
      icon="undo"
      label={t('library.outcomes.open.write', { title, name })}
      isDisabled={isWaiting}
      onPress={() => setOutcome(null)}
    />
  );
}
