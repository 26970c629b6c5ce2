import type { Term } from '../school/schoolApi';
import {
  addCalendarDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  getMonthRange,
  type CalendarDate,
  type DateRange,
} from '../time/calendarDate';
import type { FeeFrequency, FeeSchedule } from './feeApi';

const DAYS_PER_YEAR = 365.25;

/** Runs from its first to its last day of term. */
export interface BillingPeriod extends DateRange {
  /** `YYYY-MM` or a term's id, so that editing a term's dates bills nothing again. */
  key: string;
  /** The first term that the period overlaps. */
  term: Term;
  dueDate: CalendarDate;
}

function getDueDateInMonth(month: DateRange, dueDay: number): CalendarDate {
  return getEarlierDate(addCalendarDays(month.startDate, dueDay - 1), month.endDate);
}

function listOverlappingMonths(term: Term): DateRange[] {
  const months: DateRange[] = [];
  let month = getMonthRange(term.startDate);
  while (month.startDate <= term.endDate) {
    months.push(month);
    month = getMonthRange(month.startDate, 1);
  }
  return months;
}

function listMonthlyPeriods(terms: readonly Term[], dueDay: number): BillingPeriod[] {
  const periodsByKey = new Map<string, BillingPeriod>();
  for (const term of terms) {
    for (const month of listOverlappingMonths(term)) {
      const key = month.startDate.slice(0, 7);
      const startDate = getLaterDate(month.startDate, term.startDate);
      const endDate = getEarlierDate(month.endDate, term.endDate);
      const dueDate = getLaterDate(getDueDateInMonth(month, dueDay), startDate);
      // A second term in the same month only extends the period.
      const period = periodsByKey.get(key) ?? { key, term, startDate, dueDate };
      periodsByKey.set(key, { ...period, endDate });
    }
  }
  return [...periodsByKey.values()];
}

/** A term too short to contain `dueDay` falls due on its last day. */
function createTermPeriod(term: Term, dueDay: number): BillingPeriod {
  const { id, startDate, endDate } = term;
  const firstMonthDueDate = getDueDateInMonth(getMonthRange(startDate), dueDay);
  const secondMonthDueDate = getDueDateInMonth(getMonthRange(startDate, 1), dueDay);
  const dueDate = firstMonthDueDate >= startDate ? firstMonthDueDate : secondMonthDueDate;
  return { key: id, term, startDate, endDate, dueDate: getEarlierDate(dueDate, endDate) };
}

/** A term is in the year that holds its midpoint, so a school year may start a few days early. */
function listYearlyPeriods(terms: readonly Term[], dueDay: number): BillingPeriod[] {
  const [firstTerm] = terms;
  if (!firstTerm) {
    return [];
  }
  const periodsByYearIndex = new Map<number, BillingPeriod>();
  for (const term of terms) {
    const midpointOffsetDays =
      countDaysBetween(firstTerm.startDate, term.startDate) +
      countDaysBetween(term.startDate, term.endDate) / 2;
    const yearIndex = Math.floor(midpointOffsetDays / DAYS_PER_YEAR);
    const period = periodsByYearIndex.get(yearIndex) ?? createTermPeriod(term, dueDay);
    periodsByYearIndex.set(yearIndex, { ...period, endDate: term.endDate });
  }
  return [...periodsByYearIndex.values()];
}

/**
 * `terms` is in date order. A fee billed once has monthly periods, of which planCharges bills each
 * student's first.
 */
export function listBillingPeriods(
  { frequency, dueDay, billsFrom }: FeeSchedule,
  terms: readonly Term[],
): BillingPeriod[] {
  const remainingTerms = terms.filter(term => term.endDate >= billsFrom);
  switch (frequency) {
    case 'termly':
      return remainingTerms.map(term => createTermPeriod(term, dueDay));
    case 'yearly':
      return listYearlyPeriods(remainingTerms, dueDay);
    case 'monthly':
    case 'once':
      return listMonthlyPeriods(terms, dueDay).filter(period => period.endDate >= billsFrom);
  }
}

/** Charges are issued a term at a time: up to the end of the first billed term that is not over. */
export function listIssuedPeriods(
  schedule: FeeSchedule,
  terms: readonly Term[],
  today: CalendarDate,
): BillingPeriod[] {
  const lastIssuedTerm = terms.find(
    term => term.endDate >= getLaterDate(today, schedule.billsFrom),
  );
  return listBillingPeriods(schedule, terms).filter(
    period => !lastIssuedTerm || period.startDate <= lastIssuedTerm.endDate,
  );
}

/** The periods with which a fee can start. A yearly fee can start with any term. */
export function listFirstPeriodChoices(
  frequency: FeeFrequency,
  terms: readonly Term[],
): Omit<BillingPeriod, 'dueDate'>[] {
  return frequency === 'monthly' || frequency === 'once'
    ? listMonthlyPeriods(terms, 1)
    : terms.map(term => createTermPeriod(term, 1));
}
