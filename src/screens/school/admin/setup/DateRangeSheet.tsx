import { namedDateRangeSchema, type Holiday, type Term } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../../components/forms/DateTimeField';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { TextField } from '../../../../components/forms/TextField';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useSchoolRecordEditor, type SchoolSheetProps } from '../../shared/useSchoolRecordEditor';

interface DateRangeSheetProps extends SchoolSheetProps {
  kind: 'term' | 'holiday';
  record?: Term | Holiday;
}

export function DateRangeSheet({ kind, record, ...editorProps }: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { saveRecord, sheetProps } = useSchoolRecordEditor(kind, record, editorProps);
  const form = useAppForm({
    schema: namedDateRangeSchema,
    defaultValues: record ?? { name: '', startDate: '', endDate: '' },
    onSubmit: saveRecord,
  });

  return (
    <FormSheet {...sheetProps} form={form}>
      <TextField
        form={form}
        name="name"
        label={t('school.name')}
        placeholder={t(`school.records.${kind}.example`)}
      />
      <DateTimeField form={form} name="startDate" mode="date" label={t('school.firstDay')} />
      <DateTimeField
        form={form}
        name="endDate"
        mode="date"
        label={t('school.lastDay')}
        hint={kind === 'holiday' ? t('school.records.holiday.hint') : undefined}
      />
    </FormSheet>
  );
}
