import { buildPath, SCHOOL_PATHS, type SchoolStructure } from '@riwaq/core';
import { baseApi } from './baseApi';

export const schoolApi = baseApi.enhanceEndpoints({ addTagTypes: ['School'] }).injectEndpoints({
  endpoints: build => ({
    getSchool: build.query<SchoolStructure, string>({
      query: organizationId => buildPath(SCHOOL_PATHS.structure, { organizationId }),
      providesTags: ['School'],
    }),
  }),
});

export const { useGetSchoolQuery } = schoolApi;
