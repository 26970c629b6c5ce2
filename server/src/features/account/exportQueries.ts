import type { AccountExport } from '@riwaq/core';
import { queryRow, type Database } from '../../database/queries';
import { PERSONAL_EXPORT_SQL } from './personalExportSql';
import { SCHOOL_EXPORT_SQL } from './schoolExportSql';
import { STUDENT_EXPORT_SQL } from './studentExportSql';

const EXPORT_SQL = { ...PERSONAL_EXPORT_SQL, ...SCHOOL_EXPORT_SQL, ...STUDENT_EXPORT_SQL };

const EXPORT_COLUMNS = Object.entries(EXPORT_SQL).map(
  ([tableName, sql]) =>
    `(SELECT coalesce(json_agg(exported), '[]') FROM (${sql}) exported) AS ${tableName}`,
);

/** One statement, so that every table is read from the same snapshot. */
export function getAccountExport(database: Database, userId: string): Promise<AccountExport> {
  return queryRow(database, `SELECT ${EXPORT_COLUMNS.join(', ')}`, [userId]);
}
