import { ASSIGNMENT_PATHS, type AssignmentWithResults } from '@riwaq/core';
import { baseApi } from './baseApi';

/** Apart from assignmentsApi, because an offline query is part of the first screen's download. */
export const currentAssignmentsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Assignment', 'CurrentUser', 'School', 'Student'] })
  .injectEndpoints({
    endpoints: build => ({
      listCurrentAssignments: build.query<AssignmentWithResults[], void>({
        query: () => ASSIGNMENT_PATHS.currentAssignments,
        providesTags: ['Assignment', 'CurrentUser', 'School'],
      }),
    }),
  });

export const { useListCurrentAssignmentsQuery } = currentAssignmentsApi;
