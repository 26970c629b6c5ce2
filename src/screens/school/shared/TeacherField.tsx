import type { Teacher } from '@riwaq/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../../components/forms/fieldProps';
import { SelectField } from '../../../components/forms/SelectField';
import { toNamedOptions } from './schoolOptions';

export function TeacherField<Values extends FieldValues>({
  teachers,
  hint,
  ...fieldProps
}: FieldProps<Values> & { teachers: Teacher[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <SelectField
      {...fieldProps}
      hint={teachers.length > 0 ? hint : t('school.inviteTeachersHint')}
      options={[{ value: null, label: t('school.noTeacher') }, ...toNamedOptions(teachers)]}
    />
  );
}
