import {
  FEE_FREQUENCIES,
  feePreviewSchema,
  feeSchema,
  moneySchema,
  type CalendarDate,
  type SchoolStructure,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldGrid } from '../../../../components/forms/FieldGrid';
import { FormScreen } from '../../../../components/forms/FormScreen';
import { MoneyField } from '../../../../components/forms/MoneyField';
import { NumberField } from '../../../../components/forms/NumberField';
import { SelectField } from '../../../../components/forms/SelectField';
import { TextField } from '../../../../components/forms/TextField';
import { Column } from '../../../../components/layout/Flex';
import { Grid } from '../../../../components/layout/Grid';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useWrite } from '../../../../hooks/useWrite';
import { useGoBack } from '../../../../navigation/useAppNavigation';
import { createFee } from '../../../../services/feesApi';
import { generateId } from '../../../../utils/generateId';
import { toNamedOptions } from '../../shared/schoolOptions';
import { FeePreviewCard } from './FeePreviewCard';
import { FirstPeriodField } from './FirstPeriodField';

interface NewFeeFormProps {
  organizationId: string;
  school: SchoolStructure;
  today: CalendarDate;
}

export function NewFeeForm({ organizationId, school, today }: NewFeeFormProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const sendWrite = useWrite();
  const [id] = useState(generateId);
  const form = useAppForm({
    schema: feeSchema,
    defaultValues: { classId: '', name: '', frequency: 'monthly', dueDay: 1, billsFrom: today },
    async onSubmit(fee) {
      await sendWrite(
        createFee({ organizationId, id }, fee),
        t('school.saved', { name: fee.name }),
      );
      goBack();
    },
  });
  const values = useWatch({ control: form.control });
  const { frequency = 'monthly' } = values;

  return (
    <FormScreen
      form={form}
      isNarrow={false}
      title={t('fees.fee.add')}
      submitLabel={t('fees.fee.create')}
    >
      <Grid wideColumnCount={2} gap={24}>
        <Column gap={16}>
          <SelectField
            form={form}
            name="classId"
            label={t('school.class')}
            options={toNamedOptions(school.classes)}
          />
          <TextField
            form={form}
            name="name"
            label={t('school.name')}
            placeholder={t('fees.fee.example')}
            nextFieldName="amount"
          />
          <FieldGrid>
            <MoneyField
              form={form}
              name="amount"
              label={t('fees.columns.amount')}
              currency={school.currency}
            />
            <NumberField
              form={form}
              name="dueDay"
              inputMode="numeric"
              label={t('fees.fee.dueDay')}
            />
          </FieldGrid>
          <SelectField
            form={form}
            name="frequency"
            appearance="chips"
            label={t('fees.fee.frequency')}
            hint={t(`fees.frequencyHints.${frequency}`)}
            options={FEE_FREQUENCIES.map(value => ({
              value,
              label: t(`fees.frequencies.${value}`),
            }))}
          />
          <FirstPeriodField
            form={form}
            frequency={frequency}
            terms={school.terms.filter(term => term.endDate >= today)}
          />
        </Column>
        <FeePreviewCard
          organizationId={organizationId}
          schedule={feePreviewSchema.safeParse(values).data}
          amount={moneySchema.safeParse(values.amount).data}
        />
      </Grid>
    </FormScreen>
  );
}
