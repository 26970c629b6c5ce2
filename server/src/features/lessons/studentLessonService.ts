import {
  calculateJuzProgress,
  getNextOwnPassage,
  type AssignmentCursor,
  type CalendarDate,
  type StudentAssignment,
  type StudentLessonSummary,
} from '@riwaq/core';
import type { Database } from '../../database/queries';
import {
  getResultStatistics,
  listPastAssignments,
  listUpcomingAssignments,
} from './studentLessonQueries';

export async function getStudentLessonSummary(
  database: Database,
  studentId: string,
  today: CalendarDate,
): Promise<StudentLessonSummary> {
  const { markedPassages, ...statistics } = await getResultStatistics(database, studentId);
  const assignments = await listUpcomingAssignments(database, studentId, today);
  return {
    ...statistics,
    juzProgress: calculateJuzProgress(markedPassages),
    upcomingAssignments: assignments.map(({ previousResult, ...assignment }) => ({
      ...assignment,
      passage: getNextOwnPassage(previousResult ?? undefined) ?? assignment.passage,
      result: null,
    })),
  };
}

export async function listStudentHistory(
  database: Database,
  studentId: string,
  today: CalendarDate,
  cursor: AssignmentCursor | undefined,
): Promise<StudentAssignment[]> {
  const assignments = await listPastAssignments(database, studentId, today, cursor);
  return assignments.map(assignment => ({
    ...assignment,
    passage: assignment.result?.ownPassage ?? assignment.passage,
  }));
}
