import {
  addCalendarDays,
  countDaysBetween,
  type CalendarDate,
  type FeeCharge,
  type FeeFrequency,
  type MinorUnits,
} from '@riwaq/core';
import { generateCharges } from '../../server/src/features/fees/billingService';
import {
  claimNewlyOverdueCharges,
  listChargesByStudents,
} from '../../server/src/features/fees/chargeQueries';
import { getSeedClassId, getSeedTerms } from './schoolList';
import type { SeedContext } from './seedContext';
import { createSeedId, SEED_CHARGE_ID, SEED_SCHOOL_ID } from './seedIds';
import { insertSchoolRows } from './seedSchool';
import { listSeedStudents, SEED_STUDENT_IDS } from './studentList';
import { TEST_LOGINS } from './testLogins';

const FEE_PLANS: [
  className: string,
  name: string,
  amount: MinorUnits,
  frequency: FeeFrequency,
  dueDay: number,
][] = [
  ['Qaida 1', 'Tuition', 2000, 'monthly', 15],
  ['Qaida 1', 'Registration', 1500, 'once', 15],
  ['Nazirah', 'Tuition', 2500, 'monthly', 15],
  ['Hifz 1', 'Tuition', 3000, 'monthly', 5],
  ['Hifz 2', 'Tuition', 3000, 'monthly', 5],
  ['Hifz 2', 'Books and materials', 1850, 'yearly', 20],
  ['Senior studies', 'Tuition', 9500, 'termly', 1],
];

const METHODS = ['transfer', 'cash', 'transfer', 'card', 'cash'];
const PARENT_LOGIN_CHILD_IDS = [
  SEED_STUDENT_IDS.aisha,
  SEED_STUDENT_IDS.yusuf,
  SEED_STUDENT_IDS.zaynab,
];
const BURSARY_STUDENT_INDEX = 40;

/** Most families pay on time, some pay in part, and a few are a month or two behind. */
function choosePaidAmount(
  charge: FeeCharge,
  studentIndex: number,
  today: CalendarDate,
): MinorUnits {
  const overdueDayCount = countDaysBetween(charge.dueDate, today);
  if (charge.status === 'upcoming' || studentIndex === BURSARY_STUDENT_INDEX) {
    return 0;
  }
  if (PARENT_LOGIN_CHILD_IDS.includes(charge.studentId)) {
    return charge.status === 'overdue' ? charge.amount : charge.amount / 2;
  }
  if (charge.status === 'due') {
    return studentIndex % 3 === 0 ? charge.amount : 0;
  }
  if (studentIndex % 17 === 3 && overdueDayCount < 60) {
    return 0;
  }
  return studentIndex % 13 === 1 && overdueDayCount < 30 ? charge.amount / 2 : charge.amount;
}

function listPaymentRows(
  charges: FeeCharge[],
  studentIds: string[],
  today: CalendarDate,
): Record<string, unknown>[] {
  // The parent login's one overdue charge.
  const unpaidCharge = charges.findLast(
    charge => charge.studentId === SEED_STUDENT_IDS.aisha && charge.status === 'overdue',
  );
  return charges
    .filter(charge => charge !== unpaidCharge)
    .map(charge => {
      const studentIndex = studentIds.indexOf(charge.studentId);
      return {
        charge_id: charge.id,
        amount: choosePaidAmount(charge, studentIndex, today),
        method: METHODS[studentIndex % METHODS.length],
        paid_on: addCalendarDays(
          charge.dueDate < today ? charge.dueDate : today,
          -(studentIndex % 4),
        ),
        recorded_by: TEST_LOGINS.schoolAdmin.id,
      };
    })
    .filter(payment => payment.amount > 0)
    .sort((first, second) => first.paid_on.localeCompare(second.paid_on))
    .map((payment, index) => ({ ...payment, receipt_number: index + 1 }));
}

export async function seedFees(context: SeedContext): Promise<void> {
  const { client, today } = context;
  const scope = { organizationId: SEED_SCHOOL_ID, today };
  const studentIds = listSeedStudents(today).map(student => student.id);

  await insertSchoolRows(
    context,
    'fees',
    FEE_PLANS.map(([className, name, amount, frequency, dueDay]) => ({
      id: createSeedId(`fee ${className} ${name}`),
      class_id: getSeedClassId(className),
      name,
      amount,
      frequency,
      due_day: dueDay,
      bills_from: getSeedTerms(today).past.startDate,
      processed_on: today,
    })),
  );
  await generateCharges(client, scope);
  await client.query(
    `UPDATE fee_charges SET id = $1
     WHERE id = (SELECT id FROM fee_charges WHERE student_id = $2 AND period_start <= $3
                 ORDER BY period_start DESC, fee_id LIMIT 1)`,
    [SEED_CHARGE_ID, SEED_STUDENT_IDS.aisha, today],
  );

  const charges = await listChargesByStudents(client, scope, studentIds);
  await insertSchoolRows(context, 'fee_payments', listPaymentRows(charges, studentIds, today));
  await client.query(
    `UPDATE fee_charges SET paid_amount = fee_payments.amount
     FROM fee_payments WHERE charge_id = fee_charges.id`,
  );
  await client.query(
    `UPDATE fee_charges SET waived_on = period_start, waiver_reason = 'Covered by the bursary fund'
     WHERE student_id = $1 AND period_start <= $2`,
    [studentIds[BURSARY_STUDENT_INDEX], today],
  );
  // Without this, the first billing job would send a message for every seeded overdue charge.
  await claimNewlyOverdueCharges(client, scope);
}
