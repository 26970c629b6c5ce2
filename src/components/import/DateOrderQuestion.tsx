import type { DateOrder } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../common/ChipGroup';
import { FieldLayout } from '../forms/FieldLayout';

interface DateOrderQuestionProps {
  value: DateOrder | null;
  onChange: (order: DateOrder) => void;
}

/** For a date column that fits both day-first and month-first. */
export function DateOrderQuestion({ value, onChange }: DateOrderQuestionProps): ReactNode {
  const { t } = useTranslation();
  const label = t('spreadsheets.dateOrder.question');
  return (
    <FieldLayout label={label}>
      <ChipGroup<DateOrder>
        accessibilityLabel={label}
        options={[
          { value: 'dayFirst', label: t('spreadsheets.dateOrder.dayFirst') },
          { value: 'monthFirst', label: t('spreadsheets.dateOrder.monthFirst') },
        ]}
        value={value}
        onChange={onChange}
      />
    </FieldLayout>
  );
}
