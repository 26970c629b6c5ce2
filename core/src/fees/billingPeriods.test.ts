import { describe, expect, it } from 'vitest';
import type { Term } from '../school/schoolApi';
import { listBillingPeriods, listIssuedPeriods } from './billingPeriods';
import type { FeeSchedule } from './feeApi';

function createTerm(startDate: string, endDate: string): Term {
  return { id: startDate, name: 'Term', startDate, endDate };
}

const SPRING = createTerm('2027-01-04', '2027-04-30');
const AUTUMN = createTerm('2027-09-06', '2027-12-17');
const MONTHLY: FeeSchedule = { frequency: 'monthly', dueDay: 15, billsFrom: '2027-01-04' };

function listDueDates(overrides: Partial<FeeSchedule>, terms = [SPRING]): string[] {
  return listBillingPeriods({ ...MONTHLY, ...overrides }, terms).map(period => period.dueDate);
}

describe('a monthly fee', () => {
  it('falls due on the last day of a month that has no day 31', () => {
    expect(listDueDates({ dueDay: 31 })).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  it('never falls due before the term starts', () => {
    expect(listDueDates({ dueDay: 1 })[0]).toBe('2027-01-04');
  });

  it('bills a month shared by two terms once', () => {
    const terms = [createTerm('2027-01-04', '2027-02-10'), createTerm('2027-02-22', '2027-03-20')];

    expect(listDueDates({}, terms)).toEqual(['2027-01-15', '2027-02-15', '2027-03-15']);
  });

  it('skips a month that overlaps no term', () => {
    const terms = [createTerm('2027-07-01', '2027-07-20'), createTerm('2027-09-06', '2027-09-30')];

    expect(listDueDates({}, terms)).toEqual(['2027-07-15', '2027-09-15']);
  });

  it('starts with the month of billsFrom', () => {
    expect(listDueDates({ billsFrom: '2027-03-01' })).toEqual(['2027-03-15', '2027-04-15']);
  });
});

describe('a termly fee', () => {
  it('falls due on the first due day within each term', () => {
    expect(listDueDates({ frequency: 'termly', dueDay: 5 }, [SPRING, AUTUMN])).toEqual([
      '2027-01-05',
      '2027-10-05',
    ]);
  });

  it('falls due on the last day of a term that contains no due day', () => {
    const terms = [createTerm('2027-08-02', '2027-08-13')];

    expect(listDueDates({ frequency: 'termly' }, terms)).toEqual(['2027-08-13']);
  });
});

describe('a yearly fee', () => {
  it('bills the first term of each twelve months', () => {
    const terms = [SPRING, AUTUMN, createTerm('2028-01-10', '2028-04-28')];

    expect(listDueDates({ frequency: 'yearly' }, terms)).toEqual(['2027-01-15', '2028-01-15']);
  });

  it('bills a school year that starts a few days before the anniversary', () => {
    const terms = [AUTUMN, createTerm('2028-08-30', '2028-12-15')];

    expect(listDueDates({ frequency: 'yearly' }, terms)).toEqual(['2027-09-15', '2028-09-15']);
  });
});

describe('listIssuedPeriods', () => {
  it.each([
    ['ends with the current term', '2027-04-30', '2027-04'],
    ['ends with the next term during a break', '2027-05-01', '2027-12'],
  ])('%s', (_behaviour, today, expectedKey) => {
    expect(listIssuedPeriods(MONTHLY, [SPRING, AUTUMN], today).at(-1)?.key).toBe(expectedKey);
  });
});
