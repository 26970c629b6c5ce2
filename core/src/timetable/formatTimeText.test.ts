import { formatTimeText } from './formatTimeText';

it('omits the day period that the prayer implies', () => {
  expect(formatTimeText('19:30', 'isha', '12h', 'en')).toBe('7:30');
});

it('keeps the day period of a Fajr before midnight', () => {
  expect(formatTimeText('23:50', 'fajr', '12h', 'en')).toBe('11:50\u00A0pm');
});

it('leaves a time unchanged on the 24-hour clock', () => {
  expect(formatTimeText('19:30', 'isha', '24h', 'en')).toBe('19:30');
});
