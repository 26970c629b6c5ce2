import type { ApiErrorDetails } from '@riwaq/core';

/** The app translates `code` with the key `errors.<code>`, interpolating `details`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

export class BadRequestError extends HttpError {
  constructor(code: string, details: ApiErrorDetails = {}) {
    super(400, code, `Invalid request: ${code} ${JSON.stringify(details)}`, details);
  }
}

/** A failed check that needs stored data. Forms show it beside the field at `path`. */
export class InvalidFieldError extends BadRequestError {
  constructor(path: string, messageKey: string, limit?: number) {
    super('VALIDATION_FAILED', { issues: [{ path, messageKey, limit }] });
  }
}

export class UnauthenticatedError extends HttpError {
  constructor() {
    super(401, 'UNAUTHENTICATED', 'The token is missing, invalid or expired');
  }
}

export class ForbiddenError extends HttpError {
  constructor(code = 'FORBIDDEN') {
    super(403, code, `The authenticated user may not make this request: ${code}`);
  }
}

export class NotFoundError extends HttpError {
  constructor(resourceName: string) {
    super(404, 'NOT_FOUND', `No such ${resourceName}`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, details: ApiErrorDetails = {}) {
    super(409, code, `Conflict with stored data: ${code} ${JSON.stringify(details)}`, details);
  }
}

export function requireFound<Value>(value: Value | undefined, resourceName: string): Value {
  if (value === undefined) {
    throw new NotFoundError(resourceName);
  }
  return value;
}
