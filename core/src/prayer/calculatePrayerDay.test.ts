import { countMinutesBetween, getZonedDate, getZonedTime, listDates } from '../time';
import { calculatePrayerDay } from './calculatePrayerDay';
import { DAILY_TIMES } from './prayerTypes';

const DEFAULTS = { method: 'MuslimWorldLeague', asrSchool: 'standard' };
const LONDON = { ...DEFAULTS, latitude: 51.5072, longitude: -0.1167, timeZone: 'Europe/London' };
const TROMSO = { ...DEFAULTS, latitude: 69.6492, longitude: 18.9553, timeZone: 'Europe/Oslo' };
const APIA = { ...DEFAULTS, latitude: -13.8333, longitude: -171.7667, timeZone: 'Pacific/Apia' };
const MAKKAH = {
  ...DEFAULTS,
  method: 'UmmAlQura',
  latitude: 21.427,
  longitude: 39.8287,
  timeZone: 'Asia/Riyadh',
};
const KUALA_LUMPUR = {
  ...DEFAULTS,
  method: 'Malaysia',
  latitude: 3.139,
  longitude: 101.6869,
  timeZone: 'Asia/Kuala_Lumpur',
};
const SINGAPORE = {
  ...DEFAULTS,
  method: 'Singapore',
  latitude: 1.3708,
  longitude: 103.8015,
  timeZone: 'Asia/Singapore',
};

it.each([
  ['Umm al-Qura', { ...MAKKAH, date: '2016-01-05' }, '05:39 06:59 12:26 15:32 17:53 19:23'],
  ['MUIS', { ...SINGAPORE, date: '2020-01-01' }, '05:44 07:07 13:10 16:34 19:10 20:25'],
  ['JAKIM', { ...KUALA_LUMPUR, date: '2026-01-01' }, '06:06 07:18 13:19 16:42 19:17 20:31'],
  [
    'the Moonsighting Committee',
    { ...LONDON, method: 'MoonsightingCommittee', asrSchool: 'hanafi', date: '2016-01-01' },
    '06:25 08:06 12:09 14:15 16:05 17:38',
  ],
])('is within 3 minutes of the table published by %s', (_authority, input, publishedTimes) => {
  const day = calculatePrayerDay(input);

  const errorMinutes = publishedTimes
    .split(' ')
    .map((time, index) =>
      Math.abs(countMinutesBetween(time, getZonedTime(day[DAILY_TIMES[index]], input.timeZone))),
    );
  expect(Math.max(...errorMinutes)).toBeLessThanOrEqual(3);
});

it('keeps Isha and Fajr apart in a London summer by default', () => {
  const day = calculatePrayerDay({ ...LONDON, date: '2020-05-29' });

  expect([day.fajr, day.isha].map(instant => getZonedTime(instant, 'Europe/London'))).toEqual([
    '02:32',
    '23:17',
  ]);
});

it('marks times from a high-latitude rule as estimates', () => {
  expect(calculatePrayerDay({ ...LONDON, date: '2020-05-29' }).estimatedTimes).toEqual([
    'fajr',
    'isha',
  ]);
});

it('marks no estimate when twilight ends', () => {
  expect(calculatePrayerDay({ ...LONDON, date: '2027-01-07' }).estimatedTimes).toEqual([]);
});

it('gives six times in order on every day of 2027 in Tromsø', () => {
  const unorderedDates = listDates({ startDate: '2027-01-01', endDate: '2027-12-31' }).filter(
    date => {
      const day = calculatePrayerDay({ ...TROMSO, date });
      return !DAILY_TIMES.slice(1).every((name, index) => day[DAILY_TIMES[index]] < day[name]);
    },
  );

  expect(unorderedDates).toEqual([]);
});

it('marks every time as an estimate under the midnight sun', () => {
  expect(calculatePrayerDay({ ...TROMSO, date: '2027-06-21' }).estimatedTimes).toHaveLength(6);
});

it('puts an estimated time on a whole minute', () => {
  const { isha } = calculatePrayerDay({ ...LONDON, date: '2027-06-21' });

  expect(isha.getTime() % 60_000).toBe(0);
});

it('stays on the requested date across the date line', () => {
  const day = calculatePrayerDay({ ...APIA, date: '2027-01-15' });

  expect([day.fajr, day.isha].map(instant => getZonedDate(instant, 'Pacific/Apia'))).toEqual([
    '2027-01-15',
    '2027-01-15',
  ]);
});

it.each([
  ['2026-03-01', 120],
  ['2026-04-01', 90],
])('puts Umm al-Qura Isha on %s %i minutes after Maghrib', (date, expectedMinutes) => {
  const day = calculatePrayerDay({ ...MAKKAH, date });

  expect((day.isha - day.maghrib) / 60_000).toBe(expectedMinutes);
});

it('adds offsetMinutes', () => {
  const input = { ...LONDON, date: '2027-01-07' };

  const day = calculatePrayerDay({ ...input, offsetMinutes: { maghrib: 3 } });

  expect(day.maghrib - calculatePrayerDay(input).maghrib).toBe(180_000);
});
