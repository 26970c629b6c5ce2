import type { AttendanceStatus, CalendarDate } from '@riwaq/core';
import { insertRows } from '../../seed/insertRows';
import type { ColumnValues } from './builders';
import { createAssignment, createExam } from './lessonBuilders';
import type { TestSchool } from './schoolBuilders';
import type { TestServer } from './testServer';

// Each builder records the school's student, in the school's section.

export async function createAttendanceRecords(
  { pool }: TestServer,
  school: TestSchool,
  statusByDate: Record<CalendarDate, AttendanceStatus>,
  subjectId: string | null = null,
): Promise<void> {
  await insertRows(
    pool,
    'attendance',
    Object.entries(statusByDate).map(([date, status]) => ({
      organization_id: school.organizationId,
      student_id: school.studentId,
      section_id: school.sectionId,
      subject_id: subjectId,
      date,
      status,
    })),
  );
}

/** By default 8 of 10 with good behaviour, for a new assignment that was marked on `dueDate`. */
export async function createResult(
  server: TestServer,
  school: TestSchool,
  dueDate: CalendarDate,
  columns: ColumnValues = {},
): Promise<void> {
  await insertRows(server.pool, 'assignment_results', [
    {
      organization_id: school.organizationId,
      student_id: school.studentId,
      assignment_id: await createAssignment(server, school, { due_date: dueDate }),
      mistake_count: 4,
      score: 8,
      behaviour: 'good',
      marked_at: `${dueDate}T12:00:00Z`,
      ...columns,
    },
  ]);
}

/** A mark in the school's subject, for a new exam with `examColumns`. */
export async function createMark(
  server: TestServer,
  school: TestSchool,
  score: number,
  examColumns: ColumnValues = {},
): Promise<void> {
  await insertRows(server.pool, 'marks', [
    {
      organization_id: school.organizationId,
      student_id: school.studentId,
      section_id: school.sectionId,
      subject_id: school.subjectId,
      exam_id: await createExam(server, school, examColumns),
      score,
    },
  ]);
}
