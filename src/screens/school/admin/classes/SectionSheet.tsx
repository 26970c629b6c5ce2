import { formatSectionName, sectionSchema, type SchoolSection } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';
import { TeacherField } from '../../shared/TeacherField';
import { SchoolRecordSheet } from '../SchoolRecordSheet';
import type { ClassProps } from './classProps';

interface SectionSheetProps extends ClassProps, SchoolSheetProps {
  section?: SchoolSection;
}

export function SectionSheet({
  school,
  schoolClass,
  section,
  ...sheetProps
}: SectionSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SchoolRecordSheet
      {...sheetProps}
      kind="section"
      record={section && { id: section.id, name: formatSectionName(section) }}
      schema={sectionSchema}
      defaultValues={{
        classId: schoolClass.id,
        name: section?.sectionName ?? '',
        classTeacherId: section?.classTeacherId ?? null,
      }}
    >
      {form => (
        <TeacherField
          form={form}
          name="classTeacherId"
          teachers={school.teachers}
          label={t('school.classTeacher')}
          hint={t('school.classTeacherHint')}
        />
      )}
    </SchoolRecordSheet>
  );
}
