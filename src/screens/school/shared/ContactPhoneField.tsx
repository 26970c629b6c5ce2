import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../../components/forms/fieldProps';
import { TextField } from '../../../components/forms/TextField';

export function ContactPhoneField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactNode {
  return <TextField icon="phone-outline" inputMode="tel" autoComplete="off" {...props} />;
}
