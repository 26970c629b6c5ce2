import {
  getZonedDate,
  listAnnouncedSpecialPrayers,
  listIqamahChanges,
  type OrganizationSummary,
  type PrayerTimetable,
} from '@riwaq/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useStoredDateRange } from '../../hooks/useStoredDateRange';
import { joinDetails } from '../../utils/joinDetails';
import { Notice } from '../common/Notice';

interface TimetableNoticesProps {
  timetable: PrayerTimetable;
  followedMosque: OrganizationSummary | undefined;
}

/** Coming iqamah changes and special prayers. Renders nothing when there are none. */
export function TimetableNotices({ timetable, followedMosque }: TimetableNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const now = useNow();
  const today = getZonedDate(now, timetable.timeZone);
  const changes = useMemo(() => listIqamahChanges(timetable, today), [timetable, today]);
  const storedRange = useStoredDateRange(followedMosque);

  // The step from the last stored row to a calculated day is not a change that the mosque made.
  const knownChanges = changes.filter(({ date }) => !storedRange || date <= storedRange.endDate);
  const changeLines = knownChanges.map(({ prayer, date, time }) =>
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
      {listAnnouncedSpecialPrayers(timetable, now)
        .filter(({ startDate }) => startDate > today)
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
