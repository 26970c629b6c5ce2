import type { Response } from 'express';
import type { Pool } from 'pg';
import { createRateLimiter } from '../../http/rateLimiter';
import { PDF_RATE_LIMIT } from '../../http/sharedRateLimits';
import { sendPdf } from '../../pdf/sendPdf';
import { renderInWorker } from './pdf/renderInWorker';
import type { ReportDocument } from './pdf/renderReportPdf';

export async function sendReportPdf(
  pool: Pool,
  response: Response,
  { userId, fileName }: { userId: string; fileName: string },
  document: ReportDocument,
): Promise<void> {
  await createRateLimiter(pool, PDF_RATE_LIMIT).consumeAttempt(userId);
  sendPdf(response, fileName, await renderInWorker(document));
}
