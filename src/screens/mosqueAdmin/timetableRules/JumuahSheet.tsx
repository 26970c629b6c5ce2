import {
  getUpcomingJumuah,
  jumuahScheduleSchema,
  MAX_JUMUAH_SESSION_COUNT,
  type JumuahSchedule,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useAppForm } from '../../../hooks/useAppForm';
import { useWrite } from '../../../hooks/useWrite';
import { writeJumuahSchedule } from '../../../services/timetableApi';
import type { AdminTimetable } from '../timetable/useAdminTimetable';
import { SessionTimesField } from './SessionTimesField';
import { useRemoveAction } from './useRemoveAction';

interface JumuahSheetProps {
  admin: AdminTimetable;
  /** Undefined adds a schedule. */
  schedule?: JumuahSchedule;
  onClose: () => void;
}

export function JumuahSheet({
  admin: { organizationId, timetable, today },
  schedule,
  onClose,
}: JumuahSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const otherStartDates = timetable.jumuahSchedules
    .map(({ startDate }) => startDate)
    .filter(startDate => startDate !== schedule?.startDate);
  // A new schedule supersedes the current one, so it starts with the current sessions.
  const { times: currentTimes } = getUpcomingJumuah(timetable.jumuahSchedules, today);
  const form = useAppForm({
    // The start date is a schedule's key, so a repeated one would overwrite another schedule.
    schema: jumuahScheduleSchema.refine(({ startDate }) => !otherStartDates.includes(startDate), {
      error: 'repeatedJumuahStart',
      path: ['startDate'],
    }),
    defaultValues: schedule ?? {
      startDate: today,
      endDate: null,
      times: currentTimes.length > 0 ? currentTimes : [''],
    },
    async onSubmit(values) {
      await sendWrite(
        writeJumuahSchedule(organizationId, (schedule ?? values).startDate, values),
        t('common.saved'),
      );
      onClose();
    },
  });
  const removeAction = useRemoveAction(
    schedule,
    ({ startDate }, replacement) => writeJumuahSchedule(organizationId, startDate, replacement),
    onClose,
  );

  return (
    <FormSheet
      form={form}
      title={t('timetable.jumuah.formTitle')}
      secondaryAction={removeAction}
      onClose={onClose}
    >
      <SessionTimesField
        times={form.watch('times')}
        maxCount={MAX_JUMUAH_SESSION_COUNT}
        onChange={times => form.setValue('times', times, { shouldDirty: true })}
        renderField={(index, label) => (
          <DateTimeField form={form} name={`times.${index}`} mode="time" label={label} />
        )}
      />
      <DateTimeField
        form={form}
        name="startDate"
        mode="date"
        label={t('timetable.rules.startDate')}
      />
      <DateTimeField
        form={form}
        name="endDate"
        mode="date"
        isClearable
        label={t('timetable.rules.endDate')}
        hint={t('timetable.jumuah.endHint')}
      />
    </FormSheet>
  );
}
