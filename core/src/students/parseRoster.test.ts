import fc from 'fast-check';
import { detectRosterDateOrder, parseRoster } from './parseRoster';
import { detectRosterLayout } from './rosterColumns';

function toRows(lines) {
  return lines
    .map(line => line.split(';'))
    .map((cells, index) => ({ rowNumber: index + 1, cells, cellCount: cells.length }));
}

function parseLines(...lines) {
  const rows = toRows(lines);
  return parseRoster(rows, detectRosterLayout(rows), 'dayFirst', '2027-01-07');
}

describe('detectRosterLayout', () => {
  it.each([
    ['name;program;dateOfBirth', ['name', 'className', 'dateOfBirth']],
    [
      'Child’s name;D.O.B.;Parent/Guardian;Mobile no.',
      ['name', 'dateOfBirth', 'guardianName', 'guardianPhone'],
    ],
    ['اسم الطالب;تاريخ الميلاد;رقم جوال ولي الأمر', ['name', 'dateOfBirth', 'guardianPhone']],
    ['Name;Surname', ['firstName', 'lastName']],
    ['username;firstname;email', [null, 'firstName', null]],
    ['name;bank_name;caste;national_identification_no', ['name', null, null, null]],
    ['Name;Programme;Class', ['name', null, 'className']],
  ])('maps %s', (header, expectedFields) => {
    expect(detectRosterLayout(toRows([header])).fields).toEqual(expectedFields);
  });

  it('finds the header below a title', () => {
    expect(
      detectRosterLayout(toRows(['Our students', 'Name;Class', 'Sara;A'])).headerRowCount,
    ).toBe(2);
  });

  it('finds no header in a plain list of names', () => {
    expect(detectRosterLayout(toRows(['Sara Ali']))).toEqual({ headerRowCount: 0, fields: [null] });
  });
});

it('joins name parts in reading order', () => {
  expect(parseLines('Last Name;Middle Name;First Name', 'Ali;Noor;Sara').entries[0].name).toBe(
    'Sara Noor Ali',
  );
});

it('reads a date in Arabic-Indic digits', () => {
  expect(parseLines('name;dob', 'Sara;٢٥/١٢/٢٠١٧').entries[0].dateOfBirth).toBe('2017-12-25');
});

it('detects no date order when both fit', () => {
  const rows = toRows(['name;dob', 'Sara;03/04/2016']);

  expect(detectRosterDateOrder(rows, detectRosterLayout(rows))).toBeNull();
});

it.each([
  ['07700 900101', '07700 900101'],
  ['="07700900101"', '07700900101'],
  ['7700900101.0', '7700900101'],
  ['N/A', ''],
])('keeps the phone cell %s as the text "%s"', (cell, expectedPhone) => {
  expect(parseLines('name;phone', `Sara;${cell}`).entries[0].emergencyPhone).toBe(expectedPhone);
});

it('merges guardian columns that repeat the father', () => {
  const { entries } = parseLines(
    'name;father_name;father_phone;guardian_name;guardian_email',
    'Sara;Adil Ali;07700900001;Adil Ali;Adil@example.org',
  );

  expect(entries[0].guardians).toEqual([
    { name: 'Adil Ali', relation: 'father', phone: '07700900001', email: 'adil@example.org' },
  ]);
});

it('gives an unnamed father’s phone to the guardian who is the father', () => {
  const { entries } = parseLines(
    'name;father_phone;guardian_name;guardian_relation',
    'Sara;07700900001;Adil Ali;Father',
  );

  expect(entries[0].guardians).toMatchObject([{ name: 'Adil Ali', phone: '07700900001' }]);
});

it.each([
  ['Sara;31/02/2016;', 'invalidDate', '31/02/2016'],
  ['Sara;01/02/2030;', 'futureBirthDate', '01/02/2030'],
  ['Sara;;4.477E+11', 'invalidPhone', '4.477E+11'],
  ['#REF!;;', 'formulaError', '#REF!'],
  ['Ali;Sara;;07700900101', 'surplusCell', '07700900101'],
  [';01/02/2016;', 'missingStudentName', ''],
  ['Total;;', 'missingStudentName', ''],
])('leaves out the row "%s" with %s', (line, messageKey, value) => {
  expect(parseLines('name;dob;phone', line)).toMatchObject({
    entries: [],
    problems: [{ rowNumber: 2, messageKey, value }],
  });
});

it('ignores a column with a blank header', () => {
  expect(parseLines('name;', 'Sara;Paid').entries).toMatchObject([{ name: 'Sara' }]);
});

it('reads the class "1.0" as "1"', () => {
  expect(parseLines('name;class', 'Sara;1.0').entries[0].classLabel).toBe('1');
});

it('leaves out a row that repeats a name and a date of birth', () => {
  expect(parseLines('name;dob', 'Sara;2016-02-01', 'Sara;2016-02-01').problems).toMatchObject([
    { rowNumber: 3, messageKey: 'repeatedStudent' },
  ]);
});

it('keeps two rows that hold only the same name', () => {
  expect(parseLines('name', 'Muhammad Ali', 'Muhammad Ali').entries).toHaveLength(2);
});

it('gives an entry or a named problem for every row, whatever its cells hold', () => {
  const headers = ['Name', 'Date of birth', 'Class', 'Parent name', 'Parent email', 'Parent phone'];
  const validCells = ['Aisha', '03/04/2016', 'Hifz 1', 'Huda', 'huda@example.org', '07700 900111'];
  const anyCell = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('', '\0', '30/02/2016', '9'.repeat(400), 'constructor', '__proto__'),
  );
  const anyRow = fc.tuple(
    ...validCells.map(cell => fc.oneof({ weight: 3, arbitrary: fc.constant(cell) }, anyCell)),
  );

  const property = fc.property(fc.array(anyRow, { maxLength: 5 }), cellRows => {
    const rows = [headers, ...cellRows].map((cells, index) => ({ rowNumber: index + 1, cells }));
    const layout = detectRosterLayout(rows);
    const { entries, problems } = parseRoster(rows, layout, 'dayFirst', '2027-01-07');

    expect(new Set([...entries, ...problems].map(row => row.rowNumber)).size).toBe(cellRows.length);
  });

  fc.assert(property, { seed: 1448, numRuns: 300 });
});
