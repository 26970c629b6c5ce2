import { buildEnteredDay, buildTimetable } from '../../../dev/standIn/prayerFixtures';
import { resolvePrayerDay } from './resolvePrayerDay';

function resolveEnteredDay(times, iqamahRules = []) {
  const timetable = buildTimetable({
    enteredDays: [buildEnteredDay('2027-06-21', times)],
    iqamahRules,
  });
  return resolvePrayerDay(timetable, '2027-06-21');
}

const FIXED_RULE = { prayer: 'dhuhr', startDate: '2027-01-01', kind: 'fixed', time: '13:30' };

it('adds no summer hour to an entered time', () => {
  expect(resolveEnteredDay({ dhuhr: ['13:07'] }).dhuhr.adhan).toEqual({
    time: '13:07',
    instant: new Date('2027-06-21T12:07Z'),
  });
});

it('does not calculate a prayer that an entered day omits', () => {
  expect(resolveEnteredDay({ fajr: ['02:45'] }, [FIXED_RULE]).dhuhr).toEqual({
    adhan: null,
    iqamah: null,
  });
});

it('calculates sunrise on an entered day', () => {
  expect(resolveEnteredDay({ fajr: ['02:45'] }).sunrise.time).toBe('04:43');
});

it('calculates a date with no entered row, without an iqamah', () => {
  expect(resolvePrayerDay(buildTimetable(), '2027-01-07')).toMatchObject({
    source: 'calculated',
    dhuhr: { adhan: { time: '12:08' }, iqamah: null },
  });
});

it('prefers an entered iqamah to a rule', () => {
  expect(resolveEnteredDay({ dhuhr: ['13:07', '13:15'] }, [FIXED_RULE]).dhuhr.iqamah.time).toBe(
    '13:15',
  );
});

it('applies the rule that started most recently', () => {
  const rules = [
    { ...FIXED_RULE, startDate: '2027-06-22', time: '14:00' },
    { ...FIXED_RULE, startDate: '2027-06-21', time: '13:45' },
    FIXED_RULE,
  ];

  expect(resolveEnteredDay({ dhuhr: ['13:07'] }, rules).dhuhr.iqamah.time).toBe('13:45');
});

it('never puts a rule iqamah before the adhan', () => {
  expect(resolveEnteredDay({ dhuhr: ['13:40'] }, [FIXED_RULE]).dhuhr.iqamah.time).toBe('13:40');
});

it('rounds an offset iqamah up, across midnight', () => {
  const rule = {
    prayer: 'isha',
    startDate: '2027-01-01',
    kind: 'offset',
    offsetMinutes: 10,
    roundingMinutes: 15,
  };

  expect(resolveEnteredDay({ isha: ['23:52'] }, [rule]).isha.iqamah).toEqual({
    time: '00:15',
    instant: new Date('2027-06-21T23:15Z'),
  });
});
