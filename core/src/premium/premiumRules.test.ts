import { calculateNextStoreCheck, calculateYearlySavingPercent } from './premiumRules';

describe('calculateYearlySavingPercent', () => {
  it('rounds the saving down', () => {
    expect(calculateYearlySavingPercent(3, 30)).toBe(16);
  });

  it('is 0 when the yearly plan costs more than twelve months', () => {
    expect(calculateYearlySavingPercent(2, 25)).toBe(0);
  });
});

describe('calculateNextStoreCheck', () => {
  it.each([
    ['in a day while expiresAt is distant', '2027-02-07T12:00Z', '2027-01-08T12:00Z'],
    ['at expiresAt on the last day', '2027-01-07T18:00Z', '2027-01-07T18:00Z'],
    ['in 15 minutes just after expiresAt', '2027-01-07T12:00Z', '2027-01-07T12:15Z'],
    ['in a day during the billing retry period', '2026-12-07T12:00Z', '2027-01-08T12:00Z'],
  ])('checks %s', (_description, expiresAt, expectedTime) => {
    const checkTime = calculateNextStoreCheck(expiresAt, new Date('2027-01-07T12:00Z'));

    expect(checkTime).toEqual(new Date(expectedTime));
  });

  it('stops 60 days after expiresAt', () => {
    expect(calculateNextStoreCheck('2026-11-08T12:00Z', new Date('2027-01-07T12:00Z'))).toBeNull();
  });
});
