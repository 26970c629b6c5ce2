import type { CalendarDate } from '../time/calendarDate';
import {
  countMinutesBetween,
  toMinuteOfDay,
  toWallClockTime,
  type WallClockTime,
} from '../time/wallClockTime';
import { findLatestStarted } from './findLatestStarted';
import type { IqamahRule, Prayer } from './prayerTypes';

export function findIqamahRule(
  rules: IqamahRule[],
  prayer: Prayer,
  date: CalendarDate,
): IqamahRule | undefined {
  return findLatestStarted(
    rules.filter(rule => rule.prayer === prayer),
    date,
  );
}

/** A fixed time that falls before `adhan` yields `adhan`. */
export function applyIqamahRule(rule: IqamahRule, adhan: WallClockTime): WallClockTime {
  if (rule.kind === 'fixed') {
    return countMinutesBetween(adhan, rule.time) < 0 ? adhan : rule.time;
  }
  const stepMinutes = rule.roundingMinutes ?? 1;
  return toWallClockTime(
    Math.ceil((toMinuteOfDay(adhan) + rule.offsetMinutes) / stepMinutes) * stepMinutes,
  );
}
