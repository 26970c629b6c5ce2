import { getTimeZoneCity, type EventFormValues } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { SwitchField } from '../../../components/forms/SwitchField';
import { Grid } from '../../../components/layout/Grid';
import type { AppForm } from '../../../hooks/useAppForm';

interface EventScheduleFieldsProps {
  form: AppForm<EventFormValues>;
  timeZone: string;
  canRepeat: boolean;
}

export function EventScheduleFields({
  form,
  timeZone,
  canRepeat,
}: EventScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isWeekly = useWatch({ control: form.control, name: 'isWeekly' });

  return (
    <>
      <Grid columnCount={2} wideColumnCount={4}>
        <DateTimeField
          form={form}
          name="startDate"
          mode="date"
          label={t('events.form.startDate')}
        />
        <DateTimeField
          form={form}
          name="startTime"
          mode="time"
          label={t('events.form.startTime')}
        />
        <DateTimeField
          form={form}
          name="endDate"
          mode="date"
          label={t('events.form.endDate')}
          hint={t('events.form.endDateHint')}
        />
        <DateTimeField
          form={form}
          name="endTime"
          mode="time"
          label={t('events.form.endTime')}
          hint={t('events.localTime', { city: getTimeZoneCity(timeZone) })}
        />
      </Grid>
      {canRepeat && (
        <SwitchField
          form={form}
          name="isWeekly"
          label={t('events.form.isWeekly')}
          hint={t('events.form.isWeeklyHint')}
        />
      )}
      {isWeekly && (
        <DateTimeField
          form={form}
          name="repeatUntilDate"
          mode="date"
          label={t('events.form.repeatUntilDate')}
        />
      )}
    </>
  );
}
