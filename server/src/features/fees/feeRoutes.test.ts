import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildFee,
  createFee,
  listDueDates,
  listStudentCharges,
  payChargeAtIndex,
} from '../../../../dev/testing/server/feeBuilders';
import {
  createSchool,
  createStudent,
  type TestSchool,
} from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';
import { InvalidFieldError } from '../../http/httpErrors';
import { generateCharges } from './billingService';
import { assertCurrencyAllowed } from './feeService';

const server = setUpTestServer();
let school: TestSchool;

beforeEach(async () => {
  school = await createSchool(server);
});

describe('creating a fee', () => {
  it('issues the charges of the current term', async () => {
    await createFee(school, { dueDay: 31 });

    expect(await listDueDates(school)).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  it('adds nothing when the request is replayed', async () => {
    const feeId = await createFee(school);

    await school.admin.put(`${school.path}/fees/${feeId}`, buildFee(school)).expect(204);

    expect(await listDueDates(school)).toHaveLength(4);
  });

  it('adds each charge once when generation runs concurrently without the lock', async () => {
    await createFee(school);
    const studentId = await createStudent(server, school);
    const scope = { organizationId: school.organizationId, today: '2027-01-07' };

    await Promise.all(Array.from({ length: 8 }, () => generateCharges(server.pool, scope)));

    expect(await listDueDates(school, studentId)).toHaveLength(4);
  });

  it('previews the charges from the chosen first period', async () => {
    await createStudent(server, school, { joinedOn: '2027-04-10' });

    const response = await school.admin.post(
      `${school.path}/fee-preview`,
      buildFee(school, { billsFrom: '2027-03-01' }),
    );

    expect(response.body).toMatchObject([
      { dueDate: '2027-03-15', chargeCount: 1 },
      { dueDate: '2027-04-15', chargeCount: 2 },
    ]);
  });

  it('counts the previewed charges that would be overdue at once', async () => {
    const response = await school.admin.post(
      `${school.path}/fee-preview`,
      buildFee(school, { dueDay: 5 }),
    );

    expect(response.body[0].overdueCount).toBe(1);
  });

  it('refuses another school’s class', async () => {
    const otherSchool = await createSchool(server);

    await school.admin
      .put(`${school.path}/fees/${randomUUID()}`, buildFee(otherSchool))
      .expect(404);
  });

  it('prevents a change of the school’s currency', async () => {
    await createFee(school);

    const response = await school.admin.put(`${school.path}/school/settings`, {
      currency: 'KWD',
      teachingWeekdays: [6],
    });

    expect(response.body.error.details.issues).toEqual([
      { path: 'currency', messageKey: 'currencyInUse' },
    ]);
  });
});

describe('changing a fee', () => {
  it.each([
    ['none', [3000, 3000, 3000, 3000]],
    ['upcoming', [3000, 3500, 3500, 3000]],
    ['unpaid', [3500, 3500, 3500, 3000]],
  ])(
    'with repricing "%s" keeps the amount of a part-paid last charge',
    async (repricing, expected) => {
      const feeId = await createFee(school);
      await payChargeAtIndex(school, 3);

      await school.admin.put(`${school.path}/fees/${feeId}/revision`, {
        name: 'Tuition',
        amount: 3500,
        dueDay: 15,
        repricing,
      });

      expect((await listStudentCharges(school)).map(charge => charge.amount)).toEqual(expected);
    },
  );

  it('removes later charges when the fee is stopped', async () => {
    const feeId = await createFee(school);

    await school.admin.put(`${school.path}/fees/${feeId}/stop`);

    expect(await listDueDates(school)).toEqual(['2027-01-15']);
  });

  it('deletes the charges with the fee', async () => {
    const feeId = await createFee(school);

    await school.admin.delete(`${school.path}/fees/${feeId}`);

    expect(await listDueDates(school)).toEqual([]);
  });

  it('refuses to delete a fee that has a payment', async () => {
    const feeId = await createFee(school);
    await payChargeAtIndex(school, 0);

    const response = await school.admin.delete(`${school.path}/fees/${feeId}`);

    expect(response.body.error.code).toBe('FEE_HAS_PAYMENTS');
  });
});

describe('after its class is removed', () => {
  beforeEach(async () => {
    await createFee(school);
    await school.admin
      .put(`${school.path}/student-departure`, {
        status: 'alumni',
        studentIds: [school.studentId],
      })
      .expect(204);
    await school.admin.delete(`${school.path}/classes/${school.classId}`).expect(204);
  });

  it('a fee is no longer listed', async () => {
    expect((await school.admin.get(`${school.path}/fees`)).body).toEqual([]);
  });

  it('a fee’s issued charges are still owed', async () => {
    expect(await listDueDates(school)).toEqual(['2027-01-15']);
  });

  it('a fee still fixes the currency', async () => {
    await expect(assertCurrencyAllowed(server.pool, school.organizationId, 'EUR')).rejects.toThrow(
      InvalidFieldError,
    );
  });
});
