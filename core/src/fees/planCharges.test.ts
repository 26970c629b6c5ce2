import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addCalendarDays, type DateRange } from '../time/calendarDate';
import { FEE_FREQUENCIES } from './feeApi';
import {
  diffCharges,
  planCharges,
  type ClassEnrolment,
  type PlannedCharge,
  type StoredCharge,
} from './planCharges';

type PlannedFee = Parameters<typeof planCharges>[0];

const TERM = { id: 'spring', name: 'Spring term', startDate: '2027-01-04', endDate: '2027-04-30' };
const FEE: PlannedFee = {
  classId: 'hifz',
  frequency: 'monthly',
  dueDay: 5,
  billsFrom: '2027-01-04',
  stoppedOn: null,
};

function createEnrolment(
  classId: string,
  joinedOn: string,
  leftOn: string | null = null,
): ClassEnrolment {
  return { classId, joinedOn, leftOn };
}

function listDueDates(enrolments: ClassEnrolment[], overrides: Partial<PlannedFee> = {}): string[] {
  const inputs = { terms: [TERM], students: [{ id: 'aisha', enrolments }], today: '2027-01-07' };
  return planCharges({ ...FEE, ...overrides }, inputs).map(charge => charge.dueDate);
}

describe('planCharges', () => {
  it('bills from the month of joining, never before the enrolment starts', () => {
    expect(listDueDates([createEnrolment('hifz', '2027-03-20')])).toEqual([
      '2027-03-20',
      '2027-04-05',
    ]);
  });

  it('bills no period that starts after the student leaves', () => {
    expect(listDueDates([createEnrolment('hifz', '2026-09-01', '2027-03-01')])).toEqual([
      '2027-01-05',
      '2027-02-05',
    ]);
  });

  it.each([
    ['old', 'qaida', ['2027-01-05', '2027-02-05']],
    ['new', 'hifz', ['2027-03-05', '2027-04-05']],
  ])(
    'bills the periods of the %s class after a move in February',
    (_description, classId, expected) => {
      const enrolments = [
        createEnrolment('qaida', '2026-09-01', '2027-02-10'),
        createEnrolment('hifz', '2027-02-10'),
      ];

      expect(listDueDates(enrolments, { classId })).toEqual(expected);
    },
  );

  it('bills a term once after a move between sections of the class', () => {
    const enrolments = [
      createEnrolment('hifz', '2026-09-01', '2027-02-10'),
      createEnrolment('hifz', '2027-02-10'),
    ];

    expect(listDueDates(enrolments, { frequency: 'termly' })).toEqual(['2027-01-05']);
  });

  it('bills a one-off fee once to a student who leaves and returns', () => {
    const enrolments = [
      createEnrolment('hifz', '2026-09-01', '2027-01-20'),
      createEnrolment('hifz', '2027-03-10'),
    ];

    expect(listDueDates(enrolments, { frequency: 'once' })).toEqual(['2027-01-05']);
  });

  it('bills no period that starts after the fee is stopped', () => {
    expect(
      listDueDates([createEnrolment('hifz', '2026-09-01')], { stoppedOn: '2027-01-20' }),
    ).toEqual(['2027-01-05']);
  });

  it('does not bill a student who joins after the fee is stopped', () => {
    expect(
      listDueDates([createEnrolment('hifz', '2027-01-25')], { stoppedOn: '2027-01-20' }),
    ).toEqual([]);
  });
});

describe('charge generation', () => {
  const dateArbitrary = fc.nat(900).map(dayCount => addCalendarDays('2027-01-01', dayCount));
  const classArbitrary = fc.constantFrom('hifz', 'qaida');
  const disjointRangesArbitrary = fc
    .uniqueArray(dateArbitrary, { minLength: 2, maxLength: 10 })
    .map(dates =>
      dates.sort().flatMap((startDate, index): DateRange[] => {
        const endDate = dates[index + 1];
        return index % 2 === 0 && endDate ? [{ startDate, endDate }] : [];
      }),
    );
  const enrolmentsArbitrary = disjointRangesArbitrary.chain(ranges =>
    fc.tuple(
      ...ranges.map(range =>
        classArbitrary.map(classId => createEnrolment(classId, range.startDate, range.endDate)),
      ),
    ),
  );
  const feeArbitrary = fc.record({
    classId: classArbitrary,
    frequency: fc.constantFrom(...FEE_FREQUENCIES),
    dueDay: fc.integer({ min: 1, max: 31 }),
    billsFrom: dateArbitrary,
    stoppedOn: fc.option(dateArbitrary, { freq: 2 }),
  });
  const inputsArbitrary = fc.record({
    terms: disjointRangesArbitrary.map(ranges =>
      ranges.map((range, index) => ({ ...range, id: `term ${index}`, name: 'Term' })),
    ),
    students: fc
      .array(enrolmentsArbitrary, { minLength: 1, maxLength: 4 })
      .map(enrolmentLists =>
        enrolmentLists.map((enrolments, index) => ({ id: `student ${index}`, enrolments })),
      ),
    today: dateArbitrary,
  });

  /** Applies the changes to a table that is unique per student and period, as the server does. */
  function applyPlan(
    plannedCharges: PlannedCharge[],
    storedCharges: StoredCharge[],
  ): StoredCharge[] {
    const { upsertedCharges, removedChargeIds } = diffCharges(plannedCharges, storedCharges);
    const chargesById = new Map(storedCharges.map(charge => [charge.id, charge]));
    removedChargeIds.forEach(id => chargesById.delete(id));
    for (const charge of upsertedCharges) {
      const id = `${charge.studentId} ${charge.periodKey}`;
      chargesById.set(id, { ...charge, id, isCancelled: false, hasFinalDates: false });
    }
    return [...chargesById.values()];
  }

  it('is idempotent, whatever an earlier generation stored', () => {
    const property = fc.property(
      feeArbitrary,
      inputsArbitrary,
      inputsArbitrary,
      (fee, earlierInputs, inputs) => {
        const earlierCharges = applyPlan(planCharges(fee, earlierInputs), []);
        const storedCharges = applyPlan(planCharges(fee, inputs), earlierCharges);

        expect(diffCharges(planCharges(fee, inputs), storedCharges)).toEqual({
          upsertedCharges: [],
          removedChargeIds: [],
        });
      },
    );

    fc.assert(property, { seed: 20270107, numRuns: 300 });
  });
});
