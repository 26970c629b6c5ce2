import {
  ASSIGNMENT_PATHS,
  buildPath,
  calculateAssignmentScore,
  derivePreviousResults,
  type Assignment,
  type AssignmentInput,
  type AssignmentKey,
  type AssignmentResultInput,
  type AssignmentSummary,
  type AssignmentWithResults,
  type MarkingSheet,
  type Page,
  type RosterStudent,
  type StudentAssignment,
  type StudentLessonSummary,
} from '@riwaq/core';
import { t } from 'i18next';
import {
  submitWrite,
  type OptimisticUpdate,
  type WriteThunk,
} from '../store/writeQueue/submitWrite';
import { CURSOR_PAGINATION } from './baseApi';
import { currentAssignmentsApi } from './currentAssignmentsApi';
import type { StudentKey } from './studentRecordsApi';

interface AssignmentFilter {
  organizationId: string;
  sectionId: string | undefined;
}

const assignmentsApi = currentAssignmentsApi.injectEndpoints({
  endpoints: build => ({
    listAssignments: build.infiniteQuery<Page<AssignmentSummary>, AssignmentFilter, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: buildPath(ASSIGNMENT_PATHS.assignments, queryArg),
        params: { sectionId: queryArg.sectionId, cursor: pageParam },
      }),
      providesTags: ['Assignment', 'Student'],
    }),
    getMarkingSheet: build.query<MarkingSheet, AssignmentKey>({
      query: key => buildPath(ASSIGNMENT_PATHS.assignment, key),
      providesTags: ['Assignment', 'Student'],
    }),
    getStudentLessonSummary: build.query<StudentLessonSummary, StudentKey>({
      query: key => buildPath(ASSIGNMENT_PATHS.studentSummary, key),
      providesTags: ['Assignment'],
    }),
    listStudentAssignments: build.infiniteQuery<Page<StudentAssignment>, StudentKey, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: buildPath(ASSIGNMENT_PATHS.studentHistory, queryArg),
        params: { cursor: pageParam },
      }),
      providesTags: ['Assignment'],
    }),
  }),
});

export const {
  useListAssignmentsInfiniteQuery,
  useGetMarkingSheetQuery,
  useGetStudentLessonSummaryQuery,
  useListStudentAssignmentsInfiniteQuery,
} = assignmentsApi;

const { updateQueryData } = assignmentsApi.util;

export function toAssignmentKey({ organizationId, id }: Assignment): AssignmentKey {
  return { organizationId, assignmentId: id };
}

/** Applies `updateSheet` to the cached marking sheet and to its copy that is stored for offline use. */
function updateCachedSheets(
  assignment: Assignment,
  updateSheet: (sheet: AssignmentWithResults) => void,
): OptimisticUpdate[] {
  return [
    updateQueryData('getMarkingSheet', toAssignmentKey(assignment), updateSheet),
    updateQueryData('listCurrentAssignments', undefined, sheets =>
      sheets.filter(sheet => sheet.assignment.id === assignment.id).forEach(updateSheet),
    ),
  ];
}

function addStoredAssignment(assignment: Assignment): OptimisticUpdate {
  return updateQueryData('listCurrentAssignments', undefined, sheets => {
    sheets.push({
      assignment,
      results: [],
      previousResults: derivePreviousResults(assignment, sheets),
    });
  });
}

function replaceCachedAssignment(assignment: Assignment): OptimisticUpdate[] {
  return updateCachedSheets(assignment, sheet => {
    sheet.assignment = assignment;
    for (const result of sheet.results) {
      result.score = calculateAssignmentScore({ ...assignment, mistakeCount: result.mistakeCount });
    }
  });
}

/** `assignment` is what `input` will be stored as, so that it can be marked before it has synced. */
export function saveAssignment(
  assignment: Assignment,
  input: AssignmentInput,
  { name, isNew }: { name: string; isNew: boolean },
): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(ASSIGNMENT_PATHS.assignment, toAssignmentKey(assignment)),
    body: input,
    label: t('school.writes.save', { name }),
    invalidatedTags: ['Assignment'],
    optimisticUpdates: isNew
      ? [addStoredAssignment(assignment)]
      : replaceCachedAssignment(assignment),
  });
}

export function removeAssignment(assignment: Assignment, name: string): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: buildPath(ASSIGNMENT_PATHS.assignment, toAssignmentKey(assignment)),
    label: t('school.writes.remove', { name }),
    invalidatedTags: ['Assignment'],
    optimisticUpdates: [
      updateQueryData('listCurrentAssignments', undefined, sheets =>
        sheets.filter(sheet => sheet.assignment.id !== assignment.id),
      ),
    ],
  });
}

/** A null `input` deletes the result, so that the student counts as not heard. */
export function setAssignmentResult(
  assignment: Assignment,
  { id: studentId, name }: RosterStudent,
  input: AssignmentResultInput | null,
): WriteThunk {
  return submitWrite({
    method: input ? 'PUT' : 'DELETE',
    path: buildPath(ASSIGNMENT_PATHS.result, { ...toAssignmentKey(assignment), studentId }),
    body: input ?? undefined,
    label: t(input ? 'lessons.writes.saveResult' : 'lessons.writes.clearResult', { name }),
    invalidatedTags: ['Assignment'],
    optimisticUpdates: updateCachedSheets(assignment, sheet => {
      sheet.results = sheet.results.filter(result => result.studentId !== studentId);
      if (input) {
        const score = calculateAssignmentScore({ ...assignment, ...input });
        sheet.results.push({ ...input, studentId, score });
      }
    }),
  });
}
