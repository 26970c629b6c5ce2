import type { Term } from '../school/schoolApi';
import { getLaterDate, type CalendarDate } from '../time/calendarDate';
import { listIssuedPeriods, type BillingPeriod } from './billingPeriods';
import type { Fee, FeeSchedule } from './feeApi';

const ONCE_PERIOD_KEY = 'once';

export interface ClassEnrolment {
  classId: string;
  joinedOn: CalendarDate;
  /** Exclusive, and after `joinedOn`. */
  leftOn: CalendarDate | null;
}

interface BillableStudent {
  id: string;
  /** In every class, oldest first. */
  enrolments: ClassEnrolment[];
}

export interface BillingInputs {
  /** In date order. */
  terms: readonly Term[];
  students: readonly BillableStudent[];
  today: CalendarDate;
}

export interface PlannedCharge {
  studentId: string;
  periodKey: string;
  periodStart: CalendarDate;
  termId: string;
  dueDate: CalendarDate;
}

export interface StoredCharge extends PlannedCharge {
  id: string;
  isCancelled: boolean;
  /** True once the charge is settled or its guardians were told that it is overdue. */
  hasFinalDates: boolean;
}

interface ChargeChanges {
  /** New, restored or rescheduled. */
  upsertedCharges: PlannedCharge[];
  removedChargeIds: string[];
}

/** The first enrolment in a period decides which class bills it, so a move takes effect in the next. */
function findBilledEnrolment(
  student: BillableStudent,
  period: BillingPeriod,
): ClassEnrolment | undefined {
  return student.enrolments.find(
    ({ joinedOn, leftOn }) =>
      joinedOn <= period.endDate && (leftOn === null || leftOn > period.startDate),
  );
}

/** Every charge of `fee` that should exist on `today`. */
export function planCharges(
  fee: FeeSchedule & Pick<Fee, 'classId' | 'stoppedOn'>,
  { terms, students, today }: BillingInputs,
): PlannedCharge[] {
  const periods = listIssuedPeriods(fee, terms, today).filter(
    period => fee.stoppedOn === null || period.startDate <= fee.stoppedOn,
  );
  const isBilledOnce = fee.frequency === 'once';

  function planPeriod(student: BillableStudent, period: BillingPeriod): PlannedCharge[] {
    const enrolment = findBilledEnrolment(student, period);
    if (
      enrolment?.classId !== fee.classId ||
      (fee.stoppedOn !== null && enrolment.joinedOn > fee.stoppedOn)
    ) {
      return [];
    }
    return [
      {
        studentId: student.id,
        periodKey: isBilledOnce ? ONCE_PERIOD_KEY : period.key,
        periodStart: period.startDate,
        termId: period.term.id,
        dueDate: getLaterDate(period.dueDate, enrolment.joinedOn),
      },
    ];
  }

  const classStudents = students.filter(student =>
    student.enrolments.some(enrolment => enrolment.classId === fee.classId),
  );
  return classStudents.flatMap(student => {
    const charges = periods.flatMap(period => planPeriod(student, period));
    return isBilledOnce ? charges.slice(0, 1) : charges;
  });
}

function getChargeKey({ studentId, periodKey }: PlannedCharge): string {
  return `${studentId}:${periodKey}`;
}

function isUpToDate(stored: StoredCharge | undefined, planned: PlannedCharge): boolean {
  if (!stored || stored.isCancelled) {
    return false;
  }
  return (
    stored.hasFinalDates ||
    (stored.dueDate === planned.dueDate && stored.periodStart === planned.periodStart)
  );
}

/** What turns one fee's `storedCharges` into its `plannedCharges`. */
export function diffCharges(
  plannedCharges: PlannedCharge[],
  storedCharges: StoredCharge[],
): ChargeChanges {
  const storedByKey = new Map(storedCharges.map(charge => [getChargeKey(charge), charge]));
  const plannedKeys = new Set(plannedCharges.map(getChargeKey));
  return {
    upsertedCharges: plannedCharges.filter(
      charge => !isUpToDate(storedByKey.get(getChargeKey(charge)), charge),
    ),
    removedChargeIds: storedCharges
      .filter(charge => !charge.isCancelled && !plannedKeys.has(getChargeKey(charge)))
      .map(charge => charge.id),
  };
}
