import { addCalendarDays, CACHED_DAY_COUNT, getZonedDate, type DateRange } from '@riwaq/core';

// Fragments for queries on `organizations`, whose $1 and $2 are the first and last date to include.

/** A PrayerTimetable. */
export const TIMETABLE_JSON = `
  json_build_object(
    'latitude', organizations.latitude,
    'longitude', organizations.longitude,
    'timeZone', time_zone,
    'calculation', calculation,
    'hijriOffsetDays', hijri_offset_days,
    'iqamahRules', iqamah_rules,
    'jumuahSchedules', jumuah_schedules,
    'specialPrayers', special_prayers,
    'updatedAt', timetable_updated_at,
    'enteredDays', ARRAY(
      SELECT entered_day FROM prayer_days
      WHERE organization_id = organizations.id AND date BETWEEN $1 AND $2
      ORDER BY date
    )
  )`;

/** An OrganizationSummary. */
export const SUMMARY_COLUMNS = `
  organizations.id, organizations.type, organizations.name, slug, address,
  organizations.latitude, organizations.longitude, ${TIMETABLE_JSON} AS timetable`;

/** Covers yesterday to CACHED_DAY_COUNT days ahead in every time zone. */
export function getCachedDateRange(now: Date): DateRange {
  const utcDate = getZonedDate(now, 'UTC');
  return {
    startDate: addCalendarDays(utcDate, -2),
    endDate: addCalendarDays(utcDate, CACHED_DAY_COUNT + 1),
  };
}
