import { schoolClassSchema, type Program, type SchoolClass } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { NumberField } from '../../../../components/forms/NumberField';
import { SelectField } from '../../../../components/forms/SelectField';
import { TextField } from '../../../../components/forms/TextField';
import { useAppForm } from '../../../../hooks/useAppForm';
import { toNamedOptions } from '../../shared/schoolOptions';
import { useSchoolRecordEditor, type SchoolSheetProps } from '../../shared/useSchoolRecordEditor';

const DEFAULT_CAPACITY = 20;

interface ClassSheetProps extends SchoolSheetProps {
  programs: Program[];
  schoolClass?: SchoolClass;
  onRemoved?: () => void;
}

export function ClassSheet({ programs, schoolClass, ...editorProps }: ClassSheetProps): ReactNode {
  const { t } = useTranslation();
  const { saveRecord, sheetProps } = useSchoolRecordEditor('class', schoolClass, editorProps);
  const form = useAppForm({
    schema: schoolClassSchema,
    defaultValues: schoolClass ?? {
      name: '',
      capacity: DEFAULT_CAPACITY,
      programId: null,
      firstSectionName: t('school.defaultSectionName'),
    },
    onSubmit: saveRecord,
    errorFields: { ALREADY_EXISTS: 'name' },
  });

  return (
    <FormSheet {...sheetProps} form={form}>
      <TextField
        form={form}
        name="name"
        nextFieldName="capacity"
        label={t('school.name')}
        placeholder={t('school.records.class.example')}
      />
      <NumberField
        form={form}
        name="capacity"
        inputMode="numeric"
        label={t('school.classes.capacity')}
        hint={t('school.classes.capacityHint')}
      />
      {programs.length > 0 && (
        <SelectField
          form={form}
          name="programId"
          label={t('school.program')}
          hint={t('school.classes.programHint')}
          options={[
            { value: null, label: t('school.classes.noProgram') },
            ...toNamedOptions(programs),
          ]}
        />
      )}
    </FormSheet>
  );
}
