import { findIqamahRule } from '../prayer/iqamahRules';
import type {
  IqamahRule,
  JumuahSchedule,
  PrayerTimetable,
  SpecialPrayer,
} from '../prayer/prayerTypes';
import { addCalendarDays, type CalendarDate } from '../time/calendarDate';

// The server and the app's optimistic updates apply the same functions. A null replacement deletes.

export type PrayerTimetableRules = Pick<
  PrayerTimetable,
  'iqamahRules' | 'jumuahSchedules' | 'specialPrayers'
>;
export type IqamahRuleKey = Pick<IqamahRule, 'prayer' | 'startDate'>;

const RETENTION_DAY_COUNT = 366;

function replaceItem<Item extends { startDate: CalendarDate }>(
  items: Item[],
  isReplaced: (item: Item) => boolean,
  replacement: Item | null,
): Item[] {
  return items
    .filter(item => !isReplaced(item))
    .concat(replacement ?? [])
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
}

export function replaceIqamahRule(
  rules: IqamahRule[],
  { prayer, startDate }: IqamahRuleKey,
  replacement: IqamahRule | null,
): IqamahRule[] {
  const startDates = [startDate, replacement?.startDate];
  return replaceItem(
    rules,
    rule => rule.prayer === prayer && startDates.includes(rule.startDate),
    replacement,
  );
}

export function replaceJumuahSchedule(
  schedules: JumuahSchedule[],
  startDate: CalendarDate,
  replacement: JumuahSchedule | null,
): JumuahSchedule[] {
  const startDates = [startDate, replacement?.startDate];
  return replaceItem(schedules, schedule => startDates.includes(schedule.startDate), replacement);
}

export function replaceSpecialPrayer(
  specialPrayers: SpecialPrayer[],
  id: string,
  replacement: SpecialPrayer | null,
): SpecialPrayer[] {
  return replaceItem(specialPrayers, specialPrayer => specialPrayer.id === id, replacement);
}

/** Every follower downloads these lists whole, so entries that ended over a year ago are dropped. */
export function removeExpiredRules(
  { iqamahRules, jumuahSchedules, specialPrayers }: PrayerTimetableRules,
  today: CalendarDate,
): PrayerTimetableRules {
  const cutoffDate = addCalendarDays(today, -RETENTION_DAY_COUNT);
  return {
    iqamahRules: iqamahRules.filter(rule => isIqamahRuleCurrent(rule, iqamahRules, cutoffDate)),
    jumuahSchedules: jumuahSchedules.filter(({ endDate }) => !endDate || endDate >= cutoffDate),
    specialPrayers: specialPrayers.filter(({ endDate }) => endDate >= cutoffDate),
  };
}

/** True when `rule`, an element of `rules`, applies on `date` or later. */
export function isIqamahRuleCurrent(
  rule: IqamahRule,
  rules: IqamahRule[],
  date: CalendarDate,
): boolean {
  return rule.startDate > date || findIqamahRule(rules, rule.prayer, date) === rule;
}

/** A rule that has already started is kept for the days before `newRule`. Any other is replaced. */
export function getReplacedRuleKey(
  editedRule: IqamahRule | undefined,
  newRule: IqamahRule,
  today: CalendarDate,
): IqamahRuleKey {
  const isReplaced =
    editedRule && (editedRule.startDate > today || editedRule.startDate >= newRule.startDate);
  const { prayer, startDate } = isReplaced ? editedRule : newRule;
  return { prayer, startDate };
}
