import { MAX_PDF_ROW_COUNT, type Language, type ReportFormat, type ReportTable } from '@riwaq/core';
import type { Response } from 'express';
import type { OrganizationAccess } from '../../http/authorization';
import { BadRequestError } from '../../http/httpErrors';
import { sendPdf } from '../../pdf/sendPdf';
import { renderInWorker } from './pdf/renderInWorker';
import { serializeCsv } from './serializeCsv';

export function assertWithinPdfLimit(itemCount: number, limit: number): void {
  if (itemCount > limit) {
    throw new BadRequestError('REPORT_TOO_LARGE', { limit });
  }
}

export async function sendReportTable(
  response: Response,
  { organizationName }: OrganizationAccess,
  table: ReportTable,
  { format, language }: { format: ReportFormat; language: Language },
): Promise<void> {
  if (format === 'pdf') {
    assertWithinPdfLimit(table.rows.length, MAX_PDF_ROW_COUNT);
    sendPdf(response, table.title, await renderInWorker({ organizationName, language, table }));
  } else if (format === 'csv') {
    response.attachment(`${table.title}.csv`).send(serializeCsv(table));
  } else {
    response.json(table);
  }
}
