import {
  buildPath,
  STUDENT_PATHS,
  type CalendarDate,
  type LinkedStudent,
  type Page,
  type RosterStudent,
  type StudentFilter,
  type StudentSummary,
} from '@riwaq/core';
import { baseApi, CURSOR_PAGINATION } from './baseApi';

interface RosterArguments {
  organizationId: string;
  sectionId: string;
  /** Defaults to the school's today. */
  date?: CalendarDate;
}

export const studentsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Student'] }).injectEndpoints({
  endpoints: build => ({
    listStudents: build.infiniteQuery<
      Page<StudentSummary>,
      StudentFilter & { organizationId: string },
      string
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { organizationId, ...filter }, pageParam }) => ({
        url: buildPath(STUDENT_PATHS.students, { organizationId }),
        params: { ...filter, cursor: pageParam },
      }),
      providesTags: ['Student'],
    }),
    getRoster: build.query<RosterStudent[], RosterArguments>({
      query: ({ date, ...ids }) => ({
        url: buildPath(STUDENT_PATHS.roster, ids),
        params: { date },
      }),
      providesTags: ['Student'],
    }),
    getLinkedStudents: build.query<LinkedStudent[], string>({
      query: organizationId => buildPath(STUDENT_PATHS.linkedStudents, { organizationId }),
      providesTags: ['Student'],
    }),
  }),
});

export const { useListStudentsInfiniteQuery, useGetRosterQuery, useGetLinkedStudentsQuery } =
  studentsApi;
