import Papa from 'papaparse';
import { SpreadsheetError } from './spreadsheetErrors';

const DELIMITERS = ['\t', ';', ',', '|'];
/** Includes blank lines, which a spreadsheet program can export by the thousand. */
const MAX_LINE_COUNT = 100_000;

/** Refuses anything but UTF-8: a guessed code page could misspell names without any error. */
export function decodeText(data: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(data);
  } catch {
    throw new SpreadsheetError('SPREADSHEET_UNREADABLE');
  }
}

export function readDelimitedText(text: string): string[][] {
  if (text.includes('\0')) {
    throw new SpreadsheetError('SPREADSHEET_UNREADABLE');
  }
  // Papa Parse expects one kind of line ending, and a title line would mislead its guess.
  const lines = text.replace(/\r\n?/g, '\n');
  const delimitedLines = lines
    .split('\n')
    .filter(line => DELIMITERS.some(delimiter => line.includes(delimiter)));
  const { delimiter } = Papa.parse(delimitedLines.join('\n'), {
    delimitersToGuess: DELIMITERS,
    skipEmptyLines: 'greedy',
    preview: 1,
  }).meta;

  const { data, errors } = Papa.parse<string[]>(lines, { delimiter, preview: MAX_LINE_COUNT });
  if (data.length >= MAX_LINE_COUNT) {
    throw new SpreadsheetError('SPREADSHEET_TOO_MANY_ROWS');
  }
  const quoteError = errors.find(error => error.code === 'MissingQuotes');
  if (quoteError) {
    throw new SpreadsheetError('SPREADSHEET_UNCLOSED_QUOTE', (quoteError.row ?? 0) + 1);
  }
  return data;
}
