import { toFieldIssue } from '../api/toFieldIssue';
import { normalizeSearchText } from '../locale/normalizeSearchText';
import { removeInvisibleCharacters } from '../locale/removeInvisibleCharacters';
import { detectDateOrder, parseDateCell, type DateOrder } from '../spreadsheets/dateColumn';
import type { SpreadsheetRow } from '../spreadsheets/spreadsheetApi';
import type { CalendarDate } from '../time/calendarDate';
import {
  GUARDIAN_COLUMN_GROUPS,
  type GuardianColumnGroup,
  type RosterField,
  type RosterLayout,
} from './rosterColumns';
import { rosterEntrySchema, type RosterEntry } from './rosterImportSchemas';
import type { GuardianRelation } from './studentApi';
import { rejectFutureBirthDate, type GuardianInput } from './studentSchemas';

const EMPTY_CELL_PATTERN = /^(?:[-–—?]+|#?n\/a|n\.?a\.?|nan|no|none|null|nil|unknown|لا|لا يوجد)$/i;
/** #REF!, #DIV/0! or #NAME?, in any language of the spreadsheet program. */
const FORMULA_ERROR_PATTERN = /^#\S+[!?]$/;
/** Some exports write class 1 as 1.0, and a phone number likewise. */
const WHOLE_DECIMAL_PATTERN = /^(\d+)\.00?$/;
const TOTAL_ROW_PATTERN = /^(?:(?:grand |sub)?totals?|المجموع|الإجمالي)(?![\p{L}])/iu;
/** Spreadsheets mark a number as text with '0770… or ="0770…". */
const TEXT_MARKER_PATTERN = /^'|^="|"$/g;

const RELATIONS_BY_WORD = new Map<string, GuardianRelation>([
  ...['mother', 'mum', 'mom', 'ام', 'الام'].map(word => [word, 'mother'] as const),
  ...['father', 'dad', 'اب', 'الاب'].map(word => [word, 'father'] as const),
]);

/** Why a row is left out. `messageKey` names a text in the app's `validation` catalogue. */
export interface RosterProblem {
  rowNumber: number;
  studentName: string;
  /** The offending cell. Empty when the problem concerns the whole row. */
  value: string;
  messageKey: string;
  limit?: number;
}

/** The labels are the class and section as the file spells them, and may be empty. */
export interface LabelledRosterEntry extends RosterEntry {
  classLabel: string;
  sectionLabel: string;
}

interface ParsedRoster {
  entries: LabelledRosterEntry[];
  problems: RosterProblem[];
}

type CellReader = (field: RosterField) => string;

function createCellReader({ cells }: SpreadsheetRow, { fields }: RosterLayout): CellReader {
  return field => {
    const text = removeInvisibleCharacters(cells[fields.indexOf(field)] ?? '')
      .replace(/\s+/g, ' ')
      .trim()
      .replace(WHOLE_DECIMAL_PATTERN, '$1')
      .normalize();
    // "Na" and "Nil" are also names.
    const isNamePart = field === 'firstName' || field === 'lastName';
    return EMPTY_CELL_PATTERN.test(text) && !(isNamePart && /^\p{L}+$/u.test(text)) ? '' : text;
  };
}

function readName(readCell: CellReader): string {
  const parts = [readCell('firstName'), readCell('middleName'), readCell('lastName')];
  return readCell('name') || parts.filter(Boolean).join(' ');
}

function readGuardian(readCell: CellReader, group: GuardianColumnGroup): GuardianInput {
  const relationText = group === 'guardian' ? readCell('guardianRelation') : group;
  return {
    name: readCell(`${group}Name`),
    phone: readCell(`${group}Phone`).replace(TEXT_MARKER_PATTERN, ''),
    email: readCell(`${group}Email`),
    relation: RELATIONS_BY_WORD.get(normalizeSearchText(relationText)) ?? 'guardian',
  };
}

/** Within one row: a student has one father and one mother, however their names are spelled. */
function isSamePerson(first: GuardianInput, second: GuardianInput): boolean {
  const hasSameName =
    first.name !== '' && normalizeSearchText(first.name) === normalizeSearchText(second.name);
  return hasSameName || (first.relation !== 'guardian' && first.relation === second.relation);
}

/** Merges columns that describe one person twice, such as the father and the guardian. */
function readGuardians(readCell: CellReader): GuardianInput[] {
  const guardians: GuardianInput[] = [];
  for (const guardian of GUARDIAN_COLUMN_GROUPS.map(group => readGuardian(readCell, group))) {
    const earlier = guardians.find(other => isSamePerson(other, guardian));
    if (earlier) {
      earlier.name ||= guardian.name;
      earlier.phone ||= guardian.phone;
      earlier.email ||= guardian.email;
      earlier.relation = guardian.relation;
    } else {
      guardians.push(guardian);
    }
  }
  return guardians
    .map(guardian => ({ ...guardian, name: guardian.name || guardian.email || guardian.phone }))
    .filter(guardian => guardian.name !== '');
}

function findUnreadableCell(
  { cells }: SpreadsheetRow,
  { fields }: RosterLayout,
  headerRow: SpreadsheetRow | undefined,
): Pick<RosterProblem, 'value' | 'messageKey'> | undefined {
  const errorCell = cells.find((cell, index) => fields[index] && FORMULA_ERROR_PATTERN.test(cell));
  if (errorCell) {
    return { value: errorCell, messageKey: 'formulaError' };
  }
  // An unquoted comma splits one value and shifts those after it past the last header.
  const surplusCell =
    headerRow &&
    cells.find((cell, index) => cell && index >= headerRow.cellCount && !fields[index]);
  return surplusCell ? { value: surplusCell, messageKey: 'surplusCell' } : undefined;
}

/** The rows below the header, without repeats of it. */
export function listRosterRows(rows: SpreadsheetRow[], layout: RosterLayout): SpreadsheetRow[] {
  const headerText = rows[layout.headerRowCount - 1]?.cells.join();
  return rows.slice(layout.headerRowCount).filter(row => row.cells.join() !== headerText);
}

/** Null when the dates of birth fit both day-first and month-first. */
export function detectRosterDateOrder(
  rows: SpreadsheetRow[],
  layout: RosterLayout,
): DateOrder | null {
  return detectDateOrder(
    listRosterRows(rows, layout).map(row => createCellReader(row, layout)('dateOfBirth')),
  );
}

export function parseRoster(
  rows: SpreadsheetRow[],
  layout: RosterLayout,
  dateOrder: DateOrder,
  today: CalendarDate,
): ParsedRoster {
  const schema = rejectFutureBirthDate(rosterEntrySchema, today);
  const roster: ParsedRoster = { entries: [], problems: [] };
  const identities = new Set<string>();

  for (const row of listRosterRows(rows, layout)) {
    const readCell = createCellReader(row, layout);
    const name = readName(readCell);
    const dateText = readCell('dateOfBirth');
    const problem = { rowNumber: row.rowNumber, studentName: name, value: '' };
    const unreadableCell = findUnreadableCell(row, layout, rows[layout.headerRowCount - 1]);
    if (unreadableCell) {
      roster.problems.push({ ...problem, ...unreadableCell });
      continue;
    }
    if (!/\p{L}/u.test(name) || TOTAL_ROW_PATTERN.test(name)) {
      roster.problems.push({ ...problem, messageKey: 'missingStudentName' });
      continue;
    }

    const { data: entry, error } = schema.safeParse(
      {
        rowNumber: row.rowNumber,
        name,
        dateOfBirth: dateText ? (parseDateCell(dateText, dateOrder) ?? dateText) : null,
        emergencyPhone: readCell('emergencyPhone').replace(TEXT_MARKER_PATTERN, ''),
        medicalNote: readCell('medicalNote'),
        guardians: readGuardians(readCell),
      },
      { reportInput: true },
    );
    if (error) {
      for (const issue of error.issues) {
        const { path, messageKey, limit } = toFieldIssue(issue);
        const value = path === 'dateOfBirth' ? dateText : String(issue.input);
        roster.problems.push({ ...problem, value, messageKey, limit });
      }
      continue;
    }

    // A name alone identifies nobody: two such rows are namesakes.
    const identity = JSON.stringify([
      normalizeSearchText(name),
      entry.dateOfBirth,
      entry.guardians,
    ]);
    if (identities.has(identity) && (entry.dateOfBirth || entry.guardians.length > 0)) {
      roster.problems.push({ ...problem, messageKey: 'repeatedStudent' });
      continue;
    }
    identities.add(identity);
    roster.entries.push({
      ...entry,
      classLabel: readCell('className'),
      sectionLabel: readCell('sectionName'),
    });
  }
  return roster;
}
