import type { FieldPath, FieldValues } from 'react-hook-form';
import type { AppForm } from '../../hooks/useAppForm';

export interface FieldProps<Values extends FieldValues> {
  form: AppForm<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}
