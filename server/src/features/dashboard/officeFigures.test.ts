import { describe, expect, it } from 'vitest';
import { insertRows } from '../../../../dev/seed/insertRows';
import { getDashboard } from '../../../../dev/testing/server/getDashboard';
import {
  createSchool,
  createSchoolRow,
  type TestSchool,
} from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

async function createCharge(school: TestSchool, dueDate: string, paidAmount = 0): Promise<string> {
  const feeId = await createSchoolRow(server, school, 'fees', {
    class_id: school.classId,
    name: 'Tuition',
    amount: 3000,
    frequency: 'monthly',
    due_day: 1,
    bills_from: '2027-01-01',
    processed_on: '2027-01-07',
  });
  return createSchoolRow(server, school, 'fee_charges', {
    fee_id: feeId,
    student_id: school.studentId,
    term_id: school.termId,
    period_key: dueDate.slice(0, 7),
    period_start: `${dueDate.slice(0, 7)}-01`,
    due_date: dueDate,
    amount: 3000,
    paid_amount: paidAmount,
  });
}

it('separates overdue balances from those due today, and omits later periods', async () => {
  const school = await createSchool(server);
  await createCharge(school, '2027-01-05');
  await createCharge(school, '2027-01-06', 1000);
  await createCharge(school, '2027-01-07');
  await createCharge(school, '2027-02-07');

  expect((await getDashboard(school)).fees).toMatchObject({
    overdueAmount: 5000,
    overdueStudentCount: 1,
    dueAmount: 3000,
  });
});

it('collects only the period’s payments that are not reversed', async () => {
  const school = await createSchool(server);
  const payment = {
    organization_id: school.organizationId,
    charge_id: await createCharge(school, '2027-01-05', 1200),
    method: 'cash',
    reversed_on: null,
  };
  await insertRows(server.pool, 'fee_payments', [
    { ...payment, receipt_number: 1, amount: 200, paid_on: '2026-12-31' },
    { ...payment, receipt_number: 2, amount: 1000, paid_on: '2027-01-05' },
    {
      ...payment,
      receipt_number: 3,
      amount: 500,
      paid_on: '2027-01-05',
      reversed_on: '2027-01-06',
    },
  ]);

  expect((await getDashboard(school)).fees.collectedAmount).toBe(1000);
});

it('counts an earlier loan as overdue but not as lent in the period', async () => {
  const school = await createSchool(server);
  await createSchoolRow(server, school, 'library_loans', {
    item_id: await createSchoolRow(server, school, 'library_items', {
      title: 'Seerah',
      search_text: 'seerah',
    }),
    student_id: school.studentId,
    lent_on: '2026-12-15',
    due_date: '2027-01-06',
  });

  expect((await getDashboard(school)).library).toEqual({
    lentCount: 0,
    loanedCount: 1,
    overdueCount: 1,
  });
});

it('dates the oldest application in the school’s time zone', async () => {
  const school = await createSchool(server, { time_zone: 'America/Los_Angeles' });
  await createSchoolRow(server, school, 'applications', {
    program_id: school.programId,
    applicant_id: school.parent.id,
    student_name: 'Zaynab Mansour',
    date_of_birth: '2020-05-01',
    submitted_at: '2027-01-04T02:30:00Z',
  });

  expect((await getDashboard(school)).applications).toEqual({
    submittedCount: 1,
    oldestDate: '2027-01-03',
  });
});

it('counts pending verdicts', async () => {
  const school = await createSchool(server);
  await insertRows(server.pool, 'verdicts', [
    {
      organization_id: school.organizationId,
      student_id: school.studentId,
      author_id: school.student.id,
      text: 'A second home.',
      submitted_at: '2027-01-04T12:00:00Z',
    },
  ]);

  expect((await getDashboard(school)).pendingVerdictCount).toBe(1);
});

describe('a term without a timetable', () => {
  const AUTUMN_TERM = { name: 'Autumn term', start_date: '2026-09-07', end_date: '2026-12-18' };

  it('is reported when the previous term had one', async () => {
    const school = await createSchool(server);
    await createSchoolRow(server, school, 'schedule_slots', {
      term_id: await createSchoolRow(server, school, 'terms', AUTUMN_TERM),
      section_id: school.sectionId,
      subject_id: school.subjectId,
      weekday: 4,
      start_time: '17:00',
      end_time: '18:00',
    });

    expect((await getDashboard(school)).unscheduledTermId).toBe(school.termId);
  });

  it('is not reported in a school that keeps no timetable', async () => {
    const school = await createSchool(server);
    await createSchoolRow(server, school, 'terms', AUTUMN_TERM);

    expect((await getDashboard(school)).unscheduledTermId).toBeNull();
  });
});
