import { MAX_PDF_ROW_COUNT, type Language, type ReportFormat, type ReportTable } from '@riwaq/core';
import type { Response } from 'express';
import type { Pool } from 'pg';
import type { OrganizationAccess } from '../../http/authorization';
import { BadRequestError } from '../../http/httpErrors';
import { sendReportPdf } from './sendReportPdf';
import { serializeCsv } from './serializeCsv';

export function assertWithinPdfLimit(itemCount: number, limit: number): void {
  if (itemCount > limit) {
    throw new BadRequestError('REPORT_TOO_LARGE', { limit });
  }
}

export async function sendReportTable(
  pool: Pool,
  response: Response,
  { organizationName, userId }: OrganizationAccess,
  table: ReportTable,
  { format, language }: { format: ReportFormat; language: Language },
): Promise<void> {
  if (format === 'pdf') {
    assertWithinPdfLimit(table.rows.length, MAX_PDF_ROW_COUNT);
    await sendReportPdf(
      pool,
      response,
      { userId, fileName: table.title },
      { organizationName, language, table },
    );
  } else if (format === 'csv') {
    response.attachment(`${table.title}.csv`).send(serializeCsv(table));
  } else {
    response.json(table);
  }
}
