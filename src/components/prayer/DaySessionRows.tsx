import type { PrayerDay, PrayerTimetable } from '@riwaq/core';
import type { ReactNode } from 'react';
import { JumuahRow } from './JumuahRow';
import { SessionTimesRow } from './SessionTimesRow';

/** The special prayers of `day` and the next Jumu'ah, for the end of a Card of prayer times. */
export function DaySessionRows({
  timetable,
  day,
}: {
  timetable: PrayerTimetable;
  day: PrayerDay;
}): ReactNode {
  return (
    <>
      {day.specialPrayers.map(({ id, name, times }) => (
        <SessionTimesRow key={id} name={name} times={times} />
      ))}
      <JumuahRow timetable={timetable} date={day.date} />
    </>
  );
}
