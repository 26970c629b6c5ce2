import { buildEnteredDay, buildTimetable } from '../../../dev/standIn/prayerFixtures';
import { DEFAULT_OUTLET_OPTIONS } from './outletApi';
import { listOutletNotices } from './outletNotices';

function listNotices(isoTime, overrides) {
  return listOutletNotices(buildTimetable(overrides), new Date(isoTime), DEFAULT_OUTLET_OPTIONS);
}

it('announces a coming iqamah change', () => {
  const iqamahRules = [
    { prayer: 'isha', startDate: '2027-01-01', kind: 'fixed', time: '19:30' },
    { prayer: 'isha', startDate: '2027-01-09', kind: 'fixed', time: '19:45' },
  ];

  expect(listNotices('2027-01-07', { iqamahRules })).toEqual([
    'Isha iqamah changes to 19:45 on Saturday',
  ]);
});

it.each([
  ['2027-05-08', []],
  ['2027-05-09', ['Eid al-Adha · Sunday 16 May · 08:00']],
  ['2027-05-15', ['Eid al-Adha · Tomorrow · 08:00']],
  ['2027-05-16T07:59+01:00', ['Eid al-Adha · Today · 08:00']],
  ['2027-05-16T08:00+01:00', []],
])('on %s describes a special prayer of 16 May as %j', (isoTime, expectedNotices) => {
  const eid = {
    id: 'eid',
    name: 'Eid al-Adha',
    startDate: '2027-05-16',
    endDate: '2027-05-16',
    times: ['08:00'],
  };

  expect(listNotices(isoTime, { specialPrayers: [eid] })).toEqual(expectedNotices);
});

it('gives the times of the fast in Ramadan', () => {
  const enteredDays = [buildEnteredDay('2027-02-20', { fajr: ['05:20'], maghrib: ['17:26'] })];

  expect(listNotices('2027-02-20', { enteredDays })).toEqual(['Suhoor ends 05:20 · Iftar 17:26']);
});

it('gives tomorrow’s fast after iftar', () => {
  const enteredDays = [buildEnteredDay('2027-02-21', { fajr: ['05:18'], maghrib: ['17:28'] })];

  expect(listNotices('2027-02-20T20:00Z', { enteredDays })).toEqual([
    'Tomorrow · Suhoor ends 05:18 · Iftar 17:28',
  ]);
});
