import {
  ADMIN_ROLES,
  MAX_SPREADSHEET_BYTE_COUNT,
  pastedCellsSchema,
  SPREADSHEET_PATHS,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireRole } from '../http/authorization';
import { receiveFile } from '../http/receiveFile';
import { createRateLimiter } from '../http/rateLimiter';
import { UPLOAD_RATE_LIMIT } from '../http/sharedRateLimits';
import type { ServerContext } from '../serverContext';
import { readSpreadsheetFile, readSpreadsheetText } from './readSpreadsheet';
import { SpreadsheetError } from './spreadsheetErrors';

export function registerSpreadsheetRoutes(router: Router, context: ServerContext): void {
  const uploadLimiter = createRateLimiter(context.pool, UPLOAD_RATE_LIMIT);

  router.post(SPREADSHEET_PATHS.read, async (request, response) => {
    const { userId } = await requireRole(context, request, ADMIN_ROLES);
    await uploadLimiter.consumeAttempt(userId);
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
