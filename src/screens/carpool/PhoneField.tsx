import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../components/forms/fieldProps';
import { TextField } from '../../components/forms/TextField';

export function PhoneField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'form' | 'name'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      inputMode="tel"
      autoComplete="tel"
      icon="phone-outline"
      label={t('carpool.form.phone')}
      hint={t('carpool.notices.open')}
    />
  );
}
