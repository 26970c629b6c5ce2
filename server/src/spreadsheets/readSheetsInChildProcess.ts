import { createRequire } from 'node:module';
import type { Sheet } from 'read-excel-file/node';
import { Tinypool } from 'tinypool';

const MAX_HEAP_MEGABYTES = 256;
const READ_TIMEOUT_MS = 30_000;

// The reader allocates every cell up to the furthest that a sheet names, so a tiny workbook can
// exhaust the heap. In a child process, that ends the child and not the server.
const readerPool = new Tinypool({
  filename: createRequire(import.meta.url).resolve('read-excel-file/node'),
  runtime: 'child_process',
  serialization: 'advanced',
  execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
  minThreads: 0,
  maxThreads: 2,
});

export function readSheetsInChildProcess(workbook: Buffer): Promise<Sheet[]> {
  return readerPool.run(workbook, { signal: AbortSignal.timeout(READ_TIMEOUT_MS) });
}
