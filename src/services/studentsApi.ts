import {
  buildPath,
  STUDENT_PATHS,
  type LinkedStudent,
  type Page,
  type StudentFilter,
  type StudentSummary,
} from '@riwaq/core';
import { baseApi, CURSOR_PAGINATION } from './baseApi';

const studentsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Student'] }).injectEndpoints({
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
    getLinkedStudents: build.query<LinkedStudent[], string>({
      query: organizationId => buildPath(STUDENT_PATHS.linkedStudents, { organizationId }),
      providesTags: ['Student'],
    }),
  }),
});

export const { useListStudentsInfiniteQuery, useGetLinkedStudentsQuery } = studentsApi;
