import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option, OptionValue } from '../../types/option';
import { toggleItem } from '../../utils/toggleItem';
import { Chip } from '../common/Chip';
import { Row } from '../layout/Flex';
import { FieldLayout } from './FieldLayout';
import type { FieldProps } from './fieldProps';

/** Holds an array of the chosen options' values. */
export function MultiChoiceField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
}: FieldProps<Values> & { options: readonly Option<OptionValue>[] }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const values: OptionValue[] = field.value;
  return (
    <FieldLayout label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Row role="group" aria-label={label} isWrapping style={{ rowGap: 0 }}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            isSelected={values.includes(option.value)}
            onPress={() => field.onChange(toggleItem(values, option.value))}
          />
        ))}
      </Row>
    </FieldLayout>
  );
}
