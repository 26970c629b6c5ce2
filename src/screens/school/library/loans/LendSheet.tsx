import {
  addCalendarDays,
  DEFAULT_LOAN_DAY_COUNT,
  formatSectionName,
  loanSchema,
  type LibraryItem,
  type TeachingSection,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../../components/forms/DateTimeField';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { SelectField } from '../../../../components/forms/SelectField';
import { QueryView } from '../../../../components/states/QueryView';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useWrite } from '../../../../hooks/useWrite';
import { lendItem } from '../../../../services/libraryApi';
import type { Option } from '../../../../types/option';
import { generateId } from '../../../../utils/generateId';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { useTeachingSchool } from '../../shared/useTeachingSchool';

function listBorrowerOptions(sections: TeachingSection[]): Option<string>[] {
  return sections.flatMap(section =>
    section.students
      .filter(student => student.leftOn === null)
      .map(({ id, name }) => ({ value: id, label: name, description: formatSectionName(section) })),
  );
}

export function LendSheet({
  organizationId,
  item,
  onClose,
}: SchoolSheetProps & { item: LibraryItem }): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const today = useSchoolToday(organizationId);
  // These rosters are stored on the device, so a borrower can be chosen offline.
  const schoolQuery = useTeachingSchool(organizationId);
  const borrowerOptions = listBorrowerOptions(schoolQuery.currentData?.sections ?? []);
  const [id] = useState(generateId);
  const { title } = item;
  const form = useAppForm({
    schema: loanSchema,
    defaultValues: {
      itemId: item.id,
      studentId: '',
      dueDate: addCalendarDays(today, DEFAULT_LOAN_DAY_COUNT),
    },
    errorFields: { ITEM_ALREADY_BORROWED: 'studentId' },
    async onSubmit(loan) {
      const name = borrowerOptions.find(option => option.value === loan.studentId)?.label ?? '';
      await sendWrite(
        lendItem({ organizationId, id }, loan, { title, name }),
        t('library.loan.lent', { title }),
      );
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('library.loan.lendCopy')}
      subtitle={title}
      submitLabel={t('library.loan.lend')}
      onClose={onClose}
    >
      <QueryView isCompact query={schoolQuery}>
        {() => (
          <SelectField
            form={form}
            name="studentId"
            label={t('students.student')}
            options={borrowerOptions}
          />
        )}
      </QueryView>
      <DateTimeField form={form} name="dueDate" mode="date" label={t('library.loan.dueDate')} />
    </FormSheet>
  );
}
