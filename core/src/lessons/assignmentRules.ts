import { sumScores, toHundredths } from '../exams/scoreArithmetic';
import { findHoliday } from '../school/schoolRules';
import {
  addCalendarDays,
  getDateParts,
  getEarlierDate,
  getLaterDate,
  getMonthRange,
  getWeekday,
  listDates,
  type CalendarDate,
  type DateRange,
} from '../time/calendarDate';
import type {
  Assignment,
  AssignmentSummary,
  AssignmentWithResults,
  MarkingSheet,
  PreviousResult,
} from './assignmentApi';
import { getNextPassage, type Passage } from './passageRules';

const TEACHING_DAY_SEARCH_LIMIT = 120;

interface AssignmentScoreInput {
  fullMarks: number;
  mistakeCount: number;
  deductPerMistake: number;
}

export interface TeachingCalendar {
  teachingWeekdays: readonly number[];
  holidays: readonly DateRange[];
}

type AssignmentSchedule = Pick<Assignment, 'cycle' | 'dueDate'>;

export function calculateAssignmentScore({
  fullMarks,
  mistakeCount,
  deductPerMistake,
}: AssignmentScoreInput): number {
  return Math.max(0, toHundredths(fullMarks) - mistakeCount * toHundredths(deductPerMistake)) / 100;
}

function addCycle({ cycle, dueDate }: AssignmentSchedule): CalendarDate {
  if (cycle !== 'monthly') {
    return addCalendarDays(dueDate, cycle === 'daily' ? 1 : 7);
  }
  const nextMonth = getMonthRange(dueDate, 1);
  const date = addCalendarDays(nextMonth.startDate, getDateParts(dueDate).day - 1);
  return getEarlierDate(date, nextMonth.endDate);
}

/** The first teaching day that is at least one cycle after `dueDate`, and not before `today`. */
export function getNextDueDate(
  schedule: AssignmentSchedule,
  { teachingWeekdays, holidays }: TeachingCalendar,
  today: CalendarDate,
): CalendarDate {
  const cycleDate = addCycle(schedule);
  const startDate = getLaterDate(cycleDate, today);
  const endDate = addCalendarDays(startDate, TEACHING_DAY_SEARCH_LIMIT);
  const teachingDate = listDates({ startDate, endDate }).find(
    date => teachingWeekdays.includes(getWeekday(date)) && !findHoliday(holidays, date),
  );
  return teachingDate ?? startDate;
}

/** A student who last recited their own passage continues from it. */
export function getNextOwnPassage(previousResult: PreviousResult | undefined): Passage | null {
  return previousResult?.ownPassage ? getNextPassage(previousResult.ownPassage) : null;
}

export function summarizeMarkingSheet({
  assignment,
  students,
  results,
}: MarkingSheet): AssignmentSummary {
  return {
    ...assignment,
    studentCount: students.length,
    markedCount: results.length,
    totalScore: sumScores(results.map(result => result.score)),
  };
}

/** For an assignment that is set offline: the previous results that the stored `sheets` hold. */
export function derivePreviousResults(
  { sectionId, cycle, subjectId, dueDate }: Assignment,
  sheets: readonly AssignmentWithResults[],
): PreviousResult[] {
  const [latestSheet] = sheets
    .filter(
      ({ assignment }) =>
        assignment.sectionId === sectionId &&
        assignment.cycle === cycle &&
        assignment.subjectId === subjectId &&
        assignment.dueDate < dueDate,
    )
    .sort((first, second) => second.assignment.dueDate.localeCompare(first.assignment.dueDate));
  if (!latestSheet) {
    return [];
  }
  const { assignment, results, previousResults } = latestSheet;
  return [
    ...results.map(({ studentId, score, ownPassage }) => ({
      studentId,
      score,
      maxMarks: assignment.fullMarks,
      ownPassage,
    })),
    ...previousResults.filter(
      ({ studentId }) => !results.some(result => result.studentId === studentId),
    ),
  ];
}
