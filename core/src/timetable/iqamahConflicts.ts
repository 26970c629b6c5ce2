import { findIqamahRule } from '../prayer/iqamahRules';
import type { EnteredPrayerDay, IqamahRule } from '../prayer/prayerTypes';
import type { CalendarDate } from '../time/calendarDate';
import { countMinutesBetween } from '../time/wallClockTime';

/** The first of `days` on which `rule`, an element of `rules`, applies and precedes the adhan. */
export function findIqamahConflictDate(
  rule: IqamahRule,
  rules: IqamahRule[],
  days: EnteredPrayerDay[],
): CalendarDate | undefined {
  if (rule.kind !== 'fixed') {
    return undefined;
  }
  return days.find(day => {
    const { adhan, iqamah } = day[rule.prayer];
    return (
      adhan !== null &&
      iqamah === null &&
      countMinutesBetween(adhan, rule.time) < 0 &&
      findIqamahRule(rules, rule.prayer, day.date) === rule
    );
  })?.date;
}
