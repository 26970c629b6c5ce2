import {
  buildPath,
  countDaysBetween,
  countLoanOverdueDays,
  LIBRARY_PATHS,
  type LibraryLoan,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useIsWritePending } from '../../../../hooks/useWrite';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { WaitingLabel } from '../../shared/WaitingLabel';

const DUE_SOON_DAY_COUNT = 2;

export interface LoanProps {
  organizationId: string;
  loan: LibraryLoan;
}

export function useIsLoanWaiting({ organizationId, loan }: LoanProps): boolean {
  return useIsWritePending(buildPath(LIBRARY_PATHS.loan, { organizationId, id: loan.id }));
}

export function LoanStatusLabel({ organizationId, loan }: LoanProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecordDate } = useFormatters();
  const today = useSchoolToday(organizationId);
  const isWaiting = useIsLoanWaiting({ organizationId, loan });
  const { dueDate, closedOn, outcome } = loan;
  const overdueDayCount = countLoanOverdueDays(loan, today);

  if (isWaiting) {
    return <WaitingLabel />;
  }
  if (closedOn !== null && outcome !== null) {
    return (
      <StatusLabel
        tone={outcome === 'lost' ? 'warning' : 'neutral'}
        label={t(`library.outcomes.${outcome}.label`, {
          date: formatRecordDate(closedOn, 'dayMonthShort'),
        })}
      />
    );
  }
  if (overdueDayCount > 0) {
    return (
      <StatusLabel
        tone="danger"
        label={t('library.loan.overdueDays', { count: overdueDayCount })}
      />
    );
  }
  return (
    <StatusLabel
      tone={countDaysBetween(today, dueDate) <= DUE_SOON_DAY_COUNT ? 'warning' : 'info'}
      label={
        dueDate === today
          ? t('library.loan.dueToday')
          : t('library.loan.dueOn', { date: formatRecordDate(dueDate, 'dayMonthShort') })
      }
    />
  );
}
