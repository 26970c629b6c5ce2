import { isInvalidParameterValue } from '../../database/databaseErrors';
import { executeStatement, type Database } from '../../database/queries';
import { InvalidFieldError } from '../../http/httpErrors';

/**
 * Node accepts some names that PostgreSQL lacks. One stored name of those would fail the queries
 * that span organizations, such as the daily billing's.
 */
export async function assertTimeZoneSupported(database: Database, timeZone: string): Promise<void> {
  try {
    await executeStatement(database, `SELECT timestamptz 'epoch' AT TIME ZONE $1`, [timeZone]);
  } catch (error) {
    throw isInvalidParameterValue(error) ? new InvalidFieldError('timeZone', 'invalid') : error;
  }
}
