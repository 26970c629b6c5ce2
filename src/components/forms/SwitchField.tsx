import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import type { FieldProps } from './fieldProps';

export function SwitchField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return (
    <RowGroup>
      <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />
    </RowGroup>
  );
}
