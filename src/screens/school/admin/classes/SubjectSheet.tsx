import { subjectSchema, type Subject } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../../components/forms/TextField';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';
import { TeacherField } from '../../shared/TeacherField';
import { SchoolRecordSheet } from '../SchoolRecordSheet';
import type { ClassProps } from './classProps';

interface SubjectSheetProps extends ClassProps, SchoolSheetProps {
  subject?: Subject;
}

export function SubjectSheet({
  school,
  schoolClass,
  subject,
  ...sheetProps
}: SubjectSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SchoolRecordSheet
      {...sheetProps}
      kind="subject"
      record={subject}
      schema={subjectSchema}
      defaultValues={
        subject ?? { classId: schoolClass.id, name: '', teacherId: null, syllabus: '', author: '' }
      }
    >
      {form => (
        <>
          <TeacherField
            form={form}
            name="teacherId"
            teachers={school.teachers}
            label={t('school.teacher')}
            hint={t('school.subjectTeacherHint')}
          />
          <TextField form={form} name="syllabus" multiline label={t('school.syllabus')} />
          <TextField form={form} name="author" label={t('school.author')} autoCapitalize="words" />
        </>
      )}
    </SchoolRecordSheet>
  );
}
