import { resolvePrayerDay } from '@riwaq/core';
import { buildTimetable } from '../../../../../dev/standIn/prayerFixtures';
import { listMonthColumnGroups } from './monthColumns';

it('omits the Dhuhr iqamah of a Friday with Jumu’ah', () => {
  const timetable = buildTimetable({
    iqamahRules: [{ prayer: 'dhuhr', startDate: '2027-01-01', kind: 'fixed', time: '12:45' }],
    jumuahSchedules: [{ startDate: '2027-01-01', endDate: null, times: ['13:15'] }],
  });
  const days = ['2027-01-07', '2027-01-08'].map(date => resolvePrayerDay(timetable, date));

  const [, iqamahColumn] = listMonthColumnGroups(days).find(({ name }) => name === 'dhuhr').columns;

  expect(days.map(iqamahColumn.getTime)).toMatchObject([{ time: '12:45' }, null]);
});
