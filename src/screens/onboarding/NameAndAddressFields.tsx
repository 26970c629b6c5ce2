import type { ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import { Grid } from '../../components/layout/Grid';
import type { AppForm } from '../../hooks/useAppForm';

interface NameAndAddress {
  name?: string;
  address?: string;
}

interface NameAndAddressFieldsProps<Values extends NameAndAddress> {
  form: AppForm<Values>;
  /** The field after the address. */
  nextFieldName?: FieldPath<Values>;
}

export function NameAndAddressFields<Values extends NameAndAddress>({
  form,
  nextFieldName,
}: NameAndAddressFieldsProps<Values>): ReactNode {
  const { t } = useTranslation();
  const addressName = 'address' as FieldPath<Values>;
  return (
    <Grid wideColumnCount={2} gap={16}>
      <TextField
        form={form}
        name={'name' as FieldPath<Values>}
        label={t('profile.name')}
        autoCapitalize="words"
        nextFieldName={addressName}
      />
      <TextField
        form={form}
        name={addressName}
        icon="map-marker-outline"
        label={t('profile.address')}
        placeholder={t('profile.addressPlaceholder')}
        nextFieldName={nextFieldName}
      />
    </Grid>
  );
}
