import type { TeachingSchool } from '../attendance/teachingSchool';
import { isSectionMeetingDate } from '../attendance/teachingSchoolRules';
import { sumScores, toHundredths } from '../exams/scoreArithmetic';
import {
  addCalendarDays,
  getDateParts,
  getEarlierDate,
  getLaterDate,
  getMonthRange,
  listDates,
  type CalendarDate,
} from '../time/calendarDate';
import {
  BEHAVIOURS,
  type Assignment,
  type AssignmentSummary,
  type AssignmentWithResults,
  type Behaviour,
  type MarkingSheet,
  type PreviousResult,
} from './assignmentApi';
import { getNextPassage, type Passage } from './passageRules';

const MEETING_DATE_SEARCH_DAY_COUNT = 120;

interface AssignmentScoreInput {
  fullMarks: number;
  mistakeCount: number;
  deductPerMistake: number;
}

type AssignmentSchedule = Pick<Assignment, 'sectionId' | 'cycle' | 'dueDate'>;

export function calculateAssignmentScore({
  fullMarks,
  mistakeCount,
  deductPerMistake,
}: AssignmentScoreInput): number {
  return Math.max(0, toHundredths(fullMarks) - mistakeCount * toHundredths(deductPerMistake)) / 100;
}

/** The step of BEHAVIOURS that is nearest to the mean of `counts`. Undefined when all are 0. */
export function calculateAverageBehaviour(
  counts: Partial<Record<Behaviour, number>>,
): Behaviour | undefined {
  let resultCount = 0;
  let indexSum = 0;
  BEHAVIOURS.forEach((behaviour, index) => {
    const count = counts[behaviour] ?? 0;
    resultCount += count;
    indexSum += count * index;
  });
  return resultCount === 0 ? undefined : BEHAVIOURS[Math.round(indexSum / resultCount)];
}

function addCycle({ cycle, dueDate }: AssignmentSchedule): CalendarDate {
  if (cycle !== 'monthly') {
    return addCalendarDays(dueDate, cycle === 'daily' ? 1 : 7);
  }
  const nextMonth = getMonthRange(dueDate, 1);
  const date = addCalendarDays(nextMonth.startDate, getDateParts(dueDate).day - 1);
  return getEarlierDate(date, nextMonth.endDate);
}

/** The section's first meeting date at least one cycle after `dueDate`, and not before `today`. */
export function getNextDueDate(
  schedule: AssignmentSchedule,
  school: TeachingSchool,
  today: CalendarDate,
): CalendarDate {
  const startDate = getLaterDate(addCycle(schedule), today);
  const endDate = addCalendarDays(startDate, MEETING_DATE_SEARCH_DAY_COUNT);
  const meetingDate = listDates({ startDate, endDate }).find(date =>
    isSectionMeetingDate(school, schedule.sectionId, date),
  );
  return meetingDate ?? startDate;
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

/** After its due date, a partly marked assignment is finished: absent students have no result. */
export function isAwaitingMarking(
  { dueDate, markedCount, studentCount }: AssignmentSummary,
  today: CalendarDate,
): boolean {
  const isDue = dueDate === today || (dueDate < today && markedCount === 0);
  return isDue && markedCount < studentCount;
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
