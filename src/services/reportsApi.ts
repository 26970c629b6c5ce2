import type { ReportTable } from '@riwaq/core';
import { baseApi } from './baseApi';

export interface ReportRequest {
  path: string;
  params: Record<string, string | undefined>;
}

const reportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getReportTable: build.query<ReportTable, ReportRequest>({
      query: ({ path, params }) => ({ url: path, params }),
      // Almost any write in the school changes a report, and the preview must match the export.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetReportTableQuery } = reportsApi;
