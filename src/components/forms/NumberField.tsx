import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useDecimalText } from '../../hooks/useDecimalText';
import { TextField, type TextFieldProps } from './TextField';

/** Holds a number, or null while it is blank. */
export function NumberField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { field } = useController({ control: props.form.control, name: props.name });
  const [text, changeText] = useDecimalText(field.value ?? null, field.onChange);
  return <TextField inputMode="decimal" {...props} value={text} onChangeText={changeText} />;
}
