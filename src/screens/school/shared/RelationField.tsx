import { GUARDIAN_RELATIONS } from '@riwaq/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../../components/forms/fieldProps';
import { SelectField } from '../../../components/forms/SelectField';

export function RelationField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const options = GUARDIAN_RELATIONS.map(value => ({
    value,
    label: t(`students.relations.${value}`),
  }));
  return <SelectField appearance="chips" options={options} {...props} />;
}
