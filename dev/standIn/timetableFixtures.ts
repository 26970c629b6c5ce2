import {
  createPrefilledDay,
  listDates,
  PRAYER_TIMETABLE_PATHS,
  prayerDayChangesSchema,
  PRAYERS,
  prayerSettingsSchema,
  iqamahRuleSchema,
  jumuahScheduleSchema,
  specialPrayerSchema,
  TIMETABLE_IMPORT_PATHS,
  timetableImportSchema,
  type PrayerTimetableCoverage,
  type Spreadsheet,
  type TimetableImportStatus,
} from '@riwaq/core';
import { buildTimetable } from './prayerFixtures';
import type { StandInServer } from './standInServer';

/** Each line holds one row's cells, separated by commas. */
export function buildSpreadsheet(lines: string[]): Spreadsheet {
  const rows = lines
    .map(line => line.split(','))
    .map((cells, index) => ({ rowNumber: index + 1, cells, cellCount: cells.length }));
  return { fileName: 'times.csv', sheets: [{ name: '', rows }] };
}

/** London's adhan times for 2027, by another method than the fixtures' and the seed's own. */
export function buildYearCsv(): string {
  const timetable = buildTimetable({
    calculation: { method: 'NorthAmerica', asrSchool: 'hanafi' },
  });
  const lines = listDates({ startDate: '2027-01-01', endDate: '2027-12-31' }).map(date => {
    const day = createPrefilledDay(timetable, date);
    return [date.split('-').reverse().join('/'), ...PRAYERS.map(prayer => day[prayer].adhan)].join(
      ',',
    );
  });
  return ['Date,Fajr,Zuhr,Asr,Maghrib,Isha', ...lines].join('\n');
}

export function addTimetableRoutes(
  server: StandInServer,
  status: Partial<TimetableImportStatus> = {},
): void {
  const schemasByPath = {
    [PRAYER_TIMETABLE_PATHS.days]: prayerDayChangesSchema,
    [PRAYER_TIMETABLE_PATHS.settings]: prayerSettingsSchema,
    [PRAYER_TIMETABLE_PATHS.iqamahRule]: iqamahRuleSchema,
    [PRAYER_TIMETABLE_PATHS.jumuahSchedule]: jumuahScheduleSchema,
    [PRAYER_TIMETABLE_PATHS.specialPrayer]: specialPrayerSchema,
    [TIMETABLE_IMPORT_PATHS.import]: timetableImportSchema,
  };
  for (const [path, schema] of Object.entries(schemasByPath)) {
    server.addRoute('PUT', path, ({ body }) => void schema.parse(body));
    server.addRoute('DELETE', path, () => undefined);
  }
  server.addRoute('GET', PRAYER_TIMETABLE_PATHS.coverage, (): PrayerTimetableCoverage => ({
    enteredUntil: status.enteredDates?.at(-1) ?? null,
  }));
  server.addRoute('GET', TIMETABLE_IMPORT_PATHS.status, (): TimetableImportStatus => ({
    enteredDates: [],
    latestImport: null,
    ...status,
  }));
}
