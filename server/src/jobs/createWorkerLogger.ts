import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** Forwards messages only: graphile-worker's metadata includes job payloads. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[PINO_LEVELS[level]](message));
}
