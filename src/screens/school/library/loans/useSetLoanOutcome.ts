import type { LoanOutcome } from '@riwaq/core';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../../hooks/useOverlays';
import { useWrite } from '../../../../hooks/useWrite';
import { setLoanOutcome } from '../../../../services/libraryApi';
import type { LoanProps } from './LoanStatusLabel';

/** Sends the outcome, and offers to restore the loan's previous one. */
export function useSetLoanOutcome({
  organizationId,
  loan,
}: LoanProps): (outcome: LoanOutcome | null) => Promise<void> {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const showSnackbar = useSnackbar();
  return async outcome => {
    const { status } = await sendWrite(setLoanOutcome(organizationId, loan, outcome));
    showSnackbar({
      message:
        status === 'saved'
          ? t(`library.outcomes.${outcome ?? 'open'}.saved`, { title: loan.title })
          : t('sync.queued'),
      action: {
        label: t('common.undo'),
        onPress: () => sendWrite(setLoanOutcome(organizationId, loan, loan.outcome)),
      },
    });
  };
}
