import { reenrolmentSchema, type StudentProfile } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useWrite } from '../../../../hooks/useWrite';
import { reenrolStudent } from '../../../../services/studentRecordsApi';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';
import { EnrolmentSectionField } from './EnrolmentSectionField';

export function ReenrolmentSheet({
  organizationId,
  student,
  onClose,
}: SchoolSheetProps & { student: StudentProfile }): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const { id: studentId, name } = student;
  const form = useAppForm({
    schema: reenrolmentSchema,
    defaultValues: { sectionId: '' },
    errorFields: { SECTION_OVER_CAPACITY: 'sectionId' },
    async onSubmit({ sectionId }) {
      await sendWrite(
        reenrolStudent({ organizationId, studentId }, name, sectionId),
        t('students.reenrol.done', { name }),
      );
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('students.reenrol.title', { name })}
      submitLabel={t('students.reenrol.action')}
      onClose={onClose}
    >
      <EnrolmentSectionField form={form} name="sectionId" organizationId={organizationId} />
    </FormSheet>
  );
}
