import { ACQUISITION_SOURCES, type AcquisitionDetails, type CalendarDate } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../../components/forms/DateTimeField';
import { FieldGrid } from '../../../../components/forms/FieldGrid';
import type { FieldProps } from '../../../../components/forms/fieldProps';
import { MoneyField } from '../../../../components/forms/MoneyField';
import { NumberField } from '../../../../components/forms/NumberField';
import { SelectField } from '../../../../components/forms/SelectField';
import { TextField } from '../../../../components/forms/TextField';
import type { AppForm } from '../../../../hooks/useAppForm';
import type { OrganizationParams } from '../../../../navigation/routeTypes';
import { useSchoolMoney } from '../../shared/useSchoolMoney';

export function createDefaultAcquisition(today: CalendarDate): AcquisitionDetails {
  return { acquiredOn: today, copyCount: 1, source: 'purchase', supplier: '', cost: null };
}

/** The fields of a form's `acquisition` value. */
export function AcquisitionFields<Values extends { acquisition?: AcquisitionDetails }>({
  organizationId,
  form,
}: OrganizationParams & { form: AppForm<Values> }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useSchoolMoney(organizationId);

  function getFieldProps(name: keyof AcquisitionDetails): FieldProps<Values> {
    return {
      form,
      name: `acquisition.${name}` as FieldProps<Values>['name'],
      label: t(`library.acquisition.fields.${name}`),
    };
  }

  return (
    <>
      <FieldGrid>
        <NumberField {...getFieldProps('copyCount')} inputMode="numeric" />
        {currency !== undefined && <MoneyField {...getFieldProps('cost')} currency={currency} />}
      </FieldGrid>
      <SelectField
        {...getFieldProps('source')}
        appearance="chips"
        options={ACQUISITION_SOURCES.map(value => ({
          value,
          label: t(`library.acquisition.sources.${value}`),
        }))}
      />
      <TextField {...getFieldProps('supplier')} autoCapitalize="words" />
      <DateTimeField {...getFieldProps('acquiredOn')} mode="date" />
    </>
  );
}
