import type { CalendarDate, TeachingSection } from '@riwaq/core';
import { queryRows, type Database } from '../../database/queries';

/** The open sections among `sectionIds`, with everyone enrolled on or after `startDate`. */
export function listTeachingSections(
  database: Database,
  sectionIds: string[],
  startDate: CalendarDate,
): Promise<TeachingSection[]> {
  return queryRows(
    database,
    `SELECT sections.id, classes.name AS "className", sections.name AS "sectionName",
            class_teacher_id AS "classTeacherId",
            to_json(ARRAY(
              SELECT json_build_object('id', id, 'name', name, 'teacherId', teacher_id)
              FROM subjects WHERE class_id = classes.id AND NOT is_archived ORDER BY name
            )) AS subjects,
            to_json(ARRAY(
              SELECT json_build_object('id', students.id, 'name', students.name,
                                       'joinedOn', joined_on, 'leftOn', left_on)
              FROM enrolments JOIN students ON students.id = student_id
              WHERE enrolments.section_id = sections.id AND period && daterange($2, NULL)
              ORDER BY search_name, students.id
            )) AS students
     FROM sections JOIN classes ON classes.id = class_id
     WHERE sections.id = ANY($1) AND NOT sections.is_archived
     ORDER BY classes.name, sections.name`,
    [sectionIds, startDate],
  );
}
