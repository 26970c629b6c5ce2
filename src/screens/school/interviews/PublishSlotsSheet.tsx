import { addCalendarDays, interviewSlotsSchema, listInterviewSlotTimes } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FieldGrid } from '../../../components/forms/FieldGrid';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useAppForm } from '../../../hooks/useAppForm';
import { useWrite } from '../../../hooks/useWrite';
import { publishSlots, type AgendaKey } from '../../../services/interviewsApi';
import { useSchoolToday } from '../shared/useSchoolToday';
import { DurationField, LocationField } from './AppointmentFields';

interface PublishSlotsSheetProps {
  agendaKey: AgendaKey;
  onClose: () => void;
}

export function PublishSlotsSheet({ agendaKey, onClose }: PublishSlotsSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const today = useSchoolToday(agendaKey.organizationId);
  const form = useAppForm({
    schema: interviewSlotsSchema,
    defaultValues: {
      date: addCalendarDays(today, 7),
      startTime: '17:00',
      endTime: '18:00',
      durationMinutes: 10,
      location: '',
    },
    async onSubmit(input) {
      await sendWrite(publishSlots(agendaKey, input), t('interviews.publish.done'));
      onClose();
    },
  });
  const validInput = interviewSlotsSchema.safeParse(useWatch({ control: form.control })).data;

  return (
    <FormSheet
      form={form}
      title={t('interviews.publish.action')}
      subtitle={t('interviews.publish.hint')}
      submitLabel={
        validInput
          ? t('interviews.publish.submit', { count: listInterviewSlotTimes(validInput).length })
          : t('interviews.publish.action')
      }
      onClose={onClose}
    >
      <DateTimeField form={form} name="date" mode="date" label={t('interviews.fields.date')} />
      <FieldGrid>
        <DateTimeField
          form={form}
          name="startTime"
          mode="time"
          label={t('interviews.fields.from')}
        />
        <DateTimeField
          form={form}
          name="endTime"
          mode="time"
          label={t('interviews.fields.until')}
        />
      </FieldGrid>
      <DurationField form={form} name="durationMinutes" />
      <LocationField form={form} name="location" />
    </FormSheet>
  );
}
