import {
  ADMIN_ROLES,
  MAX_SPREADSHEET_BYTE_COUNT,
  pastedCellsSchema,
  SPREADSHEET_PATHS,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireRole } from '../http/authorization';
import { receiveFile } from '../http/receiveFile';
import type { ServerContext } from '../serverContext';
import { readSpreadsheetFile, readSpreadsheetText } from './readSpreadsheet';
import { SpreadsheetError } from './spreadsheetErrors';

export function registerSpreadsheetRoutes(router: Router, context: ServerContext): void {
  router.post(SPREADSHEET_PATHS.read, async (request, response) => {
    await requireRole(context, request, ADMIN_ROLES);
    const file = await receiveFile(request, response, {
      maxByteCount: MAX_SPREADSHEET_BYTE_COUNT,
      tooLargeError: new SpreadsheetError('SPREADSHEET_TOO_LARGE'),
    });
    response.json(
      file
        ? await readSpreadsheetFile(file.buffer, file.originalname)
        : readSpreadsheetText(pastedCellsSchema.parse(request.body).text),
    );
  });
}
