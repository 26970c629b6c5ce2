import { buildPath, SPREADSHEET_PATHS, type Spreadsheet } from '@riwaq/core';
import type { PickedFile } from '../platform/filePicker';
import { baseApi } from './baseApi';
import { createUploadRequest } from './createUploadRequest';

const spreadsheetsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    readSpreadsheetFile: build.mutation<Spreadsheet, { organizationId: string; file: PickedFile }>({
      query: ({ organizationId, file }) =>
        createUploadRequest(buildPath(SPREADSHEET_PATHS.read, { organizationId }), file),
    }),
    readPastedCells: build.mutation<Spreadsheet, { organizationId: string; text: string }>({
      query: ({ organizationId, text }) => ({
        method: 'POST',
        url: buildPath(SPREADSHEET_PATHS.read, { organizationId }),
        data: { text },
      }),
    }),
  }),
});

export const { useReadSpreadsheetFileMutation, useReadPastedCellsMutation } = spreadsheetsApi;
