import type { FeeCharge } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildFee,
  createCharge,
  createFee,
  createPayment,
  listStudentCharges,
} from '../../../../dev/testing/server/feeBuilders';
import {
  createSchool,
  createSchoolRow,
  createSection,
  createStudent,
  type TestSchool,
} from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';
import { generateCharges } from './billingService';

const server = setUpTestServer();
let school: TestSchool;

beforeEach(async () => {
  school = await createSchool(server);
});

async function listDueDates(studentId?: string): Promise<string[]> {
  return (await listStudentCharges(school, studentId)).map(charge => charge.dueDate);
}

async function listDueDatesByName(query: string): Promise<string[]> {
  const response = await school.admin.get(`${school.path}/charges`, { query });
  return response.body.items.map((charge: FeeCharge) => charge.dueDate);
}

async function payChargeAtIndex(chargeIndex: number): Promise<void> {
  const charges = await listStudentCharges(school);
  await createPayment(school, charges[chargeIndex]?.id ?? '');
}

async function withdrawStudent(): Promise<void> {
  await school.admin
    .put(`${school.path}/student-departure`, {
      studentIds: [school.studentId],
      status: 'withdrawn',
    })
    .expect(204);
}

describe('creating a fee', () => {
  it('issues the charges of the current term', async () => {
    await createFee(school, { dueDay: 31 });

    expect(await listDueDates()).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  });

  it('adds nothing when the request is replayed', async () => {
    const feeId = await createFee(school);

    await school.admin.put(`${school.path}/fees/${feeId}`, buildFee(school)).expect(204);

    expect(await listDueDates()).toHaveLength(4);
  });

  it('adds each charge once when generation runs concurrently without the lock', async () => {
    await createFee(school);
    const studentId = await createStudent(server, school);
    const scope = { organizationId: school.organizationId, today: '2027-01-07' };

    await Promise.all(Array.from({ length: 8 }, () => generateCharges(server.pool, scope)));

    expect(await listDueDates(studentId)).toHaveLength(4);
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
      await payChargeAtIndex(3);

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

    expect(await listDueDates()).toEqual(['2027-01-15']);
  });

  it('deletes the charges with the fee', async () => {
    const feeId = await createFee(school);

    await school.admin.delete(`${school.path}/fees/${feeId}`);

    expect(await listDueDates()).toEqual([]);
  });

  it('refuses to delete a fee that has a payment', async () => {
    const feeId = await createFee(school);
    await payChargeAtIndex(0);

    const response = await school.admin.delete(`${school.path}/fees/${feeId}`);

    expect(response.body.error.code).toBe('FEE_HAS_PAYMENTS');
  });
});

describe('without a job run', () => {
  it('bills a new student', async () => {
    await createFee(school);
    const studentId = randomUUID();

    await school.admin.put(`${school.path}/students/${studentId}`, {
      name: 'Bilal Osman',
      dateOfBirth: null,
      emergencyPhone: '',
      medicalNote: '',
      sectionId: school.sectionId,
      joinedOn: '2027-03-20',
    });

    expect(await listDueDates(studentId)).toEqual(['2027-03-20', '2027-04-15']);
  });

  it('bills an imported student', async () => {
    await createFee(school);
    const entry = {
      rowNumber: 2,
      name: 'Bilal Osman',
      className: 'Hifz 1',
      sectionName: 'Section A',
      dateOfBirth: null,
      emergencyPhone: '',
      medicalNote: '',
      guardians: [],
    };

    await school.admin
      .post(`${school.path}/roster-import`, { entries: [entry], joinedOn: '2027-04-01' })
      .expect(200);

    expect(await listDueDatesByName('Bilal')).toEqual(['2027-04-15']);
  });

  it('bills an accepted applicant', async () => {
    await createFee(school);
    const applicationId = await createSchoolRow(server, school, 'applications', {
      program_id: school.programId,
      applicant_id: school.parent.id,
      student_name: 'Yusuf Mansour',
      date_of_birth: '2018-05-01',
      submitted_at: server.clock.getNow(),
    });

    await school.admin
      .put(`${school.path}/applications/${applicationId}/decision`, {
        status: 'accepted',
        sectionId: school.sectionId,
        joinedOn: '2027-04-01',
        note: '',
      })
      .expect(204);

    expect(await listDueDatesByName('Yusuf')).toEqual(['2027-04-15']);
  });

  it('bills the new class from the period after a move', async () => {
    const classId = await createSchoolRow(server, school, 'classes', {
      name: 'Hifz 2',
      capacity: 20,
    });
    const targetSectionId = await createSection(server, school, { class_id: classId });
    await createFee(school);
    await createFee(school, { classId, amount: 4000 });

    await school.admin.put(`${school.path}/student-migration`, {
      sourceSectionId: school.sectionId,
      targetSectionId,
      studentIds: [school.studentId],
    });

    expect((await listStudentCharges(school)).map(charge => charge.amount)).toEqual([
      3000, 4000, 4000, 4000,
    ]);
  });

  it('removes the later charges of a student who leaves', async () => {
    await createFee(school);

    await withdrawStudent();

    expect(await listDueDates()).toEqual(['2027-01-15']);
  });

  it('cancels a leaver’s later charge that was paid in advance', async () => {
    await createFee(school);
    await payChargeAtIndex(1);

    await withdrawStudent();

    expect((await listStudentCharges(school))[1]).toMatchObject({
      status: 'cancelled',
      paidAmount: 1000,
      balance: 0,
    });
  });

  it('restores a cancelled charge when the student is enrolled again', async () => {
    await createFee(school);
    await payChargeAtIndex(1);
    await withdrawStudent();

    await school.admin.put(`${school.path}/students/${school.studentId}/reenrolment`, {
      sectionId: school.sectionId,
    });

    expect((await listStudentCharges(school)).map(charge => charge.balance)).toEqual([
      3000, 2000, 3000, 3000,
    ]);
  });

  it('bills the month added to a term', async () => {
    await createFee(school);

    await school.admin.put(`${school.path}/terms/${school.termId}`, {
      name: 'Spring term',
      startDate: '2027-01-04',
      endDate: '2027-05-20',
    });

    expect((await listDueDates()).at(-1)).toBe('2027-05-15');
  });
});

describe('deleting a student', () => {
  it('succeeds while no charge has a payment', async () => {
    await createFee(school);

    await school.admin.delete(`${school.path}/students/${school.studentId}`).expect(204);
  });

  it('is refused after a payment', async () => {
    await createPayment(school, await createCharge(school));

    await school.admin.delete(`${school.path}/students/${school.studentId}`).expect(409);
  });
});
