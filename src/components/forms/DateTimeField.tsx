import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../platform/appServices';
import { IconButton } from '../common/IconButton';
import { FieldLayout } from './FieldLayout';
import type { FieldProps } from './fieldProps';
import { InputFrame } from './InputFrame';

interface DateTimeFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  mode: 'date' | 'time';
  isClearable?: boolean;
}

/** Holds a CalendarDate or a WallClockTime, or null while it is empty. */
export function DateTimeField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  mode,
  isClearable = false,
}: DateTimeFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { DateTimeInput } = useAppServices();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);
  const clearButton = (
    <IconButton
      variant="plain"
      icon="close"
      label={t('common.clearField', { label })}
      onPress={() => void field.onChange(null)}
    />
  );

  return (
    <FieldLayout label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <InputFrame
        isFocused={isFocused}
        hasError={fieldState.invalid}
        trailing={isClearable && field.value ? clearButton : undefined}
      >
        <DateTimeInput
          mode={mode}
          accessibilityLabel={label}
          value={field.value || null}
          onChange={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmit={form.submit}
        />
      </InputFrame>
    </FieldLayout>
  );
}
