import { toFieldIssue, type ApiErrorBody } from '@riwaq/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import {
  isDatabaseUnavailable,
  isForeignKeyViolation,
  isUniqueViolation,
  isUnstorableValue,
} from '../database/databaseErrors';
import { BadRequestError, ConflictError, HttpError, NotFoundError } from './httpErrors';

/** Express and its body parser mark the errors that a client caused with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status >= 400 &&
    error.status < 500
  );
}

export function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof ZodError) {
    return new BadRequestError('VALIDATION_FAILED', {
      issues: error.issues.slice(0, 50).map(toFieldIssue),
    });
  }
  if (isClientError(error)) {
    return error.status === 413
      ? new HttpError(413, 'PAYLOAD_TOO_LARGE', 'The request body exceeds the size limit')
      : new HttpError(
          error.status,
          'MALFORMED_REQUEST',
          'The request URL or body cannot be parsed',
        );
  }
  // Composite foreign keys reject an id that is unknown or belongs to another organization.
  if (isForeignKeyViolation(error)) {
    return new NotFoundError('referenced record');
  }
  if (isUniqueViolation(error)) {
    return new ConflictError('ALREADY_EXISTS');
  }
  // A value that passes its schema can still exceed a column type. A 500 would make the app retry
  // the write forever, and hold back the rest of its queue.
  if (isUnstorableValue(error)) {
    return new HttpError(400, 'MALFORMED_REQUEST', 'A value is outside the range of its type');
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'SERVICE_UNAVAILABLE', 'The database is unavailable');
  }
  return new HttpError(500, 'INTERNAL_ERROR', 'Unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, code, message, details } = toHttpError(error);
    if (status >= 500) {
      logger.error({ error }, 'Request failed');
    }
    response.status(status).json({ error: { code, message, details } } satisfies ApiErrorBody);
  };
}
