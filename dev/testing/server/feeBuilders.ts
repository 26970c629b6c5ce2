import type { FeeCharge, FeeInput, FeePaymentInput } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { enqueueDailyBillingJob } from '../../../server/src/features/fees/billingJobs';
import { requireFound } from '../../../server/src/http/httpErrors';
import type { TestSchool } from './schoolBuilders';
import type { TestServer } from './testServer';

/** £30 a month for the school's class, due on day 15, from January 2027. */
export function buildFee(school: TestSchool, overrides: Partial<FeeInput> = {}): FeeInput {
  return {
    classId: school.classId,
    name: 'Tuition',
    amount: 3000,
    frequency: 'monthly',
    dueDay: 15,
    billsFrom: '2027-01-04',
    ...overrides,
  };
}

export async function createFee(
  school: TestSchool,
  overrides: Partial<FeeInput> = {},
): Promise<string> {
  const feeId = randomUUID();
  await school.admin.put(`${school.path}/fees/${feeId}`, buildFee(school, overrides)).expect(204);
  return feeId;
}

/** In due date order. */
export async function listStudentCharges(
  school: TestSchool,
  studentId = school.studentId,
): Promise<FeeCharge[]> {
  const response = await school.admin
    .get(`${school.path}/students/${studentId}/charges`)
    .expect(200);
  return response.body;
}

export async function listDueDates(school: TestSchool, studentId?: string): Promise<string[]> {
  return (await listStudentCharges(school, studentId)).map(charge => charge.dueDate);
}

/** Creates a fee that is billed once, and returns the id of its charge to the school's student. */
export async function createCharge(
  school: TestSchool,
  overrides: Partial<FeeInput> = {},
): Promise<string> {
  const earlierIds = (await listStudentCharges(school)).map(charge => charge.id);
  await createFee(school, { frequency: 'once', ...overrides });
  const charges = await listStudentCharges(school);
  return requireFound(
    charges.find(charge => !earlierIds.includes(charge.id)),
    'charge',
  ).id;
}

export function buildPayment(
  chargeId: string,
  overrides: Partial<FeePaymentInput> = {},
): FeePaymentInput {
  return { chargeId, amount: 1000, method: 'cash', paidOn: '2027-01-07', note: '', ...overrides };
}

/** By default £10 in cash. */
export function putPayment(
  school: TestSchool,
  chargeId: string,
  { id = randomUUID(), ...overrides }: Partial<FeePaymentInput> & { id?: string } = {},
): Test {
  return school.admin.put(`${school.path}/payments/${id}`, buildPayment(chargeId, overrides));
}

export async function createPayment(
  school: TestSchool,
  chargeId: string,
  overrides: Partial<FeePaymentInput> = {},
): Promise<string> {
  const id = randomUUID();
  await putPayment(school, chargeId, { ...overrides, id }).expect(204);
  return id;
}

export async function payChargeAtIndex(school: TestSchool, chargeIndex: number): Promise<void> {
  const charges = await listStudentCharges(school);
  await createPayment(school, charges[chargeIndex]?.id ?? '');
}

export async function runBillingJobAt(server: TestServer, isoTime: string): Promise<void> {
  server.clock.setTime(isoTime);
  await enqueueDailyBillingJob.run(server.context);
  await server.runQueuedJobs();
}
