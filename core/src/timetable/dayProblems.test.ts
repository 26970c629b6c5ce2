import { buildEnteredDay } from '../../../dev/standIn/prayerFixtures';
import { listPrayerDayProblems } from './dayProblems';

const listProblems = times => listPrayerDayProblems(buildEnteredDay('2027-06-21', times));

it('names an iqamah before its adhan', () => {
  expect(listProblems({ asr: ['16:16', '16:15'] })).toEqual([
    { kind: 'iqamahBeforeAdhan', field: 'asr.iqamah' },
  ]);
});

it('names an iqamah in the wrong half of the day', () => {
  expect(listProblems({ fajr: ['06:00', '17:45'] })).toEqual([
    { kind: 'iqamahTooLate', field: 'fajr.iqamah' },
  ]);
});

it('names both adhans of a reversed pair', () => {
  const problems = listProblems({ asr: ['19:00'], maghrib: ['18:00'] });

  expect(problems.map(problem => problem.field)).toEqual(['asr.adhan', 'maghrib.adhan']);
});

it('accepts an Isha after midnight', () => {
  expect(listProblems({ maghrib: ['22:10'], isha: ['00:20'] })).toEqual([]);
});

it('accepts an iqamah across midnight', () => {
  expect(listProblems({ isha: ['23:55', '00:05'] })).toEqual([]);
});
