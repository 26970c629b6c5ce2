import { strToU8, unzipSync, zipSync } from 'fflate';
import { buildWorkbook } from '../../../dev/testing/server/buildWorkbook';
import { readWorkbook } from './readWorkbook';

function buildWorkbookWithRows(rowsXml) {
  const entries = unzipSync(buildWorkbook({ Sheet1: [] }));
  entries['xl/Sheet1.xml'] = strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);
  return Buffer.from(zipSync(entries));
}

it.each([
  ['<row r="1048576"><c r="A1048576"><v>1</v></c></row>', 'SPREADSHEET_TOO_MANY_ROWS'],
  ['<row r="1"><c r="XFD1"><v>1</v></c></row>', 'SPREADSHEET_TOO_MANY_COLUMNS'],
])('refuses the sheet %s with %s', async (rowsXml, code) => {
  await expect(readWorkbook(buildWorkbookWithRows(rowsXml))).rejects.toMatchObject({ code });
});

it('refuses a sheet that exhausts the reader’s heap', async () => {
  const crashReportSpy = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  onTestFinished(() => crashReportSpy.mockRestore());
  const workbook = buildWorkbookWithRows('<row r="2000000000"/>');

  await expect(readWorkbook(workbook)).rejects.toMatchObject({ code: 'SPREADSHEET_UNREADABLE' });
});
