import { toLatinDigits } from '../locale/toLatinDigits';
import { listNamedMonths, splitIntoWords } from '../spreadsheets/monthNames';
import type { Spreadsheet, SpreadsheetRow } from '../spreadsheets/spreadsheetApi';
import { parseTimeText } from '../timetable/parseTimeText';
import { findTimeKind, findTimeName } from './headerVocabulary';

/** Consecutive rows of times, with what the rows above them say. */
interface TableBlock {
  /** Empty when no header row precedes the block. */
  headers: string[];
  /** The sheet's name and the cells of every title, note and header row above the block. */
  headingTexts: string[];
  rows: SpreadsheetRow[];
}

export interface TimesTable {
  /** The first block's headers, padded to one for each column. */
  headers: string[];
  /** The file's name and the first block's heading texts. */
  titles: string[];
  blocks: TableBlock[];
  rows: SpreadsheetRow[];
}

/** A bare number of one or two digits, or one that could be a year, is not evidence of a time. */
export function isTimeCell(cell: string): boolean {
  return !/^(\d{1,2}|20[2-4]\d)$/.test(toLatinDigits(cell)) && parseTimeText(cell, 'fajr') !== null;
}

function countTimeCells(row: SpreadsheetRow): number {
  return row.cells.filter(isTimeCell).length;
}

/** A merged upper cell is blank after its first column, so it is carried along the row. */
function mergeHeaderRows(upperCells: string[], lowerCells: string[]): string[] {
  let mergedCell = '';
  return Array.from({ length: Math.max(upperCells.length, lowerCells.length) }, (_, index) => {
    mergedCell = upperCells[index] || (lowerCells[index] ? mergedCell : '');
    return `${mergedCell} ${lowerCells[index] ?? ''}`.trim();
  });
}

/** A row of "Begins" and "Iqamah" labels. A title in the first column does not count. */
function isKindRow(cells: string[]): boolean {
  return cells.slice(1).some(findTimeKind);
}

function readHeaders(headingRows: string[][]): string[] {
  const nameCounts = headingRows.map(cells =>
    cells.filter(Boolean).length > 1 ? cells.filter(findTimeName).length : 0,
  );
  const nameRowIndex = nameCounts.lastIndexOf(Math.max(1, ...nameCounts));
  const nameCells = headingRows[nameRowIndex];
  if (!nameCells) {
    const lastCells = headingRows.at(-1) ?? [];
    return lastCells.filter(Boolean).length > 1 ? lastCells : [];
  }
  const cellsAbove = headingRows[nameRowIndex - 1] ?? [];
  const cellsBelow = headingRows[nameRowIndex + 1] ?? [];
  if (isKindRow(cellsBelow)) {
    return mergeHeaderRows(nameCells, cellsBelow);
  }
  return isKindRow(cellsAbove) ? mergeHeaderRows(cellsAbove, nameCells) : nameCells;
}

function splitIntoBlocks({ sheets }: Spreadsheet): TableBlock[] {
  const timeCounts = sheets
    .flatMap(sheet => sheet.rows.map(countTimeCells))
    .filter(count => count > 0)
    .sort((first, second) => first - second);
  const medianTimeCount = timeCounts[Math.floor(timeCounts.length / 2)] ?? 1;

  const blocks: TableBlock[] = [];
  for (const sheet of sheets) {
    let headingRows = [[sheet.name]];
    for (const row of sheet.rows) {
      const isFullRow = countTimeCells(row) > medianTimeCount / 2;
      const isInsideTable = headingRows.length === 0 || headingRows.at(-1)?.some(findTimeName);
      // An incomplete row of a table is kept, so that its faults are reported.
      const isIncompleteRow =
        !isFullRow &&
        isInsideTable &&
        row.cells.some(cell => cell.includes(':') && isTimeCell(cell)) &&
        !row.cells.some(findTimeName);
      if (!isFullRow && !isIncompleteRow) {
        headingRows.push(row.cells);
      } else if (headingRows.length > 0) {
        blocks.push({
          headers: readHeaders(headingRows),
          headingTexts: headingRows.flat(),
          rows: [row],
        });
        headingRows = [];
      } else {
        blocks.at(-1)?.rows.push(row);
      }
    }
  }
  return blocks;
}

/** Separates the rows of times from titles, headers and footnotes, across every sheet. */
export function extractTable(spreadsheet: Spreadsheet): TimesTable {
  const blocks = splitIntoBlocks(spreadsheet);
  const rows = blocks.flatMap(block => block.rows);
  const columnCount = Math.max(0, ...rows.map(row => row.cells.length));
  return {
    headers: Array.from({ length: columnCount }, (_, index) => blocks[0]?.headers[index] ?? ''),
    titles: [spreadsheet.fileName, ...(blocks[0]?.headingTexts ?? [])],
    blocks,
    rows,
  };
}

/** True when the block's own header puts other times in the columns than the table's does. */
export function hasDifferentColumns(block: TableBlock, table: TimesTable): boolean {
  if (block.headers.filter(findTimeName).length < 2) {
    return false;
  }
  return table.headers.some((header, index) => {
    const name = findTimeName(header);
    return name !== undefined && name !== findTimeName(block.headers[index] ?? '');
  });
}

export function findYear(text: string): number | undefined {
  const match = /(?:^|\D)(20\d\d)(?!\d)/.exec(toLatinDigits(text));
  return match ? Number(match[1]) : undefined;
}

/** Reads "March" or "Prayer times for March 2027", but not "Clocks change on 28 March". */
export function findHeadingMonth({
  headingTexts,
}: TableBlock): { month: number; year?: number } | undefined {
  const headings = headingTexts.flatMap(text => {
    const [month] = listNamedMonths(text);
    const year = findYear(text);
    const hasDayNumber = /\b\d{1,2}(st|nd|rd|th)?\b/.test(toLatinDigits(text));
    const isHeading = !hasDayNumber && (year !== undefined || splitIntoWords(text).length <= 2);
    return month && isHeading ? [{ month, year }] : [];
  });
  const month = headings.at(-1)?.month;
  return headings.find(heading => heading.month === month && heading.year) ?? headings.at(-1);
}
