import { getNextOccasionRange } from './prayerOccasions';

// In the Umm al-Qura calendar, Ramadan 1448 runs from 8 February to 8 March 2027.

it('starts taraweeh on the evening before Ramadan', () => {
  expect(getNextOccasionRange('taraweeh', '2027-01-07', 0)).toEqual({
    startDate: '2027-02-07',
    endDate: '2027-03-07',
  });
});

it('moves Eid by the Hijri offset', () => {
  expect(getNextOccasionRange('eidAlFitr', '2027-01-07', -1).startDate).toBe('2027-03-10');
});
