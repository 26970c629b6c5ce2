import type { LibraryItem, LibraryItemDetail, LoanOutcome } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildAcquisition,
  buildLibraryItem,
  createLibraryItem,
  createLoan,
  putLoan,
} from '../../../../dev/testing/server/libraryBuilders';
import {
  createSchool,
  createSchoolRow,
  createStudent,
  createStudents,
  type TestSchool,
} from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();
let school: TestSchool;
let libraryPath: string;

beforeEach(async () => {
  school = await createSchool(server);
  libraryPath = `${school.path}/library`;
});

async function getItem(itemId: string): Promise<LibraryItemDetail> {
  return (await school.admin.get(`${libraryPath}/items/${itemId}`).expect(200)).body;
}

async function listTitles(query: object = {}): Promise<string[]> {
  const response = await school.admin.get(`${libraryPath}/items`, query).expect(200);
  return response.body.items.map((item: LibraryItem) => item.title);
}

function putOutcome(loanId: string, outcome: LoanOutcome | null): Test {
  return school.admin.put(`${libraryPath}/loans/${loanId}/outcome`, { outcome });
}

function putRenewal(loanId: string, dueDate: string): Test {
  return school.admin.put(`${libraryPath}/loans/${loanId}/renewal`, { dueDate });
}

describe('the catalogue', () => {
  it.each([
    ['rahman NECTAR', ['The Sealed Nectar']],
    ['الاطفال', ['تُحفة الأطفال']],
    ['%', []],
  ])('searches titles and authors for "%s"', async (query, expected) => {
    await createLibraryItem(school);
    await createLibraryItem(school, { title: 'تُحفة الأطفال', author: 'الجمزوري' });

    expect(await listTitles({ query })).toEqual(expected);
  });

  it.each([
    ['categoryId', 'library_categories'],
    ['locationId', 'library_locations'],
  ])('filters by %s', async (fieldName, tableName) => {
    const labelId = await createSchoolRow(server, school, tableName, { name: 'Hadith' });
    await createLibraryItem(school);
    await createLibraryItem(school, { title: 'Forty Hadith', [fieldName]: labelId });

    expect(await listTitles({ [fieldName]: labelId })).toEqual(['Forty Hadith']);
  });

  it('continues on a second page', async () => {
    await Promise.all(
      Array.from({ length: 31 }, (_, index) =>
        createLibraryItem(school, { title: `Volume ${index + 10}` }),
      ),
    );
    const { body: firstPage } = await school.admin.get(`${libraryPath}/items`);

    expect(await listTitles({ cursor: firstPage.nextCursor })).toEqual(['Volume 40']);
  });

  it('keeps an item whose category is deleted', async () => {
    const categoryId = await createSchoolRow(server, school, 'library_categories', {
      name: 'Sirah',
    });
    const itemId = await createLibraryItem(school, { categoryId });

    await school.admin.delete(`${libraryPath}/labels/categories/${categoryId}`);

    expect((await getItem(itemId)).categoryId).toBeNull();
  });

  it('adds the first copies once when the request is replayed', async () => {
    const itemId = await createLibraryItem(school);

    await school.admin.put(`${libraryPath}/items/${itemId}`, buildLibraryItem()).expect(204);

    expect((await getItem(itemId)).copyCount).toBe(1);
  });

  it('adds the copies of a later acquisition', async () => {
    const itemId = await createLibraryItem(school);

    await school.admin.put(`${libraryPath}/acquisitions/${randomUUID()}`, {
      ...buildAcquisition(3),
      itemId,
    });

    expect((await getItem(itemId)).copyCount).toBe(4);
  });

  it('refuses to delete the acquisition of a copy on loan', async () => {
    const itemId = await createLibraryItem(school);
    await createLoan(school, itemId);
    const { acquisitions } = await getItem(itemId);

    const response = await school.admin.delete(
      `${libraryPath}/acquisitions/${acquisitions[0]?.id}`,
    );

    expect(response.body.error.code).toBe('NOT_ENOUGH_COPIES');
  });

  it('no longer lists a removed item', async () => {
    await school.admin.delete(`${libraryPath}/items/${await createLibraryItem(school)}`);

    expect(await listTitles()).toEqual([]);
  });

  it('refuses to remove an item on loan', async () => {
    const itemId = await createLibraryItem(school);
    await createLoan(school, itemId);

    const response = await school.admin.delete(`${libraryPath}/items/${itemId}`);

    expect(response.body.error.code).toBe('ITEM_ON_LOAN');
  });
});

describe('lending', () => {
  it('gives the last copy to one of fifty concurrent requests', async () => {
    const itemId = await createLibraryItem(school);
    const studentIds = await createStudents(server, school, 50);

    const responses = await Promise.all(
      studentIds.map(studentId => putLoan(school, itemId, { studentId })),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      204,
      ...Array(49).fill(409),
    ]);
    expect((await getItem(itemId)).loans).toHaveLength(1);
  });

  it('happens once when it is replayed', async () => {
    const itemId = await createLibraryItem(school, { acquisition: buildAcquisition(3) });
    const id = await createLoan(school, itemId);

    await putLoan(school, itemId, { id }).expect(204);

    expect((await getItem(itemId)).availableCount).toBe(2);
  });

  it('refuses a second copy for the same student', async () => {
    const itemId = await createLibraryItem(school, { acquisition: buildAcquisition(3) });
    await createLoan(school, itemId);

    expect((await putLoan(school, itemId)).body.error.code).toBe('ITEM_ALREADY_BORROWED');
  });

  it('refuses a past due date', async () => {
    await putLoan(school, await createLibraryItem(school), { dueDate: '2027-01-06' }).expect(400);
  });

  it('refuses a student who has left', async () => {
    const studentId = await createStudent(server, school, {
      status: 'withdrawn',
      leftOn: '2026-12-01',
    });

    await putLoan(school, await createLibraryItem(school), { studentId }).expect(400);
  });

  it('refuses another school’s student', async () => {
    const { studentId } = await createSchool(server);

    await putLoan(school, await createLibraryItem(school), { studentId }).expect(404);
  });
});

describe('a loan of the only copy', () => {
  let itemId: string;
  let loanId: string;

  beforeEach(async () => {
    itemId = await createLibraryItem(school);
    loanId = await createLoan(school, itemId, { dueDate: '2027-01-21' });
  });

  it('counts a replayed renewal once', async () => {
    await putRenewal(loanId, '2027-02-04').expect(204);
    await putRenewal(loanId, '2027-02-04').expect(204);

    expect((await getItem(itemId)).loans).toMatchObject([
      { dueDate: '2027-02-04', renewalCount: 1 },
    ]);
  });

  it('cannot be renewed after its return', async () => {
    await putOutcome(loanId, 'returned');

    await putRenewal(loanId, '2027-02-04').expect(409);
  });

  it('frees the copy on its return', async () => {
    await putOutcome(loanId, 'returned');

    expect((await getItem(itemId)).availableCount).toBe(1);
  });

  it('removes the copy when it is lost', async () => {
    await putOutcome(loanId, 'lost');

    expect((await getItem(itemId)).copyCount).toBe(0);
  });

  it('cannot be reopened after the copy is lent again', async () => {
    await putOutcome(loanId, 'returned');
    await createLoan(school, itemId, { studentId: await createStudent(server, school) });

    await putOutcome(loanId, null).expect(409);
  });

  it.each([
    ['2027-01-21T23:59:00Z', 0],
    ['2027-01-22T00:00:00Z', 1],
  ])('at %s gives an overdue list of length %i', async (isoTime, expected) => {
    server.clock.setTime(isoTime);

    const response = await school.admin.get(`${libraryPath}/loans`, { status: 'overdue' });

    expect(response.body.items).toHaveLength(expected);
  });
});
