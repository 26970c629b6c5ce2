import {
  formatBillingPeriod,
  listFirstPeriodChoices,
  type FeeFrequency,
  type FeeInput,
  type Term,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldLayout } from '../../../../components/forms/FieldLayout';
import { SelectInput } from '../../../../components/forms/SelectInput';
import type { AppForm } from '../../../../hooks/useAppForm';
import { useLanguage } from '../../../../hooks/useLanguage';

interface FirstPeriodFieldProps {
  form: AppForm<FeeInput>;
  frequency: FeeFrequency;
  /** The terms whose periods may be chosen. */
  terms: Term[];
}

/** Shows the period that holds `billsFrom`, so the choice survives a change of frequency. */
export function FirstPeriodField({ form, frequency, terms }: FirstPeriodFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field } = useController({ control: form.control, name: 'billsFrom' });
  const periods = listFirstPeriodChoices(frequency, terms);
  const label = t('fees.fee.firstPeriod');
  return (
    <FieldLayout label={label}>
      <SelectInput
        accessibilityLabel={label}
        options={periods.map(({ startDate, term }) => ({
          value: startDate,
          label: formatBillingPeriod(
            { frequency, periodStart: startDate, termName: term.name },
            language,
          ),
        }))}
        value={periods.find(period => period.endDate >= field.value)?.startDate}
        onChange={startDate => void field.onChange(startDate)}
      />
    </FieldLayout>
  );
}
