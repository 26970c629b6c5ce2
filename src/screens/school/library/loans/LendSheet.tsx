import { addCalendarDays, DEFAULT_LOAN_DAY_COUNT, loanSchema, type LibraryItem } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../../components/forms/DateTimeField';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useWrite } from '../../../../hooks/useWrite';
import { lendItem } from '../../../../services/libraryApi';
import { generateId } from '../../../../utils/generateId';
import type { SchoolSheetProps } from '../../admin/useSchoolRecordEditor';
import { StudentField } from '../../shared/StudentField';
import { useSchoolToday } from '../../shared/useSchoolToday';

export function LendSheet({ organizationId, item, onClose }: SchoolSheetProps & { item: LibraryItem }): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const today = useSchoolToday(organizationId);
  const [id] = useState(generateId);
  const { title } = item;
  const form = useAppForm({
    schema: loanSchema,
    defaultValues: { itemId: item.id, studentId: '', dueDate: addCalendarDays(today, DEFAULT_LOAN_DAY_COUNT) },
    errorFields: { ITEM_ALREADY_BORROWED: 'studentId' },
    async onSubmit(loan) {
      await sendWrite(lendItem({ organizationId, id }, loan, title), t('library.loan.lent', { title }));
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t('library.loan.lendCopy')} subtitle={title} submitLabel={t('library.loan.lend')} onClose={onClose}>
      <StudentField organizationId={organizationId} form={form} name="studentId" label={t('students.student')} />
      <DateTimeField form={form} name="dueDate" mode="date" label={t('library.loan.dueDate')} />
    </FormSheet>
  );
}
