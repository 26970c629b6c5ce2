import { addCalendarDays, countDaysBetween, type CalendarDate } from '../time/calendarDate';
import type { WallClockTime } from '../time/wallClockTime';
import { getZonedDate, getZonedTime, toInstant } from '../time/zonedTime';
import type { EventTimes } from './eventApi';

/** An occurrence as clocks in the organization's time zone show it. */
interface EventSchedule {
  startDate: CalendarDate;
  startTime: WallClockTime;
  /** Null when the event ends on `startDate`. */
  endDate: CalendarDate | null;
  endTime: WallClockTime;
}

type CancellableEvent = EventTimes & { isCancelled: boolean };

export type EventStatus = 'upcoming' | 'inProgress' | 'ended' | 'cancelled';

/** Adds `dayOffset` to the dates and not to the instants, so a clock change keeps the times. */
export function toEventTimes(schedule: EventSchedule, timeZone: string, dayOffset = 0): EventTimes {
  const startDate = addCalendarDays(schedule.startDate, dayOffset);
  const endDate = addCalendarDays(schedule.endDate ?? schedule.startDate, dayOffset);
  const start = toInstant(startDate, schedule.startTime, timeZone);
  const end = toInstant(endDate, schedule.endTime, timeZone);
  if (end > start) {
    return { startsAt: start.toISOString(), endsAt: end.toISOString() };
  }
  // A start in the hour that a clock change skips has moved past the end: keep the duration.
  const durationMs =
    toInstant(endDate, schedule.endTime, 'UTC').getTime() -
    toInstant(startDate, schedule.startTime, 'UTC').getTime();
  return {
    startsAt: start.toISOString(),
    endsAt: new Date(start.getTime() + durationMs).toISOString(),
  };
}

export function toEventSchedule({ startsAt, endsAt }: EventTimes, timeZone: string): EventSchedule {
  const startDate = getZonedDate(new Date(startsAt), timeZone);
  const endDate = getZonedDate(new Date(endsAt), timeZone);
  return {
    startDate,
    startTime: getZonedTime(new Date(startsAt), timeZone),
    endDate: endDate === startDate ? null : endDate,
    endTime: getZonedTime(new Date(endsAt), timeZone),
  };
}

/** The last occurrence starts on or before `untilDate`. */
export function listWeeklyEventTimes(
  schedule: EventSchedule,
  untilDate: CalendarDate,
  timeZone: string,
): EventTimes[] {
  const length = Math.floor(countDaysBetween(schedule.startDate, untilDate) / 7) + 1;
  return Array.from({ length }, (_, weekIndex) => toEventTimes(schedule, timeZone, weekIndex * 7));
}

export function getEventStatus(event: CancellableEvent, now: Date): EventStatus {
  if (event.isCancelled) {
    return 'cancelled';
  }
  if (now < new Date(event.startsAt)) {
    return 'upcoming';
  }
  return now < new Date(event.endsAt) ? 'inProgress' : 'ended';
}

export function isEventActive(event: CancellableEvent, now: Date): boolean {
  return ['upcoming', 'inProgress'].includes(getEventStatus(event, now));
}
