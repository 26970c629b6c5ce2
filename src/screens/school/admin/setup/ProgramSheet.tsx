import { programSchema, type Program } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { SwitchField } from '../../../../components/forms/SwitchField';
import { TextField } from '../../../../components/forms/TextField';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useSchoolRecordEditor, type SchoolSheetProps } from '../../shared/useSchoolRecordEditor';

export function ProgramSheet({
  program,
  ...editorProps
}: SchoolSheetProps & { program?: Program }): ReactNode {
  const { t } = useTranslation();
  const { saveRecord, sheetProps } = useSchoolRecordEditor('program', program, editorProps);
  const form = useAppForm({
    schema: programSchema,
    defaultValues: program ?? { name: '', description: '', isAcceptingApplications: true },
    onSubmit: saveRecord,
  });

  return (
    <FormSheet {...sheetProps} form={form}>
      <TextField
        form={form}
        name="name"
        nextFieldName="description"
        label={t('school.name')}
        placeholder={t('school.records.program.example')}
      />
      <TextField
        form={form}
        name="description"
        multiline
        label={t('school.programs.description')}
        hint={t('school.programs.descriptionHint')}
      />
      <SwitchField
        form={form}
        name="isAcceptingApplications"
        label={t('school.programs.acceptApplications')}
      />
    </FormSheet>
  );
}
