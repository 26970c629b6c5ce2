import { randomUUID } from 'node:crypto';
import { planRosterImport } from './planRosterImport';

const SECTION = { className: 'Hifz 1', sectionName: 'Section A' };

function buildGuardian(name, phone) {
  return { name, phone, email: '', relation: 'guardian' };
}

function buildEntry(overrides = {}) {
  return {
    ...SECTION,
    rowNumber: 2,
    name: 'Muhammad Ali',
    dateOfBirth: null,
    guardians: [],
    ...overrides,
  };
}

function buildStoredStudent(overrides = {}) {
  return {
    name: 'Muhammad Ali',
    dateOfBirth: null,
    guardians: [],
    sections: [SECTION],
    ...overrides,
  };
}

function summarizeImport(entries, students = []) {
  const stored = {
    classes: [{ id: 'class', name: 'Hifz 1', capacity: 20 }],
    sections: [{ ...SECTION, id: 'section', studentCount: 19 }],
    guardians: [],
    students,
  };
  return planRosterImport(entries, stored, randomUUID).summary;
}

it('reports the shortfall of an existing section', () => {
  expect(summarizeImport([buildEntry(), buildEntry()]).sections).toMatchObject([
    { addedCount: 2, shortfall: 1 },
  ]);
});

it('gives a new class enough seats for its students', () => {
  const entries = Array.from({ length: 25 }, () => buildEntry({ className: 'Nazirah' }));

  expect(summarizeImport(entries).sections).toMatchObject([
    { isNew: true, capacity: 25, shortfall: 0 },
  ]);
});

it.each([
  ['one name and one phone in two formats', 1, buildGuardian('Adil Ali', '+447700900101')],
  ['one name and two phones', 2, buildGuardian('Adil Ali', '07700 900102')],
  ['two names and one phone', 2, buildGuardian('Huda Ali', '07700 900101')],
])('counts guardians with %s as %i', (_description, expectedCount, secondGuardian) => {
  const entries = [buildGuardian('Adil Ali', '07700 900101'), secondGuardian].map(guardian =>
    buildEntry({ guardians: [guardian] }),
  );

  expect(summarizeImport(entries).guardianCount).toBe(expectedCount);
});

it('recognizes a student whose date of birth was added after the first import', () => {
  const { existingRowNumbers } = summarizeImport(
    [buildEntry()],
    [buildStoredStudent({ dateOfBirth: '2016-02-01' })],
  );

  expect(existingRowNumbers).toEqual([2]);
});

it.each([
  ['date of birth', { dateOfBirth: '2016-02-01' }, { dateOfBirth: '2015-01-13' }],
  [
    'guardian',
    { guardians: [buildGuardian('Adil', '')] },
    { guardians: [buildGuardian('Sami', '')] },
  ],
  ['class', { className: 'Qaida' }, {}],
])('adds a namesake with another %s', (_description, entry, student) => {
  expect(summarizeImport([buildEntry(entry)], [buildStoredStudent(student)])).toMatchObject({
    studentCount: 1,
    namesakeRowNumbers: [2],
  });
});

it('matches one stored student to only one of two namesakes', () => {
  expect(
    summarizeImport([buildEntry(), buildEntry({ rowNumber: 3 })], [buildStoredStudent()])
      .studentCount,
  ).toBe(1);
});
