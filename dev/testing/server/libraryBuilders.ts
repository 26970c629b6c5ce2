import type { AcquisitionDetails, LibraryItemInput, LoanInput } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import type { TestSchool } from './schoolBuilders';

export function buildAcquisition(copyCount = 1): AcquisitionDetails {
  return { acquiredOn: '2027-01-04', copyCount, source: 'purchase', supplier: '', cost: null };
}

/** One copy of The Sealed Nectar. */
export function buildLibraryItem(overrides: Partial<LibraryItemInput> = {}): LibraryItemInput {
  return {
    title: 'The Sealed Nectar',
    author: 'Safiur Rahman Mubarakpuri',
    categoryId: null,
    locationId: null,
    acquisition: buildAcquisition(),
    ...overrides,
  };
}

export async function createLibraryItem(
  school: TestSchool,
  overrides: Partial<LibraryItemInput> = {},
): Promise<string> {
  const itemId = randomUUID();
  await school.admin
    .put(`${school.path}/library/items/${itemId}`, buildLibraryItem(overrides))
    .expect(204);
  return itemId;
}

/** By default to the school's student, until 21 January 2027. */
export function putLoan(
  school: TestSchool,
  itemId: string,
  { id = randomUUID(), ...overrides }: Partial<LoanInput> & { id?: string } = {},
): Test {
  const loan = { itemId, studentId: school.studentId, dueDate: '2027-01-21', ...overrides };
  return school.admin.put(`${school.path}/library/loans/${id}`, loan);
}

export async function createLoan(
  school: TestSchool,
  itemId: string,
  overrides: Partial<LoanInput> = {},
): Promise<string> {
  const id = randomUUID();
  await putLoan(school, itemId, { ...overrides, id }).expect(204);
  return id;
}
