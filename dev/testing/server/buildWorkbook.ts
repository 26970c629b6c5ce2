import { strToU8, zipSync } from 'fflate';

/** `date` and `time` are serial numbers, stored with a date or a time format. */
type WorkbookCell = string | number | { date: number } | { time: number };

const RELATIONSHIPS_URL = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES_XML =
  '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="20"/></cellXfs></styleSheet>';

function renderCell(cell: WorkbookCell, reference: string): string {
  if (typeof cell === 'string') {
    return `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  }
  if (typeof cell === 'number') {
    return `<c r="${reference}"><v>${cell}</v></c>`;
  }
  return 'date' in cell
    ? `<c r="${reference}" s="1"><v>${cell.date}</v></c>`
    : `<c r="${reference}" s="2"><v>${cell.time}</v></c>`;
}

function renderRow(cells: WorkbookCell[], rowIndex: number): string {
  const cellsXml = cells.map((cell, columnIndex) =>
    renderCell(cell, `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`),
  );
  return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
}

/** A minimal XLSX file of at most 26 columns. */
export function buildWorkbook(rowsBySheetName: Record<string, WorkbookCell[][]>): Buffer {
  const names = Object.keys(rowsBySheetName);
  const sheetsXml = names.map(name => `<sheet name="${name}" r:id="${name}"/>`);
  const relationshipsXml = names.map(
    name =>
      `<Relationship Id="${name}" Type="${RELATIONSHIPS_URL}/worksheet" Target="${name}.xml"/>`,
  );
  const entries: Record<string, Uint8Array> = {
    'xl/styles.xml': strToU8(STYLES_XML),
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${RELATIONSHIPS_URL}"><sheets>${sheetsXml.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships>${relationshipsXml.join('')}<Relationship Id="styles" Type="${RELATIONSHIPS_URL}/styles" Target="styles.xml"/></Relationships>`,
    ),
  };
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    entries[`xl/${name}.xml`] = strToU8(
      `<worksheet><sheetData>${rows.map(renderRow).join('')}</sheetData></worksheet>`,
    );
  }
  return Buffer.from(zipSync(entries));
}
