import { toLatinDigits } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';
import type { IconName } from '../../constants/icons';
import { AppText } from '../common/AppText';
import { BareTextInput } from './BareTextInput';
import { FieldLayout } from './FieldLayout';
import type { FieldProps } from './fieldProps';
import { InputFrame } from './InputFrame';

export interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, TextInputProps {
  icon?: IconName;
  /** A unit, such as "min". */
  suffix?: string;
  trailing?: ReactNode;
  /** On a phone, the return key moves to this field. In a browser, Enter always submits. */
  nextFieldName?: FieldPath<Values>;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  icon,
  suffix,
  trailing,
  nextFieldName,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string): void {
    // Groups of Arabic-Indic digits are displayed in reverse order.
    field.onChange(inputProps.inputMode === 'tel' ? toLatinDigits(text) : text);
  }

  function handleReturnKey(): void {
    if (Platform.OS === 'web' || inputProps.enterKeyHint === 'go') {
      form.submit();
    } else if (nextFieldName) {
      form.setFocus(nextFieldName);
    }
  }

  return (
    <FieldLayout label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <InputFrame
        icon={icon}
        trailing={trailing}
        isFocused={isFocused}
        hasError={fieldState.invalid}
      >
        <BareTextInput
          ref={field.ref}
          aria-label={label}
          value={field.value ?? ''}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={inputProps.multiline ? undefined : handleReturnKey}
          enterKeyHint={nextFieldName ? 'next' : undefined}
          submitBehavior={nextFieldName ? 'submit' : undefined}
          {...inputProps}
        />
        {suffix ? <AppText color="secondary">{suffix}</AppText> : null}
      </InputFrame>
    </FieldLayout>
  );
}
