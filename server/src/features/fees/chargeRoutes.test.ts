import type { FeeCharge, FeeChargeDetail } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createCharge,
  createFee,
  createPayment,
  listStudentCharges,
  putPayment,
  runBillingJobAt,
} from '../../../../dev/testing/server/feeBuilders';
import {
  createSchool,
  createSchoolRow,
  createStudent,
  createStudents,
  type TestSchool,
} from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();
const DUE_FIRST_OF_FEBRUARY = { dueDay: 1, billsFrom: '2027-02-01' };
let school: TestSchool;

beforeEach(async () => {
  school = await createSchool(server);
});

async function getCharge(chargeId: string): Promise<FeeChargeDetail> {
  return (await school.admin.get(`${school.path}/charges/${chargeId}`).expect(200)).body;
}

async function reversePayment(paymentId: string): Promise<void> {
  await school.admin
    .put(`${school.path}/payments/${paymentId}/reversal`, { reason: 'Wrong child' })
    .expect(204);
}

async function waiveCharge(chargeId: string): Promise<void> {
  await school.admin
    .put(`${school.path}/charges/${chargeId}/waiver`, { reason: 'Bursary' })
    .expect(204);
}

describe('a payment', () => {
  it('leaves a balance when it is partial', async () => {
    const chargeId = await createCharge(school);

    await createPayment(school, chargeId, { amount: 1000, method: 'card' });

    expect(await getCharge(chargeId)).toMatchObject({
      status: 'due',
      balance: 2000,
      payments: [{ method: 'card', receiptNumber: 1 }],
    });
  });

  it('is recorded once when it is replayed', async () => {
    const chargeId = await createCharge(school);
    const id = randomUUID();

    await Promise.all([
      putPayment(school, chargeId, { id }).expect(204),
      putPayment(school, chargeId, { id }).expect(204),
    ]);

    expect(await getCharge(chargeId)).toMatchObject({ paidAmount: 1000, payments: [{ id }] });
  });

  it('has one winner when two settle the charge concurrently', async () => {
    const chargeId = await createCharge(school);

    const responses = await Promise.all([
      putPayment(school, chargeId, { amount: 3000 }),
      putPayment(school, chargeId, { amount: 3000 }),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });

  it.each([
    [{ amount: 3001 }, 'amount', 'amountAboveBalance'],
    [{ amount: 0 }, 'amount', 'amountNotPositive'],
    [{ amount: 10.5 }, 'amount', 'invalidAmount'],
    [{ paidOn: '2027-01-08' }, 'paidOn', 'futurePaymentDate'],
  ])('is a field error with %o', async (overrides, path, messageKey) => {
    const response = await putPayment(school, await createCharge(school), overrides);

    expect(response.body.error.details.issues).toEqual([{ path, messageKey }]);
  });

  it('restores the balance once, however often it is reversed', async () => {
    const chargeId = await createCharge(school);
    await createPayment(school, chargeId);
    const paymentId = await createPayment(school, chargeId);

    await reversePayment(paymentId);
    await reversePayment(paymentId);

    expect((await getCharge(chargeId)).balance).toBe(2000);
  });

  it('is found by its receipt number', async () => {
    const chargeId = await createCharge(school);
    await createPayment(school, chargeId);
    const id = await createPayment(school, chargeId);

    const response = await school.admin.get(`${school.path}/payments`, { query: '00002' });

    expect(response.body.items).toMatchObject([{ id }]);
  });

  it('has a PDF receipt', async () => {
    const paymentId = await createPayment(school, await createCharge(school));

    const response = await school.parent.get(`${school.path}/payments/${paymentId}/receipt`);

    expect(response.body.toString('latin1', 0, 5)).toBe('%PDF-');
  });
});

describe('a waiver', () => {
  it('clears the balance and keeps what was paid', async () => {
    const chargeId = await createCharge(school);
    await createPayment(school, chargeId);

    await waiveCharge(chargeId);

    expect(await getCharge(chargeId)).toMatchObject({
      status: 'waived',
      paidAmount: 1000,
      balance: 0,
    });
  });

  it('can be removed', async () => {
    const chargeId = await createCharge(school);
    await waiveCharge(chargeId);

    await school.admin.delete(`${school.path}/charges/${chargeId}/waiver`);

    expect((await getCharge(chargeId)).balance).toBe(3000);
  });
});

describe('the lists of charges', () => {
  it('filters by status and student name', async () => {
    await createStudent(server, school, { name: 'Bilal Osman' });
    await createFee(school, { dueDay: 5 });

    const response = await school.admin.get(`${school.path}/charges`, {
      status: 'overdue',
      query: 'bilal',
    });

    expect(response.body.items).toMatchObject([
      { studentName: 'Bilal Osman', dueDate: '2027-01-05' },
    ]);
  });

  it('orders by distance from today, on either side of it', async () => {
    await createFee(school, { dueDay: 5 });
    await createCharge(school, { dueDay: 8 });

    const response = await school.admin.get(`${school.path}/charges`);

    expect(response.body.items.map((charge: FeeCharge) => charge.dueDate)).toEqual([
      '2027-01-08',
      '2027-01-05',
      '2027-02-05',
      '2027-03-05',
      '2027-04-05',
    ]);
  });

  it('returns each charge once across pages', async () => {
    await createStudents(server, school, 9);
    await createFee(school);

    const { body: firstPage } = await school.admin.get(`${school.path}/charges`);
    const { body: secondPage } = await school.admin.get(`${school.path}/charges`, {
      cursor: firstPage.nextCursor,
    });

    const ids = [...firstPage.items, ...secondPage.items].map((charge: FeeCharge) => charge.id);
    expect([ids.length, new Set(ids).size]).toEqual([40, 40]);
  });

  it('limits a family’s charges to linked children', async () => {
    await createStudent(server, school);
    await createCharge(school);

    const response = await school.parent.get(`${school.path}/family-charges`);

    expect(response.body).toMatchObject([{ studentName: 'Aisha Mansour' }]);
  });

  it('leaves upcoming charges and reversed payments out of the summary', async () => {
    await createFee(school);
    const overdueChargeId = await createCharge(school, { dueDay: 5 });
    await createPayment(school, overdueChargeId);
    await reversePayment(await createPayment(school, overdueChargeId));

    const response = await school.admin.get(`${school.path}/fee-summary`);

    expect(response.body).toEqual({
      feeCount: 2,
      overdueAmount: 2000,
      dueAmount: 3000,
      collectedAmount: 1000,
    });
  });
});

describe('the billing job', () => {
  it.each([
    ['2027-02-02T07:59:00Z', 'due', 0],
    ['2027-02-02T08:00:00Z', 'overdue', 1],
  ])('at %s finds a Los Angeles charge of 1 February %s', async (isoTime, status, emailCount) => {
    school = await createSchool(server, { time_zone: 'America/Los_Angeles' });
    const chargeId = await createCharge(school, DUE_FIRST_OF_FEBRUARY);

    await runBillingJobAt(server, isoTime);

    expect((await getCharge(chargeId)).status).toBe(status);
    expect(server.listEmails(school.parent.email)).toHaveLength(emailCount);
  });

  it('emails a guardian once, however many days it runs', async () => {
    await createCharge(school, DUE_FIRST_OF_FEBRUARY);

    await runBillingJobAt(server, '2027-02-02T00:00:00Z');
    await runBillingJobAt(server, '2027-02-03T00:00:00Z');

    expect(server.listEmails(school.parent.email)).toHaveLength(1);
  });

  it('sends no message about a charge paid in two parts on its due date', async () => {
    const chargeId = await createCharge(school, DUE_FIRST_OF_FEBRUARY);
    server.clock.setTime('2027-02-01T15:00:00Z');
    await createPayment(school, chargeId, { amount: 1000, paidOn: '2027-02-01' });
    await createPayment(school, chargeId, { amount: 2000, paidOn: '2027-02-01' });

    await runBillingJobAt(server, '2027-02-02T00:00:00Z');

    expect((await getCharge(chargeId)).status).toBe('paid');
    expect(server.listEmails(school.parent.email)).toEqual([]);
  });

  it('sends no message about a waived charge', async () => {
    await waiveCharge(await createCharge(school, DUE_FIRST_OF_FEBRUARY));

    await runBillingJobAt(server, '2027-02-02T00:00:00Z');

    expect(server.listEmails(school.parent.email)).toEqual([]);
  });

  it('issues the next term’s charges when a term ends', async () => {
    await createSchoolRow(server, school, 'terms', {
      name: 'Summer term',
      start_date: '2027-05-10',
      end_date: '2027-07-20',
    });
    await createFee(school, { frequency: 'termly' });

    await runBillingJobAt(server, '2027-05-01T00:00:00Z');

    expect(await listStudentCharges(school)).toMatchObject([
      { termName: 'Spring term' },
      { termName: 'Summer term' },
    ]);
  });
});
