import { skipToken } from '@reduxjs/toolkit/query';
import { calculateShortfall, type RosterStudent, type SchoolSection } from '@riwaq/core';
import { useState } from 'react';
import type { QueryState } from '../../../../components/states/QueryView';
import type { StudentsRouteParams } from '../../../../navigation/routes/studentsRoutes';
import { useGetSeatedStudentsQuery } from '../../../../services/studentRecordsApi';

/** The target that graduates the students instead of moving them. */
export const GRADUATION_TARGET = 'graduation';

export interface MigrationDraft {
  organizationId: string;
  sections: SchoolSection[];
  source: SchoolSection | undefined;
  rosterQuery: QueryState<RosterStudent[]>;
  students: RosterStudent[];
  target: SchoolSection | undefined;
  isGraduation: boolean;
  /** True when the students have somewhere to go that has room for them. */
  isComplete: boolean;
  selectSource: (sectionId: string) => void;
  selectStudents: (studentIds: string[]) => void;
  selectTarget: (sectionId: string) => void;
}

export function useMigrationDraft(
  { organizationId, sectionId, studentId }: StudentsRouteParams['MoveStudents'],
  sections: SchoolSection[],
): MigrationDraft {
  const [sourceId, selectSource] = useState(sectionId);
  const [studentIds, selectStudents] = useState(studentId ? [studentId] : []);
  const [targetId, selectTarget] = useState<string>();
  const rosterQuery = useGetSeatedStudentsQuery(
    sourceId ? { organizationId, sectionId: sourceId } : skipToken,
  );

  const students = (rosterQuery.currentData ?? []).filter(student =>
    studentIds.includes(student.id),
  );
  const target = sections.find(section => section.id === targetId && section.id !== sourceId);
  const isGraduation = targetId === GRADUATION_TARGET;
  const hasRoom = target !== undefined && calculateShortfall(target, students.length) === 0;

  return {
    organizationId,
    sections,
    source: sections.find(section => section.id === sourceId),
    rosterQuery,
    students,
    target,
    isGraduation,
    isComplete: students.length > 0 && (isGraduation || hasRoom),
    selectSource,
    selectStudents,
    selectTarget,
  };
}
