import { buildTimetable } from '../../../dev/standIn/prayerFixtures';
import { resolvePrayerDay } from '../prayer/resolvePrayerDay';
import { getMonthRange, listDates } from '../time/calendarDate';
import { listCongregationSummaries } from './congregationSummaries';

function summarizeJanuary(overrides) {
  const days = listDates(getMonthRange('2027-01-01')).map(date =>
    resolvePrayerDay(buildTimetable(overrides), date),
  );
  return listCongregationSummaries(days, 'en');
}

it('starts another summary where the Jumu’ah times change', () => {
  const jumuahSchedules = [
    { startDate: '2026-01-01', endDate: null, times: ['12:30'] },
    { startDate: '2027-01-20', endDate: null, times: ['13:00'] },
  ];

  expect(summarizeJanuary({ jumuahSchedules })).toEqual([
    { name: 'Jumu’ah', startDate: '2027-01-01', endDate: '2027-01-15', times: ['12:30'] },
    { name: 'Jumu’ah', startDate: '2027-01-22', endDate: '2027-01-29', times: ['13:00'] },
  ]);
});

it('lists a special prayer of several days once', () => {
  const qiyam = {
    id: 'qiyam',
    name: 'Qiyam',
    startDate: '2027-01-10',
    endDate: '2027-01-20',
    times: ['03:00'],
  };

  expect(summarizeJanuary({ specialPrayers: [qiyam] })).toEqual([qiyam]);
});
