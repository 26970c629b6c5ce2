import pg from 'pg';

// SQLSTATE classes: connection exception, transaction rollback (a deadlock), insufficient
// resources, and operator intervention (a shutdown or a statement timeout).
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|40|53|57)/;
// pg reports its own connection failures as plain errors with no code.
const CONNECTION_FAILURE_PATTERN =
  /ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|connect ENOENT|Query read timeout|Connection terminated|not queryable|timeout exceeded when trying to connect/;

const UNSTORABLE_VALUE_SQLSTATES = [
  '22003', // numeric_value_out_of_range
  '22008', // datetime_field_overflow
  '22009', // invalid_time_zone_displacement_value
  '22021', // character_not_in_repertoire
  '22P05', // untranslatable_character
];

export function isUnstorableValue(error: unknown): boolean {
  return error instanceof pg.DatabaseError && UNSTORABLE_VALUE_SQLSTATES.includes(error.code ?? '');
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23503';
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505';
}

export function isInvalidParameterValue(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '22023';
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  if (error instanceof AggregateError) {
    return error.errors.some(isDatabaseUnavailable);
  }
  return error instanceof Error && CONNECTION_FAILURE_PATTERN.test(error.message);
}
