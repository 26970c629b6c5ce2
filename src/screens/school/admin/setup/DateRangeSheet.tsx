import {
  namedDateRangeSchema,
  type Holiday,
  type NamedDateRangeInput,
  type Term,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { DateTimeField } from '../../../../components/forms/DateTimeField';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';
import { SchoolRecordSheet } from '../SchoolRecordSheet';

/** A holiday without `endDate` lasts one day. */
const holidayFormSchema = z
  .transform((input: NamedDateRangeInput) => ({
    ...input,
    endDate: input.endDate || input.startDate,
  }))
  .pipe(namedDateRangeSchema);

interface DateRangeSheetProps extends SchoolSheetProps {
  kind: 'term' | 'holiday';
  record?: Term | Holiday;
}

export function DateRangeSheet({ kind, record, ...sheetProps }: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const isHoliday = kind === 'holiday';
  const { name = '', startDate = '', endDate = '' } = record ?? {};
  return (
    <SchoolRecordSheet
      {...sheetProps}
      kind={kind}
      record={record}
      schema={isHoliday ? holidayFormSchema : namedDateRangeSchema}
      defaultValues={{
        name,
        startDate,
        endDate: isHoliday && endDate === startDate ? '' : endDate,
      }}
    >
      {form => (
        <>
          <DateTimeField form={form} name="startDate" mode="date" label={t('school.firstDay')} />
          <DateTimeField
            form={form}
            name="endDate"
            mode="date"
            isClearable={isHoliday}
            label={t('school.lastDay')}
            hint={isHoliday ? t('school.records.holiday.hint') : undefined}
          />
        </>
      )}
    </SchoolRecordSheet>
  );
}
