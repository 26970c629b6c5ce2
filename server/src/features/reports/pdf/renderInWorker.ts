import { fileURLToPath } from 'node:url';
import { Tinypool } from 'tinypool';
import { HttpError } from '../../../http/httpErrors';
import type { ReportDocument } from './renderReportPdf';

const MAX_QUEUED_DOCUMENT_COUNT = 50;
const IDLE_TIMEOUT_MS = 10 * 60_000;

// Laying out a long PDF is seconds of synchronous work, which would stall every other request.
// The workers are processes because on Node 20 `--import tsx` has no effect in a worker thread.
const workerPool = new Tinypool({
  filename: new URL('./renderReportPdf.tsx', import.meta.url).href,
  name: 'renderReportPdf',
  runtime: 'child_process',
  serialization: 'advanced',
  execArgv: ['--import', 'tsx'],
  env: {
    NODE_ENV: 'production',
    TSX_TSCONFIG_PATH: fileURLToPath(new URL('../../../../tsconfig.json', import.meta.url)),
  },
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: IDLE_TIMEOUT_MS,
});

export async function renderInWorker(document: ReportDocument): Promise<Buffer> {
  if (workerPool.queueSize >= MAX_QUEUED_DOCUMENT_COUNT) {
    throw new HttpError(
      503,
      'SERVICE_UNAVAILABLE',
      `${MAX_QUEUED_DOCUMENT_COUNT} PDF documents are already queued`,
    );
  }
  return workerPool.run(document);
}
