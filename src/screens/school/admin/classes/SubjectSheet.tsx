import { subjectSchema, type Subject, type Teacher } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { TextField } from '../../../../components/forms/TextField';
import { useAppForm } from '../../../../hooks/useAppForm';
import { TeacherField } from '../../shared/TeacherField';
import { useSchoolRecordEditor, type SchoolSheetProps } from '../../shared/useSchoolRecordEditor';

interface SubjectSheetProps extends SchoolSheetProps {
  classId: string;
  teachers: Teacher[];
  subject?: Subject;
}

export function SubjectSheet({
  classId,
  teachers,
  subject,
  ...editorProps
}: SubjectSheetProps): ReactNode {
  const { t } = useTranslation();
  const { saveRecord, sheetProps } = useSchoolRecordEditor('subject', subject, editorProps);
  const form = useAppForm({
    schema: subjectSchema,
    defaultValues: subject ?? { classId, name: '', teacherId: null, syllabus: '', author: '' },
    onSubmit: saveRecord,
    errorFields: { ALREADY_EXISTS: 'name' },
  });

  return (
    <FormSheet {...sheetProps} form={form}>
      <TextField
        form={form}
        name="name"
        label={t('school.name')}
        placeholder={t('school.records.subject.example')}
      />
      <TeacherField
        form={form}
        name="teacherId"
        teachers={teachers}
        label={t('school.teacher')}
        hint={t('school.subjectTeacherHint')}
      />
      <TextField form={form} name="syllabus" multiline label={t('school.syllabus')} />
      <TextField form={form} name="author" label={t('school.author')} autoCapitalize="words" />
    </FormSheet>
  );
}
