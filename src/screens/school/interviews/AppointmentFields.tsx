import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../../components/forms/fieldProps';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';

const DURATIONS_IN_MINUTES = [5, 10, 15, 20, 30];

export function DurationField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  const options = DURATIONS_IN_MINUTES.map(value => ({ value, label: String(value) }));
  return (
    <SelectField
      {...props}
      appearance="chips"
      label={t('interviews.fields.duration')}
      options={options}
    />
  );
}

export function LocationField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      icon="map-marker-outline"
      label={t('interviews.fields.location')}
      placeholder={t('interviews.fields.locationExample')}
    />
  );
}
