import { loanRenewalSchema, proposeRenewalDate } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { DateTimeField } from '../../../../components/forms/DateTimeField';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useConfirmedWrite } from '../../../../hooks/useConfirmedWrite';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useWrite } from '../../../../hooks/useWrite';
import { removeLoan, renewLoan } from '../../../../services/libraryApi';
import { joinDetails } from '../../../../utils/joinDetails';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';
import { useSchoolToday } from '../../shared/useSchoolToday';
import type { LoanProps } from './LoanStatusLabel';
import { useSetLoanOutcome } from './useSetLoanOutcome';

/** Renews an open loan, records its copy as lost, or deletes it. */
export function LoanSheet({
  organizationId,
  loan,
  onClose,
}: LoanProps & SchoolSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecordDate } = useFormatters();
  const today = useSchoolToday(organizationId);
  const setOutcome = useSetLoanOutcome({ organizationId, loan });
  const sendWrite = useWrite();
  const sendConfirmedWrite = useConfirmedWrite();
  const form = useAppForm({
    schema: loanRenewalSchema,
    defaultValues: { dueDate: proposeRenewalDate(loan.dueDate, today) },
    async onSubmit({ dueDate }) {
      await sendWrite(
        renewLoan(organizationId, loan, dueDate),
        t('library.loan.renewed', { date: formatRecordDate(dueDate) }),
      );
      onClose();
    },
  });

  async function markLost(): Promise<void> {
    await setOutcome('lost');
    onClose();
  }

  function confirmDeletion(): Promise<void> {
    return sendConfirmedWrite({
      title: t('library.loan.deleteQuestion'),
      message: t('library.loan.deleteMessage'),
      confirmLabel: t('common.delete'),
      write: removeLoan(organizationId, loan),
      savedMessage: t('library.loan.deleted'),
      onSent: onClose,
    });
  }

  return (
    <FormSheet
      form={form}
      title={loan.title}
      subtitle={joinDetails(
        loan.studentName,
        t('library.loan.borrowedOn', { date: formatRecordDate(loan.lentOn) }),
      )}
      submitLabel={t('library.loan.renew')}
      onClose={onClose}
    >
      <DateTimeField
        form={form}
        name="dueDate"
        mode="date"
        label={t('library.loan.renewUntil')}
        hint={joinDetails(
          t('library.loan.currentDueDate', { date: formatRecordDate(loan.dueDate) }),
          loan.renewalCount > 0 && t('library.loan.renewalCount', { count: loan.renewalCount }),
        )}
      />
      <RowGroup>
        <ListRow
          icon="book-alert-outline"
          tone="warning"
          title={t('library.loan.markLost')}
          subtitle={t('library.loan.markLostHint')}
          onPress={markLost}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('library.loan.delete')}
          subtitle={t('library.loan.deleteHint')}
          onPress={confirmDeletion}
        />
      </RowGroup>
    </FormSheet>
  );
}
