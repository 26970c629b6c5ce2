import { pino, type Logger } from 'pino';

/** Omits fields such as PostgreSQL's `detail`, which quotes the values of the failing row. */
function serializeError(error: Error & { code?: string }): object {
  return { name: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level = 'info'): Logger {
  return pino({ level, serializers: { error: serializeError } }, pino.destination({ sync: false }));
}
