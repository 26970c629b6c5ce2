import {
  ASSIGNMENT_PATHS,
  buildPath,
  listEnrolledStudents,
  type AssignmentKey,
  type MarkingSheet,
} from '@riwaq/core';
import { useMemo } from 'react';
import type { QueryState } from '../../../components/states/QueryView';
import { useIsWritePending } from '../../../hooks/useWrite';
import { isTransientError, toApiError } from '../../../services/apiError';
import { useGetMarkingSheetQuery } from '../../../services/assignmentsApi';
import { useListCurrentAssignmentsQuery } from '../../../services/currentAssignmentsApi';
import { useTeachingSchool } from '../shared/useTeachingSchool';

/** The marking sheets that the device's stored assignments and rosters make up. */
export function useStoredMarkingSheets(organizationId: string): MarkingSheet[] {
  const school = useTeachingSchool(organizationId).currentData;
  const storedAssignments = useListCurrentAssignmentsQuery().currentData;
  return useMemo(
    () =>
      (storedAssignments ?? []).flatMap(stored => {
        const { sectionId, dueDate } = stored.assignment;
        const section = school?.sections.find(({ id }) => id === sectionId);
        return section ? [{ ...stored, students: listEnrolledStudents(section, dueDate) }] : [];
      }),
    [school, storedAssignments],
  );
}

/** The server's sheet, or the stored one until the server has answered. A refusal gives neither. */
export function useMarkingSheet({
  organizationId,
  assignmentId,
}: AssignmentKey): QueryState<MarkingSheet> {
  const query = useGetMarkingSheetQuery({ organizationId, assignmentId });
  const storedSheet = useStoredMarkingSheets(organizationId).find(
    sheet => sheet.assignment.id === assignmentId,
  );
  const hasUnsentWrites = useIsWritePending(
    buildPath(ASSIGNMENT_PATHS.assignment, { organizationId, assignmentId }),
  );
  // The server does not know an assignment whose own write is still queued.
  const error = hasUnsentWrites && storedSheet ? undefined : query.error;
  const isRefused = error !== undefined && !isTransientError(toApiError(error));
  return {
    ...query,
    error,
    currentData: isRefused ? undefined : (query.currentData ?? storedSheet),
  };
}
