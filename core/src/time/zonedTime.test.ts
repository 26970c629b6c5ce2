import { getZonedDate, getZonedTime, isValidTimeZone, toInstant } from './zonedTime';

it('gives the date in the time zone, not in UTC', () => {
  expect(getZonedDate(new Date('2027-01-12T02:30Z'), 'America/Los_Angeles')).toBe('2027-01-11');
});

it('takes the first occurrence of a repeated time', () => {
  expect(toInstant('2026-10-25', '01:30', 'Europe/London')).toEqual(new Date('2026-10-25T00:30Z'));
});

it('moves a skipped time forward by the gap', () => {
  expect(toInstant('2027-03-28', '01:30', 'Europe/London')).toEqual(new Date('2027-03-28T01:30Z'));
});

it.each(['Europe/Atlantis', '+01:00', ''])('rejects the time zone "%s"', timeZone => {
  expect(isValidTimeZone(timeZone)).toBe(false);
});

it.each([
  ['Europe/London', '00:05'],
  ['Asia/Kathmandu', '05:50'],
  ['America/St_Johns', '20:35'],
  ['Pacific/Kiritimati', '14:05'],
])('gives the time in %s just after midnight UTC', (timeZone, expectedTime) => {
  expect(getZonedTime(new Date('2027-01-07T00:05:59Z'), timeZone)).toBe(expectedTime);
});
