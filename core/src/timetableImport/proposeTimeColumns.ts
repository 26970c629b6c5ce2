import { PRAYERS, type Prayer, type PrayerEntry } from '../prayer/prayerTypes';
import { toMinuteOfDay } from '../time/wallClockTime';
import { parseTimeText } from '../timetable/parseTimeText';
import {
  findPrayerByInitial,
  findTimeKind,
  findTimeName,
  hasHeaderWord,
  type HeaderTimeName,
} from './headerVocabulary';
import type { FieldColumns, TableColumn } from './tableColumns';

interface NamedColumn extends TableColumn {
  name: HeaderTimeName;
  kind: keyof PrayerEntry | undefined;
}

const MIN_DISTINCT_SUNSET_COUNT = 14;

/** A column headed only "Iqamah" or "Begins" belongs to the prayer on its left. */
function nameColumns(columns: TableColumn[]): NamedColumn[] {
  let previousPrayer: Prayer | undefined;
  return columns.flatMap(column => {
    const kind = findTimeKind(column.header);
    const ownName = findTimeName(column.header) ?? (kind && findPrayerByInitial(column.header));
    if (!ownName && hasHeaderWord(column.header, 'otherTime')) {
      previousPrayer = undefined;
    }
    previousPrayer = PRAYERS.find(prayer => prayer === ownName) ?? previousPrayer;
    const name = ownName ?? (kind && previousPrayer);
    const isPrayerEnd = name !== 'suhoorEnd' && /ends?$/i.test(column.header);
    return name && !isPrayerEnd && column.samples.length > 0 ? [{ ...column, name, kind }] : [];
  });
}

/** Puts "Asr 1" before "Asr 2" and "Asr Hanafi", whatever the order of their columns. */
function compareVariants(first: TableColumn, second: TableColumn): number {
  const getRank = ({ header }: TableColumn): number => (/2|hanafi/i.test(header) ? 2 : 1);
  return getRank(first) - getRank(second);
}

function hasRoundedTimes({ samples }: TableColumn): boolean {
  const times = samples.flatMap(cell => parseTimeText(cell, 'fajr') ?? []);
  return times.every(time => toMinuteOfDay(time) % 5 === 0);
}

/**
 * Plain prayer headers hold iqamah times when Fajr, Dhuhr and Asr fall on five-minute marks, and
 * either a title says so or Maghrib follows the sun while they do not.
 */
function isIqamahOnly(columns: NamedColumn[], titles: string[]): boolean {
  const daytimeColumns = columns.filter(({ name }) => ['fajr', 'dhuhr', 'asr'].includes(name));
  if (columns.some(column => column.kind) || daytimeColumns.length !== 3) {
    return false;
  }
  const maghribTimes = new Set(columns.find(column => column.name === 'maghrib')?.samples);
  return (
    daytimeColumns.every(hasRoundedTimes) &&
    (titles.some(title => hasHeaderWord(title, 'iqamah')) ||
      maghribTimes.size >= MIN_DISTINCT_SUNSET_COUNT)
  );
}

export function proposeTimeColumns(tableColumns: TableColumn[], titles: string[]): FieldColumns {
  const columns = nameColumns(tableColumns);
  const listNamed = (name: HeaderTimeName): NamedColumn[] =>
    columns.filter(column => column.name === name);
  // A second "Asr" alone is the Hanafi time, and a second "Sunrise" means two tables side by side.
  const isRepeatIqamah =
    listNamed('fajr').length > 1 && listNamed('isha').length > 1 && listNamed('sunrise').length < 2;
  const hasOnlyIqamahs = isIqamahOnly(columns, titles);

  const fieldColumns: FieldColumns = new Map([
    ['sunrise', listNamed('sunrise')[0]],
    ['suhoorEnd', listNamed('suhoorEnd')[0]],
  ]);
  for (const prayer of PRAYERS) {
    const candidates = listNamed(prayer).sort(compareVariants);
    const unlabelled = candidates.filter(column => !column.kind);
    const adhanColumn = candidates.find(column => column.kind === 'adhan') ?? unlabelled[0];
    const repeatedColumn = unlabelled
      .filter(column => column !== adhanColumn && !hasHeaderWord(column.header, 'asrSchool'))
      .at(-1);
    const iqamahColumn =
      candidates.find(column => column.kind === 'iqamah') ??
      (isRepeatIqamah ? repeatedColumn : undefined);

    fieldColumns.set(`${prayer}.adhan`, hasOnlyIqamahs ? undefined : adhanColumn);
    fieldColumns.set(`${prayer}.iqamah`, hasOnlyIqamahs ? adhanColumn : iqamahColumn);
  }
  return fieldColumns.set(
    'maghrib.adhan',
    fieldColumns.get('maghrib.adhan') ?? listNamed('sunset')[0],
  );
}
