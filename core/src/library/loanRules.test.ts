import { describe, expect, it } from 'vitest';
import { countLoanOverdueDays, proposeRenewalDate } from './loanRules';

describe('countLoanOverdueDays', () => {
  it.each([
    ['an open loan on its due date', null, '2027-01-21', 0],
    ['an open loan after its due date', null, '2027-01-24', 3],
    ['a loan that was returned late', '2027-01-23', '2027-01-24', 0],
  ])('counts the days for %s', (_description, closedOn, today, expected) => {
    expect(countLoanOverdueDays({ dueDate: '2027-01-21', closedOn }, today)).toBe(expected);
  });
});

describe('proposeRenewalDate', () => {
  it('adds two weeks to a future due date', () => {
    expect(proposeRenewalDate('2027-01-10', '2027-01-07')).toBe('2027-01-24');
  });

  it('adds two weeks to today for an overdue loan', () => {
    expect(proposeRenewalDate('2026-12-01', '2027-01-07')).toBe('2027-01-21');
  });
});
