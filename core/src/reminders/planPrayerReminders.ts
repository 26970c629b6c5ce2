import { addMinutes } from 'date-fns/addMinutes';
import { CACHED_DAY_COUNT } from '../organizations/organizationApi';
import type { PrayerCall } from '../prayer/nextPrayer';
import { PRAYERS, type Prayer, type PrayerDay, type PrayerTimetable } from '../prayer/prayerTypes';
import { resolvePrayerDay } from '../prayer/resolvePrayerDay';
import { addCalendarDays, listDates, type CalendarDate } from '../time/calendarDate';
import { getZonedDate } from '../time/zonedTime';

/** iOS keeps only 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 60;
const OPEN_APP_PROMPT_DELAY_MINUTES = 45;

/** A number is the minutes before the iqamah. */
export type ReminderSetting = 'off' | 'adhan' | number;
export type ReminderSettings = Record<Prayer, ReminderSetting>;

export interface PlannedReminder {
  /** The same prayer and date always give the same id. */
  id: string;
  instant: Date;
  /** Null for the final prompt to open the app. */
  call: PrayerCall | null;
}

interface ReminderPlanInput {
  timetable: PrayerTimetable;
  settings: ReminderSettings;
  now: Date;
  /** The last date for which `timetable` holds the entered rows, if it is a mosque's. */
  endDate?: CalendarDate;
}

/** On Friday, Dhuhr's iqamah reminder is for the first Jumu'ah session. */
function findIqamahCall(day: PrayerDay, prayer: Prayer): PrayerCall | null {
  const [firstSession] = day.jumuahSessions;
  if (prayer === 'dhuhr' && firstSession) {
    return { ...firstSession, prayer: 'jumuah', kind: 'iqamah', day };
  }
  const { iqamah } = day[prayer];
  return iqamah && { ...iqamah, prayer, kind: 'iqamah', day };
}

/** Where there is no iqamah, as when travelling, the reminder moves to the adhan. */
function planReminder(
  day: PrayerDay,
  prayer: Prayer,
  setting: ReminderSetting,
): PlannedReminder | undefined {
  const id = `${day.date}-${prayer}`;
  const iqamahCall = findIqamahCall(day, prayer);
  if (typeof setting === 'number' && iqamahCall) {
    return { id, instant: addMinutes(iqamahCall.instant, -setting), call: iqamahCall };
  }
  const { adhan } = day[prayer];
  if (setting === 'off' || !adhan) {
    return undefined;
  }
  return { id, instant: adhan.instant, call: { ...adhan, prayer, kind: 'adhan', day } };
}

/** The earliest future reminders, ending with a prompt to open the app so that it can plan more. */
export function planPrayerReminders({
  timetable,
  settings,
  now,
  endDate,
}: ReminderPlanInput): PlannedReminder[] {
  const today = getZonedDate(now, timetable.timeZone);
  const reminders = listDates({
    startDate: addCalendarDays(today, -1),
    endDate: endDate ?? addCalendarDays(today, CACHED_DAY_COUNT),
  })
    .map(date => resolvePrayerDay(timetable, date))
    .flatMap(day => PRAYERS.flatMap(prayer => planReminder(day, prayer, settings[prayer]) ?? []))
    .filter(reminder => reminder.instant > now)
    .sort((first, second) => first.instant.getTime() - second.instant.getTime())
    .slice(0, MAX_REMINDER_COUNT - 1);

  const lastReminder = reminders.at(-1);
  if (!lastReminder) {
    return [];
  }
  return [
    ...reminders,
    {
      id: 'open-app',
      instant: addMinutes(lastReminder.instant, OPEN_APP_PROMPT_DELAY_MINUTES),
      call: null,
    },
  ];
}
