import { summarizeMarkingSheet, type AssignmentSummary } from '@riwaq/core';
import type { PagedQueryState } from '../../../../components/lists/PagedList';
import { useListAssignmentsInfiniteQuery } from '../../../../services/assignmentsApi';
import { selectIsOffline } from '../../../../store/connectionSlice';
import { useAppSelector } from '../../../../store/storeHooks';
import { useStoredMarkingSheets } from '../useMarkingSheet';

/** The server's pages. Offline, the stored assignments, which include what has not been sent yet. */
export function useAssignmentList(
  organizationId: string,
  sectionId: string | undefined,
): PagedQueryState<AssignmentSummary> {
  const query = useListAssignmentsInfiniteQuery({ organizationId, sectionId });
  const isOffline = useAppSelector(selectIsOffline);
  const storedSheets = useStoredMarkingSheets(organizationId);
  if (!isOffline || storedSheets.length === 0) {
    return query;
  }
  const items = storedSheets
    .map(summarizeMarkingSheet)
    .filter(assignment => !sectionId || assignment.sectionId === sectionId)
    .sort((first, second) => second.dueDate.localeCompare(first.dueDate));
  return { ...query, currentData: { pages: [{ items, nextCursor: null }] }, hasNextPage: false };
}
