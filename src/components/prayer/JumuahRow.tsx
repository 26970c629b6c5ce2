import { getUpcomingJumuah, type CalendarDate, type PrayerTimetable } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { SessionTimesRow } from './SessionTimesRow';

/** The sessions of the first Friday on or after `date`. Renders nothing when there are none. */
export function JumuahRow({
  timetable,
  date,
}: {
  timetable: PrayerTimetable;
  date: CalendarDate;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday(timetable.timeZone);
  const jumuah = getUpcomingJumuah(timetable.jumuahSchedules, date);

  if (jumuah.times.length === 0) {
    return null;
  }
  return (
    <SessionTimesRow
      name={t('prayer.names.jumuah')}
      detail={formatRelativeDate(jumuah.date, today, 'dayMonth')}
      times={jumuah.times}
    />
  );
}
