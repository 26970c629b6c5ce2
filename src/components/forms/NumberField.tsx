import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { parseDecimal } from '../../utils/parseDecimal';
import { TextField, type TextFieldProps } from './TextField';

/** Holds a number, or null while it is blank. */
export function NumberField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { field } = useController({ control: props.form.control, name: props.name });
  const [typedText, setTypedText] = useState('');
  const value: number | null = field.value ?? null;
  // Text such as "1." stays as typed for as long as it means the field's value.
  const text = Object.is(parseDecimal(typedText), value) ? typedText : String(value ?? '');

  function changeText(nextText: string): void {
    setTypedText(nextText);
    field.onChange(parseDecimal(nextText));
  }

  return <TextField inputMode="decimal" {...props} value={text} onChangeText={changeText} />;
}
