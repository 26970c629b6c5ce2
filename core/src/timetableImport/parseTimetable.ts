import { calendarDateSchema } from '../api/commonSchemas';
import { PRAYERS, type Prayer } from '../prayer/prayerTypes';
import type { Spreadsheet, SpreadsheetRow } from '../spreadsheets/spreadsheetApi';
import { extractTable, hasDifferentColumns, isTimeCell, type TimesTable } from './extractTable';
import { proposeMapping } from './proposeMapping';
import { readRowDates } from './readRowDates';
import { readRowTimes } from './readRowTimes';
import {
  listDateSequenceWarnings,
  listUnusualTimeWarnings,
  listWeekdayWarnings,
  type DatedRow,
} from './sequenceWarnings';
import { fillColumnsDown, listSparseIqamahIndexes } from './sparseIqamahs';
import { getFieldCell, isTrueForMost, listColumns } from './tableColumns';
import type {
  ImportedDay,
  TimetableAnswers,
  TimetableMapping,
  TimetableQuestion,
  TimetableRowProblem,
} from './timetableImportTypes';

interface TimetableParseOptions {
  /** Replaces the proposed mapping. */
  mapping?: TimetableMapping;
  answers?: TimetableAnswers;
  /** Answers the year question when neither `answers` nor a title does. */
  defaultYear?: number;
}

export interface ParsedTimetable {
  /** Any status but `read` names what is missing, and comes with no days. */
  status: 'read' | 'noTimes' | 'noPrayerColumn' | 'noDateColumn' | 'unansweredQuestion';
  headers: string[];
  /** The rows of times, without titles, headers and footnotes. */
  rows: SpreadsheetRow[];
  mapping: TimetableMapping;
  /** True when the prayers were told apart by their times instead of their headers. */
  isMappingInferred: boolean;
  /** Prayers that no column holds. */
  missingPrayers: Prayer[];
  /** The headers, or else the numbers, of the columns of times that `mapping` leaves out. */
  skippedTimeColumns: string[];
  questions: TimetableQuestion[];
  answers: TimetableAnswers;
  /** In date order. */
  days: ImportedDay[];
  problems: TimetableRowProblem[];
}

const DAY_FIELDS = ['date', 'day', 'dayNumber'] as const;

function listMissingPrayers(mapping: TimetableMapping): Prayer[] {
  const fields = mapping.map(field => (field === 'suhoorEnd' ? 'fajr.adhan' : field));
  return PRAYERS.filter(
    prayer => !fields.includes(`${prayer}.adhan`) && !fields.includes(`${prayer}.iqamah`),
  );
}

function listSkippedTimeColumns(table: TimesTable, mapping: TimetableMapping): string[] {
  return listColumns(table)
    .filter(({ index, samples }) => !mapping[index] && isTrueForMost(samples, isTimeCell))
    .map(({ index, header }) => header || String(index + 1));
}

function getDateText(row: SpreadsheetRow, mapping: TimetableMapping): string {
  return [...DAY_FIELDS, 'month' as const]
    .flatMap(field => getFieldCell(row, mapping, field) || [])
    .join('/');
}

function readDays(
  rows: DatedRow[],
  mapping: TimetableMapping,
): Pick<ParsedTimetable, 'days' | 'problems'> {
  const days: ImportedDay[] = [];
  const problems: TimetableRowProblem[] = [];
  const importedDates = new Set<string>();
  for (const row of rows) {
    const { rowNumber, date } = row;
    if (!date || !calendarDateSchema.safeParse(date).success) {
      problems.push({ kind: 'invalidDate', rowNumber, value: getDateText(row, mapping) });
    } else if (importedDates.has(date)) {
      problems.push({ kind: 'duplicateDate', rowNumber, date });
    } else {
      const { day, problems: rowProblems } = readRowTimes(row, mapping, date, days.at(-1)?.day);
      problems.push(...rowProblems);
      if (day) {
        days.push({ rowNumber, day });
        importedDates.add(date);
      }
    }
  }
  days.sort((first, second) => (first.day.date < second.day.date ? -1 : 1));
  return {
    days,
    problems: [
      ...problems,
      ...listWeekdayWarnings(rows, mapping),
      ...listDateSequenceWarnings(rows),
      ...listUnusualTimeWarnings(days),
    ],
  };
}

/** One mapping serves the whole file, so a block with other columns is named and left out. */
function removeDifferentBlocks(table: TimesTable): {
  table: TimesTable;
  blockProblems: TimetableRowProblem[];
} {
  const blocks = table.blocks.filter(block => !hasDifferentColumns(block, table));
  return {
    table: { ...table, blocks, rows: blocks.flatMap(block => block.rows) },
    blockProblems: table.blocks
      .filter(block => !blocks.includes(block))
      .map(({ rows }) => ({ kind: 'differentColumns', rowNumber: rows[0]?.rowNumber ?? 0 })),
  };
}

/** Reads wall-clock times as written, and never shifts them. Never throws. */
export function parseTimetable(
  spreadsheet: Spreadsheet,
  options: TimetableParseOptions = {},
): ParsedTimetable {
  const { table, blockProblems } = removeDifferentBlocks(extractTable(spreadsheet));
  const { mapping, isInferred } = options.mapping
    ? { mapping: options.mapping, isInferred: false }
    : proposeMapping(table);
  const result: Omit<ParsedTimetable, 'status'> = {
    headers: table.headers,
    rows: table.rows,
    mapping,
    isMappingInferred: isInferred,
    missingPrayers: listMissingPrayers(mapping),
    skippedTimeColumns: listSkippedTimeColumns(table, mapping),
    questions: [],
    answers: {},
    days: [],
    problems: [],
  };
  if (table.rows.length === 0) {
    return { ...result, status: 'noTimes' };
  }
  if (result.missingPrayers.length === PRAYERS.length) {
    return { ...result, status: 'noPrayerColumn' };
  }
  if (!DAY_FIELDS.some(field => mapping.includes(field))) {
    return { ...result, status: 'noDateColumn' };
  }

  const { dates, questions, answers } = readRowDates(
    table,
    mapping,
    options.answers ?? {},
    options.defaultYear,
  );
  if (!dates) {
    return { ...result, status: 'unansweredQuestion', questions, answers };
  }
  const sparseIndexes = listSparseIqamahIndexes(table.rows, mapping);
  const { blankIqamahs = 'repeat' } = answers;
  const rows = blankIqamahs === 'repeat' ? fillColumnsDown(table.rows, sparseIndexes) : table.rows;
  const { days, problems } = readDays(
    rows.map((row, index) => ({ ...row, date: dates[index] ?? null })),
    mapping,
  );
  return {
    ...result,
    status: 'read',
    questions: sparseIndexes.length > 0 ? [...questions, 'blankIqamahs'] : questions,
    answers: { ...answers, blankIqamahs },
    days,
    problems: [...blockProblems, ...problems],
  };
}
