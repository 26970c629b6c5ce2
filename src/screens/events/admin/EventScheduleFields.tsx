import {
  addCalendarDays,
  calendarDateSchema,
  getTimeZoneCity,
  type EventFormValues,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../components/common/RowGroup';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FieldGrid } from '../../../components/forms/FieldGrid';
import { Grid } from '../../../components/layout/Grid';
import { Section } from '../../../components/layout/Section';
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
  const { field: weeklyField } = useController({ control: form.control, name: 'isWeekly' });
  const [hasEndDate, setHasEndDate] = useState(form.getValues('endDate') !== null);

  function changeHasEndDate(nextHasEndDate: boolean): void {
    const startDate = calendarDateSchema.safeParse(form.getValues('startDate')).data;
    const endDate = nextHasEndDate && startDate ? addCalendarDays(startDate, 1) : null;
    setHasEndDate(nextHasEndDate);
    form.setValue('endDate', endDate, { shouldDirty: true });
    form.clearErrors(['endDate', 'endTime']);
  }

  return (
    <Section title={t('events.manage.when')}>
      <Grid wideColumnCount={2}>
        <DateTimeField
          form={form}
          name="startDate"
          mode="date"
          label={t('events.form.startDate')}
        />
        <FieldGrid>
          <DateTimeField
            form={form}
            name="startTime"
            mode="time"
            label={t('events.form.startTime')}
            hint={t('events.localTime', { city: getTimeZoneCity(timeZone) })}
          />
          <DateTimeField form={form} name="endTime" mode="time" label={t('events.form.endTime')} />
        </FieldGrid>
      </Grid>
      <RowGroup>
        <SwitchRow
          icon="calendar-range-outline"
          title={t('events.form.hasEndDate')}
          value={hasEndDate}
          onChange={changeHasEndDate}
        />
        {hasEndDate && (
          <View style={styles.nestedField}>
            <DateTimeField
              form={form}
              name="endDate"
              mode="date"
              label={t('events.form.endDate')}
            />
          </View>
        )}
        {canRepeat && (
          <SwitchRow
            icon="calendar-sync-outline"
            title={t('events.form.isWeekly')}
            value={weeklyField.value}
            onChange={weeklyField.onChange}
          />
        )}
        {weeklyField.value && (
          <View style={styles.nestedField}>
            <DateTimeField
              form={form}
              name="repeatUntilDate"
              mode="date"
              label={t('events.form.repeatUntilDate')}
            />
          </View>
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ nestedField: { padding: 14 } });
