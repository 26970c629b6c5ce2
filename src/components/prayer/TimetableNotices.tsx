import { addCalendarDays, listIqamahChanges, type PrayerTimetable } from '@riwaq/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { joinDetails } from '../../utils/joinDetails';
import { Notice } from '../common/Notice';

const SPECIAL_PRAYER_NOTICE_DAY_COUNT = 7;

/** Coming iqamah changes and special prayers. Renders nothing when there are none. */
export function TimetableNotices({ timetable }: { timetable: PrayerTimetable }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const today = useToday(timetable.timeZone);
  const changes = useMemo(() => listIqamahChanges(timetable, today), [timetable, today]);
  const lastNoticeDate = addCalendarDays(today, SPECIAL_PRAYER_NOTICE_DAY_COUNT);

  const changeLines = changes.map(({ prayer, date, time }) =>
    t('prayer.iqamahChange', {
      prayer: t(`prayer.names.${prayer}`),
      time: formatTime(time),
      weekday: formatDate(date, 'weekday'),
    }),
  );
  return (
    <>
      {changeLines.length > 0 && (
        <Notice icon="clock-alert-outline" message={changeLines.join('\n')} />
      )}
      {timetable.specialPrayers
        .filter(({ startDate }) => today < startDate && startDate <= lastNoticeDate)
        .map(({ id, name, startDate, times }) => (
          <Notice
            key={id}
            tone="primary"
            icon="star-crescent"
            message={joinDetails(
              name,
              formatDate(startDate, 'weekdayDayMonth'),
              ...times.map(formatTime),
            )}
          />
        ))}
    </>
  );
}
