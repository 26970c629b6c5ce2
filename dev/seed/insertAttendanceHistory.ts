import type { CalendarDate } from '@riwaq/core';
import type { Database } from '../../server/src/database/queries';

interface AttendanceHistory {
  sectionIds: string[];
  subjectId: string | null;
  dates: CalendarDate[];
}

/**
 * For seeds and benchmarks: records every enrolled student on each date. A hash picks the status,
 * so a student has the same one in every register of a date. One student in twelve is often absent.
 */
export async function insertAttendanceHistory(
  database: Database,
  { sectionIds, subjectId, dates }: AttendanceHistory,
): Promise<void> {
  await database.query(
    `INSERT INTO attendance (organization_id, student_id, section_id, subject_id, date, status)
     SELECT organization_id, student_id, section_id, $2, date,
            CASE WHEN percentile < 2 THEN 'excused'
                 WHEN percentile < 7 THEN 'late'
                 WHEN percentile < 11 THEN 'absent'
                 WHEN percentile < 28 AND hashtext(student_id::text) % 12 = 0 THEN 'absent'
                 ELSE 'present' END
     FROM enrolments
     JOIN unnest($3::date[]) AS date ON period @> date,
     LATERAL (SELECT abs(hashtext(student_id::text || date) % 100) AS percentile) AS hashes
     WHERE section_id = ANY($1)
     ORDER BY date, section_id`,
    [sectionIds, subjectId, dates],
  );
}
