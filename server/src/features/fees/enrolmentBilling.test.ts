import type { FeeCharge } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createCharge,
  createFee,
  createPayment,
  listDueDates,
  listStudentCharges,
  payChargeAtIndex,
} from '../../../../dev/testing/server/feeBuilders';
import {
  createSchool,
  createSchoolRow,
  createSection,
  withdrawStudent,
  type TestSchool,
} from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();
let school: TestSchool;

beforeEach(async () => {
  school = await createSchool(server);
});

async function listDueDatesByName(query: string): Promise<string[]> {
  const response = await school.admin.get(`${school.path}/charges`, { query });
  return response.body.items.map((charge: FeeCharge) => charge.dueDate);
}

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

    expect(await listDueDates(school, studentId)).toEqual(['2027-03-20', '2027-04-15']);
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

    await withdrawStudent(school);

    expect(await listDueDates(school)).toEqual(['2027-01-15']);
  });

  it('cancels a leaver’s later charge that was paid in advance', async () => {
    await createFee(school);
    await payChargeAtIndex(school, 1);

    await withdrawStudent(school);

    expect((await listStudentCharges(school))[1]).toMatchObject({
      status: 'cancelled',
      paidAmount: 1000,
      balance: 0,
    });
  });

  it('restores a cancelled charge when the student is enrolled again', async () => {
    await createFee(school);
    await payChargeAtIndex(school, 1);
    await withdrawStudent(school);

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

    expect((await listDueDates(school)).at(-1)).toBe('2027-05-15');
  });
});

describe('moving a term past an overdue charge', () => {
  beforeEach(async () => {
    await createFee(school, { dueDay: 5 });
  });

  function moveTerm() {
    return school.admin.put(`${school.path}/terms/${school.termId}`, {
      name: 'Spring term',
      startDate: '2027-02-01',
      endDate: '2027-04-30',
    });
  }

  it('is refused', async () => {
    expect((await moveTerm()).body.error.code).toBe('TERM_EXCLUDES_CHARGES');
  });

  it('succeeds once the charge is waived', async () => {
    const [charge] = await listStudentCharges(school);
    await school.admin.put(`${school.path}/charges/${charge.id}/waiver`, {
      reason: 'Billed by mistake',
    });

    expect((await moveTerm()).status).toBe(204);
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
