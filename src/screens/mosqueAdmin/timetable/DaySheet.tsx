import {
  addCalendarDays,
  fillIqamahsFromRules,
  getMonthRange,
  listDayEdits,
  mapPrayers,
  resolvePrayerDay,
  typedDaySchema,
  type DayTimeEdit,
  type EditorDay,
  type PrayerTimetable,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { FieldLayout } from '../../../components/forms/FieldLayout';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useAppForm } from '../../../hooks/useAppForm';
import { useFormatters } from '../../../hooks/useFormatters';
import { DayTimeFields } from './DayTimeFields';
import { useFormatFieldTime } from './useFormatFieldTime';

const REPEAT_PERIODS = ['day', 'week', 'month'] as const;

interface DaySheetProps {
  day: EditorDay;
  timetable: PrayerTimetable;
  onEdit: (edits: DayTimeEdit[]) => void;
  onReset: () => void;
  onClose: () => void;
}

/** Edits one day of the draft. Nothing is sent until the editor publishes. */
export function DaySheet({
  day: { date, source, times },
  timetable,
  onEdit,
  onReset,
  onClose,
}: DaySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatFieldTime = useFormatFieldTime();
  const [repeatPeriod, setRepeatPeriod] = useState<(typeof REPEAT_PERIODS)[number]>('day');
  const endDates = {
    day: date,
    week: addCalendarDays(date, 6),
    month: getMonthRange(date).endDate,
  };

  const form = useAppForm({
    schema: typedDaySchema,
    defaultValues: {
      date,
      sunrise: formatFieldTime(times.sunrise, 'sunrise'),
      ...mapPrayers(prayer => ({
        adhan: formatFieldTime(times[prayer].adhan, `${prayer}.adhan`),
        iqamah: formatFieldTime(times[prayer].iqamah, `${prayer}.iqamah`),
      })),
    },
    async onSubmit(editedTimes) {
      onEdit(listDayEdits(times, editedTimes, endDates[repeatPeriod]));
      onClose();
    },
  });

  function resetDay(): void {
    onReset();
    onClose();
  }

  const fallbackTimes = fillIqamahsFromRules(
    {
      date,
      sunrise: resolvePrayerDay({ ...timetable, enteredDays: [] }, date).sunrise.time,
      ...mapPrayers(prayer => ({ adhan: times[prayer].adhan, iqamah: null })),
    },
    timetable.iqamahRules,
  );

  return (
    <FormSheet
      form={form}
      title={formatDate(date, 'weekdayDayMonth')}
      subtitle={t('timetable.day.hint')}
      submitLabel={t('common.done')}
      secondaryAction={
        source === 'entered' ? { label: t('timetable.day.reset'), onPress: resetDay } : undefined
      }
      onClose={onClose}
    >
      <DayTimeFields form={form} fallbackTimes={fallbackTimes} />
      <FieldLayout label={t('timetable.day.repeat')}>
        <ChipGroup
          accessibilityLabel={t('timetable.day.repeat')}
          options={REPEAT_PERIODS.map(value => ({
            value,
            label: t(`timetable.day.periods.${value}`),
          }))}
          value={repeatPeriod}
          onChange={setRepeatPeriod}
        />
      </FieldLayout>
    </FormSheet>
  );
}
