import {
  formatCalendarDate,
  formatCountdown,
  formatHijriDate,
  formatShortDateRange,
  formatWallClockTime,
  formatRecordDate,
} from './formatDates';
import { toLatinNumerals } from './toLatinDigits';

it('formats a date in Arabic with Latin digits', () => {
  expect(formatCalendarDate('2027-01-07', 'dayMonth', 'ar')).toBe('7 يناير');
});

it('converts the Arabic-Indic digits and separators that Hermes formats on iOS', () => {
  expect(toLatinNumerals('١٬٢٨٤٫٥٠ ر.س.')).toBe('1,284.50 ر.س.');
});

it('moves the Hijri date by offsetDays', () => {
  expect(formatHijriDate('2027-01-07', 2, 'en')).toBe('1 Sha’ban 1448');
});

it.each([
  ['00:20', '12:20\u00A0am'],
  ['12:05', '12:05\u00A0pm'],
  ['19:30', '7:30\u00A0pm'],
])('formats %s on a 12-hour clock', (time, expected) => {
  expect(formatWallClockTime(time, '12h', 'en')).toBe(expected);
});

it('stops a countdown at zero', () => {
  expect(formatCountdown(new Date('2027-01-07T12:01Z'), new Date('2027-01-07T12:00Z'))).toBe(
    '0:00:00',
  );
});

it.each([
  ['2027-01-29', '7 Jan – 29 Jan'],
  ['2027-01-07', '7 Jan'],
])('formats the range from 7 January to %s as "%s"', (endDate, expectedText) => {
  expect(formatShortDateRange({ startDate: '2027-01-07', endDate }, 'en')).toBe(expectedText);
});

it.each([
  ['2026-12-05', '5 December'],
  ['2026-01-05', '5 January 2026'],
  ['2027-12-05', '5 December 2027'],
])('on 7 January 2027, formats the record date %s as %s', (date, expectedText) => {
  expect(formatRecordDate(date, '2027-01-07', 'dayMonth', 'en')).toBe(expectedText);
});
