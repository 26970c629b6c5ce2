import { PRAYERS, type EnteredPrayerDay } from '../prayer/prayerTypes';
import type { SpreadsheetRow } from '../spreadsheets/spreadsheetApi';
import { toMinuteOfDay } from '../time/wallClockTime';
import { listPrayerDayProblems } from '../timetable/dayProblems';
import { parseTimeText } from '../timetable/parseTimeText';
import {
  createDayFromFields,
  getDailyTimeName,
  PRAYER_TIME_FIELDS,
  type DayTimeField,
} from '../timetable/timeFields';
import { isTrueForMost, type FieldColumns, type TableColumn } from './tableColumns';

/** Null stands for imsak, sunset or a second Asr. */
type Layout = readonly (DayTimeField | null)[];

const FROM_DHUHR = ['dhuhr.adhan', 'asr.adhan', 'maghrib.adhan', 'isha.adhan'] as const;
const IQAMAHS = PRAYERS.map(prayer => `${prayer}.iqamah` as const);

const KNOWN_LAYOUTS: Layout[] = [
  ['fajr.adhan', ...FROM_DHUHR],
  ['fajr.adhan', 'sunrise', ...FROM_DHUHR],
  [null, 'fajr.adhan', 'sunrise', ...FROM_DHUHR],
  ['fajr.adhan', 'sunrise', 'dhuhr.adhan', 'asr.adhan', null, 'maghrib.adhan', 'isha.adhan'],
  // Jafari tables list sunset before Maghrib, and no Asr or Isha.
  ['fajr.adhan', 'sunrise', 'dhuhr.adhan', null, 'maghrib.adhan'],
  [null, 'fajr.adhan', 'sunrise', 'dhuhr.adhan', null, 'maghrib.adhan'],
  PRAYER_TIME_FIELDS,
  ['fajr.adhan', 'fajr.iqamah', 'sunrise', ...PRAYER_TIME_FIELDS.slice(2)],
  ['fajr.adhan', ...FROM_DHUHR, ...IQAMAHS],
  ['fajr.adhan', 'sunrise', ...FROM_DHUHR, ...IQAMAHS],
];

const MAX_NOON_ERROR_MINUTES = 20;
const SAMPLE_ROW_COUNT = 31;

/** The times are in order, with Dhuhr near midday and halfway from sunrise to Maghrib. */
function isPlausibleDay(day: EnteredPrayerDay): boolean {
  const noon = day.dhuhr.adhan;
  if (!noon || noon < '11:00' || noon > '14:45' || listPrayerDayProblems(day).length > 0) {
    return false;
  }
  if (!day.sunrise || !day.maghrib.adhan) {
    return true;
  }
  const midpoint = (toMinuteOfDay(day.sunrise) + toMinuteOfDay(day.maghrib.adhan)) / 2;
  return Math.abs(midpoint - toMinuteOfDay(noon)) <= MAX_NOON_ERROR_MINUTES;
}

/** For missing or unknown headers: the layout that fits the values and extends `recognized`. */
export function inferTimeColumns(
  timeColumns: TableColumn[],
  rows: SpreadsheetRow[],
  recognized: FieldColumns,
): FieldColumns | undefined {
  const candidates = KNOWN_LAYOUTS.filter(layout => layout.length === timeColumns.length).map(
    (layout): FieldColumns =>
      new Map(layout.flatMap((field, index) => (field ? [[field, timeColumns[index]]] : []))),
  );

  function isExtension(candidate: FieldColumns): boolean {
    const entries = [...recognized].filter(([field, column]) => column && field !== 'suhoorEnd');
    const recognizedIndexes = [...recognized.values()].map(column => column?.index);
    return (
      entries.every(([field, column]) => candidate.get(field)?.index === column?.index) &&
      [...candidate.values()].some(column => !recognizedIndexes.includes(column?.index))
    );
  }

  function readDay(candidate: FieldColumns, { cells }: SpreadsheetRow): EnteredPrayerDay {
    return createDayFromFields('', field =>
      parseTimeText(cells[candidate.get(field)?.index ?? -1] ?? '', getDailyTimeName(field)),
    );
  }

  return candidates
    .filter(isExtension)
    .find(candidate =>
      isTrueForMost(rows.slice(0, SAMPLE_ROW_COUNT), row =>
        isPlausibleDay(readDay(candidate, row)),
      ),
    );
}
