import { getCurrencyDecimalCount, parseMoneyText, toMoneyText } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** Holds minor units of `currency`: null while it is blank, and NaN while its text is no amount. */
export function MoneyField<Values extends FieldValues>({
  currency,
  ...props
}: TextFieldProps<Values> & { currency: string }): ReactNode {
  const { field } = useController({ control: props.form.control, name: props.name });
  const [text, setText] = useState(() =>
    typeof field.value === 'number' ? toMoneyText(field.value, currency) : '',
  );

  function changeText(nextText: string): void {
    setText(nextText);
    field.onChange(nextText.trim() === '' ? null : parseMoneyText(nextText, currency));
  }

  return (
    <TextField
      inputMode={getCurrencyDecimalCount(currency) > 0 ? 'decimal' : 'numeric'}
      suffix={currency}
      {...props}
      value={text}
      onChangeText={changeText}
    />
  );
}
