import { toLatinDigits } from '../locale/toLatinDigits';
import {
  getDateParts,
  isDateInRange,
  type CalendarDate,
  type DateRange,
} from '../time/calendarDate';
import type { SchoolSection, SectionName, Term } from './schoolApi';

export type SectionOccupancy = Pick<SchoolSection, 'capacity' | 'studentCount'>;

/** How many seats the section lacks for `addedCount` more students; 0 when they fit. */
export function calculateShortfall(
  { capacity, studentCount }: SectionOccupancy,
  addedCount: number,
): number {
  return Math.max(0, studentCount + addedCount - capacity);
}

/** "Hifz 1 · Section A" */
export function formatSectionName({ className, sectionName }: SectionName): string {
  return `${className} · ${sectionName}`;
}

/** The latest term that has started by `date`, or else the first. `terms` is in date order. */
export function findCurrentTerm(terms: readonly Term[], date: CalendarDate): Term | undefined {
  return terms.filter(term => term.startDate <= date).at(-1) ?? terms[0];
}

/** The term of `date`, or else the next one. `terms` is in date order. */
export function findUnfinishedTerm(terms: readonly Term[], date: CalendarDate): Term | undefined {
  return terms.find(term => term.endDate >= date);
}

/** True from the end of a term until another starts. */
export function isBetweenTerms(terms: readonly Term[], date: CalendarDate): boolean {
  const term = findCurrentTerm(terms, date);
  return term !== undefined && term.endDate < date;
}

/** "Autumn term 2026". Schools reuse names, so the year is added unless `name` has one. */
export function formatTermName({ name, startDate }: Pick<Term, 'name' | 'startDate'>): string {
  return /\d{2}/.test(toLatinDigits(name)) ? name : `${name} ${getDateParts(startDate).year}`;
}

export function findHoliday<Range extends DateRange>(
  holidays: readonly Range[],
  date: CalendarDate,
): Range | undefined {
  return holidays.find(holiday => isDateInRange(date, holiday));
}

export function countEnrolledStudents(sections: readonly SectionOccupancy[]): number {
  return sections.reduce((total, section) => total + section.studentCount, 0);
}
