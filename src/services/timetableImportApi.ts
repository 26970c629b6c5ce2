import {
  buildPath,
  TIMETABLE_IMPORT_PATHS,
  type TimetableImportInput,
  type TimetableImportStatus,
} from '@riwaq/core';
import { organizationsApi } from './organizationsApi';

type ImportKey = { organizationId: string; importId: string };

const timetableImportApi = organizationsApi.injectEndpoints({
  endpoints: build => ({
    getTimetableImportStatus: build.query<TimetableImportStatus, string>({
      query: organizationId => buildPath(TIMETABLE_IMPORT_PATHS.status, { organizationId }),
      providesTags: ['Organization'],
    }),
    publishTimetableImport: build.mutation<void, ImportKey & TimetableImportInput>({
      query: ({ organizationId, importId, ...data }) => ({
        method: 'PUT',
        url: buildPath(TIMETABLE_IMPORT_PATHS.import, { organizationId, importId }),
        data,
      }),
      invalidatesTags: ['Organization'],
    }),
    undoTimetableImport: build.mutation<void, ImportKey>({
      query: key => ({ method: 'DELETE', url: buildPath(TIMETABLE_IMPORT_PATHS.import, key) }),
      invalidatesTags: ['Organization'],
    }),
  }),
});

export const {
  useGetTimetableImportStatusQuery,
  usePublishTimetableImportMutation,
  useUndoTimetableImportMutation,
} = timetableImportApi;
