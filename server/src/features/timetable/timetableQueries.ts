import type {
  CalendarDate,
  EnteredPrayerDay,
  PrayerSettingsInput,
  PrayerTimetableCoverage,
  PrayerTimetableRules,
} from '@riwaq/core';
import { executeStatement, queryRow, type Database } from '../../database/queries';

/** The last of organization $1's consecutive entered dates from $2, or null if $2 has no entry. */
export const ENTERED_UNTIL_SQL = `
  SELECT max(date) AS "enteredUntil"
  FROM (
    SELECT date, row_number() OVER (ORDER BY date) - 1 AS day_index
    FROM prayer_days WHERE organization_id = $1 AND date >= $2
  ) AS upcoming_days
  WHERE date - $2::date = day_index`;

export function getTimetableCoverage(
  database: Database,
  organizationId: string,
  today: CalendarDate,
): Promise<PrayerTimetableCoverage> {
  return queryRow(database, ENTERED_UNTIL_SQL, [organizationId, today]);
}

export async function updateTimetableTimestamp(
  database: Database,
  organizationId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE organizations SET timetable_updated_at = $2 WHERE id = $1',
    [organizationId, now],
  );
}

export async function upsertPrayerDays(
  database: Database,
  organizationId: string,
  days: EnteredPrayerDay[],
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO prayer_days (organization_id, date, entered_day)
     SELECT $1, (day ->> 'date')::date, day FROM json_array_elements($2) AS day
     ON CONFLICT (organization_id, date) DO UPDATE SET entered_day = excluded.entered_day`,
    [organizationId, JSON.stringify(days)],
  );
}

export async function deletePrayerDays(
  database: Database,
  organizationId: string,
  dates: CalendarDate[],
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM prayer_days WHERE organization_id = $1 AND date = ANY($2)',
    [organizationId, dates],
  );
}

export async function updatePrayerSettings(
  database: Database,
  organizationId: string,
  { calculation, hijriOffsetDays }: PrayerSettingsInput,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE organizations SET calculation = $2, hijri_offset_days = $3 WHERE id = $1',
    [organizationId, JSON.stringify(calculation), hijriOffsetDays],
  );
}

export function getTimetableRules(
  database: Database,
  organizationId: string,
): Promise<PrayerTimetableRules> {
  return queryRow(
    database,
    `SELECT iqamah_rules AS "iqamahRules", jumuah_schedules AS "jumuahSchedules",
            special_prayers AS "specialPrayers"
     FROM organizations WHERE id = $1`,
    [organizationId],
  );
}

export async function updateTimetableRules(
  database: Database,
  organizationId: string,
  { iqamahRules, jumuahSchedules, specialPrayers }: PrayerTimetableRules,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE organizations SET iqamah_rules = $2, jumuah_schedules = $3, special_prayers = $4
     WHERE id = $1`,
    [
      organizationId,
      JSON.stringify(iqamahRules),
      JSON.stringify(jumuahSchedules),
      JSON.stringify(specialPrayers),
    ],
  );
}
