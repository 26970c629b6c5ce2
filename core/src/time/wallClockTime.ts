/** 24-hour `HH:mm`, as a clock in the organization's time zone shows it. */
export type WallClockTime = string;

export const MINUTES_PER_DAY = 1440;

function wrapMinutes(minutes: number): number {
  return ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function toMinuteOfDay(time: WallClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** `minuteOfDay` wraps around midnight in both directions. */
export function toWallClockTime(minuteOfDay: number): WallClockTime {
  const minutes = wrapMinutes(minuteOfDay);
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** The shortest signed difference: from 23:55 to 00:05 is 10, and the reverse is -10. */
export function countMinutesBetween(startTime: WallClockTime, endTime: WallClockTime): number {
  const halfDay = MINUTES_PER_DAY / 2;
  return wrapMinutes(toMinuteOfDay(endTime) - toMinuteOfDay(startTime) + halfDay) - halfDay;
}
