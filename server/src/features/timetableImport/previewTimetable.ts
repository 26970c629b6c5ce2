import {
  parseTimetable,
  type EnteredPrayerDay,
  type ParsedTimetable,
  type Spreadsheet,
  type TimetableAnswers,
  type TimetableColumnField,
  type TimetableMapping,
  type TimetableQuestion,
  type TimetableRowProblem,
} from '@riwaq/core';

/** Fields by header text or by column number, from 1. */
type MappingCorrections = Record<string, TimetableColumnField | null>;

interface TimetablePreview {
  days: EnteredPrayerDay[];
  warnings: string[];
  columns: { number: number; header: string; field: TimetableColumnField | null }[];
}

const OPTION_NAMES: Record<TimetableQuestion, string> = {
  year: '--year',
  month: '--month',
  startDate: '--start-date',
  dateOrder: '--date-order',
  blankIqamahs: '--blank-iqamahs',
};

const STATUS_MESSAGES = {
  noTimes: 'The file has no rows of times',
  noPrayerColumn: 'No prayer column was recognized. Pass --mapping',
  noDateColumn: 'No date column was recognized. Pass --mapping',
};

const PROBLEM_MESSAGES: Record<TimetableRowProblem['kind'], string> = {
  invalidDate: 'invalid date; row skipped',
  duplicateDate: 'duplicate date; row skipped',
  differentColumns: 'the header differs from the first header; rows up to the next header skipped',
  timeOutOfOrder: 'time out of order; row skipped',
  invalidTime: 'invalid time; cell skipped',
  iqamahBeforeAdhan: 'iqamah before adhan; cell skipped',
  iqamahTooLate: 'iqamah over 6 hours after adhan; cell skipped',
  missingTime: 'empty cell; the prayer is not listed',
  missingDates: 'the preceding date is missing',
  dateOutOfSequence: 'date out of sequence',
  weekdayMismatch: 'the weekday does not match the date',
  unusualTime: 'time far from those of the adjacent days',
  clockChange: 'about an hour from the calculated time, near a clock change',
};

function correctMapping(
  { headers, mapping }: ParsedTimetable,
  corrections: MappingCorrections,
): TimetableMapping {
  const correctedFields = Object.values(corrections);
  const correctedMapping = mapping.map(field => (correctedFields.includes(field) ? null : field));
  for (const [column, field] of Object.entries(corrections)) {
    const index = /^\d+$/.test(column)
      ? Number(column) - 1
      : headers.findIndex(header => header.toLowerCase() === column.toLowerCase());
    if (headers[index] === undefined) {
      throw new Error(
        `--mapping names column "${column}", but the headers are ${JSON.stringify(headers)}`,
      );
    }
    correctedMapping[index] = field;
  }
  return correctedMapping;
}

function formatProblem({ kind, rowNumber, date, field, value }: TimetableRowProblem): string {
  const subject = [date, field, value && `"${value}"`].filter(Boolean).join(' ');
  return `Row ${rowNumber}${subject && ` (${subject})`}: ${PROBLEM_MESSAGES[kind]}`;
}

function listWarnings(parsed: ParsedTimetable, givenAnswers: TimetableAnswers): string[] {
  const warnings = parsed.questions
    .filter(question => givenAnswers[question] === undefined)
    .map(question => {
      const subject = question === 'blankIqamahs' ? 'blank iqamah cells' : 'dates';
      return `The ${subject} are ambiguous; assumed ${OPTION_NAMES[question]} ${parsed.answers[question]}`;
    });
  if (parsed.isMappingInferred) {
    warnings.push('The prayer columns were inferred from their times; check `columns`');
  }
  if (parsed.skippedTimeColumns.length > 0) {
    warnings.push(
      `Columns of times that are not imported: ${parsed.skippedTimeColumns.join(', ')}`,
    );
  }
  if (parsed.missingPrayers.length > 0) {
    warnings.push(`No column for ${parsed.missingPrayers.join(', ')}`);
  }
  return [...warnings, ...parsed.problems.map(formatProblem)];
}

/** Throws an Error that names the missing option when the file cannot be read without one. */
export function previewTimetable(
  spreadsheet: Spreadsheet,
  answers: TimetableAnswers,
  corrections?: MappingCorrections,
): TimetablePreview {
  const mapping = corrections && correctMapping(parseTimetable(spreadsheet), corrections);
  const parsed = parseTimetable(spreadsheet, { answers, mapping });
  if (parsed.status === 'unansweredQuestion') {
    const optionNames = parsed.questions
      .filter(question => parsed.answers[question] === undefined)
      .map(question => OPTION_NAMES[question]);
    throw new Error(`The file's dates are incomplete. Pass ${optionNames.join(' and ')}`);
  }
  if (parsed.status !== 'read') {
    throw new Error(STATUS_MESSAGES[parsed.status]);
  }
  return {
    days: parsed.days.map(({ day }) => day),
    warnings: listWarnings(parsed, answers),
    columns: parsed.headers.map((header, index) => ({
      number: index + 1,
      header,
      field: parsed.mapping[index] ?? null,
    })),
  };
}
