import { formatSectionName, sectionSchema, type SchoolSection, type Teacher } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { TextField } from '../../../../components/forms/TextField';
import { useAppForm } from '../../../../hooks/useAppForm';
import { TeacherField } from '../../shared/TeacherField';
import { useSchoolRecordEditor, type SchoolSheetProps } from '../../shared/useSchoolRecordEditor';

interface SectionSheetProps extends SchoolSheetProps {
  classId: string;
  teachers: Teacher[];
  section?: SchoolSection;
}

export function SectionSheet({
  classId,
  teachers,
  section,
  ...editorProps
}: SectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { saveRecord, sheetProps } = useSchoolRecordEditor(
    'section',
    section && { id: section.id, name: formatSectionName(section) },
    editorProps,
  );
  const form = useAppForm({
    schema: sectionSchema,
    defaultValues: {
      classId,
      name: section?.sectionName ?? '',
      classTeacherId: section?.classTeacherId ?? null,
    },
    onSubmit: saveRecord,
    errorFields: { ALREADY_EXISTS: 'name' },
  });

  return (
    <FormSheet {...sheetProps} form={form}>
      <TextField
        form={form}
        name="name"
        label={t('school.name')}
        placeholder={t('school.records.section.example')}
      />
      <TeacherField
        form={form}
        name="classTeacherId"
        teachers={teachers}
        label={t('school.classTeacher')}
        hint={t('school.classTeacherHint')}
      />
    </FormSheet>
  );
}
