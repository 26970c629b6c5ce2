import {
  FEE_PATHS,
  type Fee,
  type FeeChargeDetail,
  type FeePayment,
  type FeePreviewPeriod,
  type FeeSummary,
} from '@riwaq/core';
import { createSeedId } from '../seed/seedIds';
import { SCHOOL_FIXTURE_IDS, STUDENT_FIXTURES } from './schoolFixtures';
import type { StandInServer } from './standInServer';

const JANUARY = {
  frequency: 'monthly',
  periodStart: '2027-01-04',
  termName: 'Spring term',
  dueDate: '2027-01-05',
} as const;

const FEE: Fee = {
  id: createSeedId('fixture fee'),
  classId: SCHOOL_FIXTURE_IDS.classId,
  className: 'Hifz 1',
  name: 'Tuition',
  amount: 3000,
  frequency: 'monthly',
  dueDay: 5,
  billsFrom: '2027-01-04',
  stoppedOn: null,
};
const SUMMARY: FeeSummary = {
  feeCount: 1,
  overdueAmount: 64000,
  dueAmount: 12000,
  collectedAmount: 742000,
};
const PREVIEW: FeePreviewPeriod[] = [{ ...JANUARY, chargeCount: 3, overdueCount: 3 }];

export const CHARGE_FIXTURE_ID = createSeedId('fixture charge');

const PAYMENT: FeePayment = {
  id: createSeedId('fixture payment'),
  chargeId: CHARGE_FIXTURE_ID,
  studentName: 'Aisha Mansour',
  feeName: 'Tuition',
  receiptNumber: 42,
  amount: 1000,
  method: 'cheque',
  paidOn: '2027-01-04',
  note: '',
  recorderName: 'Safiya Malik',
  reversedOn: null,
  reversalReason: '',
};

/** Aisha's overdue January tuition: 3000 minor units, of which 1000 are paid. */
export function buildCharge(overrides: Partial<FeeChargeDetail> = {}): FeeChargeDetail {
  return {
    ...JANUARY,
    id: CHARGE_FIXTURE_ID,
    feeName: 'Tuition',
    className: 'Hifz 1',
    studentId: STUDENT_FIXTURES.aisha.id,
    studentName: 'Aisha Mansour',
    status: 'overdue',
    amount: 3000,
    paidAmount: 1000,
    balance: 2000,
    waivedOn: null,
    waiverReason: '',
    payments: [PAYMENT],
    ...overrides,
  };
}

export function addFeeRoutes(server: StandInServer, charges = [buildCharge()]): void {
  server.addRoute('GET', FEE_PATHS.fees, () => [FEE]);
  server.addRoute('GET', FEE_PATHS.summary, () => SUMMARY);
  server.addRoute('POST', FEE_PATHS.preview, () => PREVIEW);
  server.addRoute('GET', FEE_PATHS.charges, () => ({ items: charges, nextCursor: null }));
  server.addRoute('GET', FEE_PATHS.charge, ({ params }) =>
    charges.find(({ id }) => id === params.id),
  );
  server.addRoute('GET', FEE_PATHS.payments, () => ({ items: [PAYMENT], nextCursor: null }));
  server.addRoute('GET', FEE_PATHS.familyCharges, () => charges);
  server.addRoute('GET', FEE_PATHS.studentCharges, () => charges);
  for (const name of ['fee', 'revision', 'payment', 'reversal', 'waiver'] as const) {
    server.addRoute('PUT', FEE_PATHS[name], () => undefined);
  }
}
