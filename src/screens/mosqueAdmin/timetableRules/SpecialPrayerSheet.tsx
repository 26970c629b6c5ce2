import {
  getNextOccasionRange,
  MAX_SPECIAL_PRAYER_SESSION_COUNT,
  PRAYER_OCCASIONS,
  specialPrayerSchema,
  type PrayerOccasion,
  type SpecialPrayer,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FieldGrid } from '../../../components/forms/FieldGrid';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useAppForm } from '../../../hooks/useAppForm';
import { useWrite } from '../../../hooks/useWrite';
import { writeSpecialPrayer } from '../../../services/timetableApi';
import { generateId } from '../../../utils/generateId';
import type { AdminTimetable } from '../timetable/useAdminTimetable';
import { SessionTimesField } from './SessionTimesField';
import { useRemoveAction } from './useRemoveAction';

interface SpecialPrayerSheetProps {
  admin: AdminTimetable;
  /** Undefined adds one. */
  specialPrayer?: SpecialPrayer;
  onClose: () => void;
}

export function SpecialPrayerSheet({
  admin: { organizationId, timetable, today },
  specialPrayer,
  onClose,
}: SpecialPrayerSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const [id] = useState(() => specialPrayer?.id ?? generateId());
  const form = useAppForm({
    schema: specialPrayerSchema,
    defaultValues: specialPrayer ?? { name: '', startDate: today, endDate: today, times: [''] },
    async onSubmit(values) {
      await sendWrite(writeSpecialPrayer(organizationId, id, { ...values, id }), t('common.saved'));
      onClose();
    },
  });
  const removeAction = useRemoveAction(
    specialPrayer,
    (_stored, replacement) => writeSpecialPrayer(organizationId, id, replacement),
    onClose,
  );
  const occasionOptions = PRAYER_OCCASIONS.map(value => ({
    value,
    label: t(`timetable.special.occasions.${value}`),
  }));

  function fillOccasion(occasion: PrayerOccasion): void {
    const { startDate, endDate } = getNextOccasionRange(occasion, today, timetable.hijriOffsetDays);
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('name', t(`timetable.special.occasions.${occasion}`), options);
    form.setValue('startDate', startDate, options);
    form.setValue('endDate', endDate, options);
  }

  return (
    <FormSheet
      form={form}
      title={t('timetable.special.formTitle')}
      secondaryAction={removeAction}
      onClose={onClose}
    >
      {!specialPrayer && (
        <ChipGroup
          accessibilityLabel={t('timetable.special.occasion')}
          options={occasionOptions}
          value={occasionOptions.find(option => option.label === form.watch('name'))?.value}
          onChange={fillOccasion}
        />
      )}
      <TextField form={form} name="name" label={t('timetable.special.name')} />
      <FieldGrid>
        <DateTimeField
          form={form}
          name="startDate"
          mode="date"
          label={t('timetable.special.firstDay')}
        />
        <DateTimeField
          form={form}
          name="endDate"
          mode="date"
          label={t('timetable.special.lastDay')}
        />
      </FieldGrid>
      <SessionTimesField
        times={form.watch('times')}
        maxCount={MAX_SPECIAL_PRAYER_SESSION_COUNT}
        onChange={times => form.setValue('times', times, { shouldDirty: true })}
        renderField={(index, label) => (
          <DateTimeField form={form} name={`times.${index}`} mode="time" label={label} />
        )}
      />
    </FormSheet>
  );
}
