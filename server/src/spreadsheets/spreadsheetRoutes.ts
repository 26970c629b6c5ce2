import {
  ADMIN_ROLES,
  MAX_SPREADSHEET_BYTE_COUNT,
  pastedCellsSchema,
  SPREADSHEET_PATHS,
} from '@riwaq/core';
import type { Request, Response, Router } from 'express';
import multer from 'multer';
import { promisify } from 'node:util';
import { requireRole } from '../http/authorization';
import { BadRequestError } from '../http/httpErrors';
import type { ServerContext } from '../serverContext';
import { readSpreadsheetFile, readSpreadsheetText } from './readSpreadsheet';
import { SpreadsheetError } from './spreadsheetErrors';

const parseMultipartBody = promisify(
  multer({
    defParamCharset: 'utf8',
    limits: { fileSize: MAX_SPREADSHEET_BYTE_COUNT, files: 1, fields: 0 },
  }).single('file'),
);

/** Undefined when the request is not multipart. */
async function receiveFile(request: Request, response: Response): Promise<Request['file']> {
  try {
    await parseMultipartBody(request, response);
    return request.file;
  } catch (error) {
    throw error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new SpreadsheetError('SPREADSHEET_TOO_LARGE')
      : new BadRequestError('MALFORMED_REQUEST');
  }
}

export function registerSpreadsheetRoutes(router: Router, context: ServerContext): void {
  router.post(SPREADSHEET_PATHS.read, async (request, response) => {
    await requireRole(context, request, ADMIN_ROLES);
    const file = await receiveFile(request, response);
    response.json(
      file
        ? await readSpreadsheetFile(file.buffer, file.originalname)
        : readSpreadsheetText(pastedCellsSchema.parse(request.body).text),
    );
  });
}
