import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option, OptionValue } from '../../types/option';
import { ChipGroup, type SingleChoiceProps } from '../common/ChipGroup';
import { FieldLayout } from './FieldLayout';
import type { FieldProps } from './fieldProps';
import { SelectInput } from './SelectInput';

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<OptionValue>[];
  /** `chips` shows a few short options at once. */
  appearance?: 'sheet' | 'chips';
}

export function SelectField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
  appearance = 'sheet',
}: SelectFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const choiceProps: SingleChoiceProps<OptionValue> = {
    accessibilityLabel: label,
    options,
    value: field.value,
    onChange: value => void field.onChange(value),
  };
  return (
    <FieldLayout label={label} hint={hint} errorMessage={fieldState.error?.message}>
      {appearance === 'chips' ? (
        <ChipGroup {...choiceProps} />
      ) : (
        <SelectInput {...choiceProps} hasError={fieldState.invalid} />
      )}
    </FieldLayout>
  );
}
