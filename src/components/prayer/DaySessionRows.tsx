import type { PrayerDay, PrayerTimetable } from '@riwaq/core';
import type { ReactNode } from 'react';
import { JumuahRow } from './JumuahRow';
import { SessionTimesRow } from './SessionTimesRow';

/** The next Jumu'ah and the special prayers of `day`, for the end of a Card of prayer times. */
export function DaySessionRows({
  timetable,
  day,
}: {
  timetable: PrayerTimetable;
  day: PrayerDay;
}): ReactNode {
  return (
    <>
      <JumuahRow timetable={timetable} date={day.date} />
      {day.specialPrayers.map(({ id, name, times }) => (
        <SessionTimesRow key={id} name={name} times={times} />
      ))}
    </>
  );
}
