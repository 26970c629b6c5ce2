import { buildEnteredDay, buildTimetable } from '../../../dev/standIn/prayerFixtures';
import { compareWithCalculation } from './compareWithCalculation';

// In London the sun sets at 16:02 on 1 January, and at 19:26 on 28 March 2027, when clocks change.
function compareDay(date, times) {
  return compareWithCalculation(
    [{ rowNumber: 2, day: buildEnteredDay(date, times) }],
    buildTimetable(),
  );
}

it('prefills the calculated adhan of an iqamah', () => {
  const { days } = compareDay('2027-01-01', { maghrib: [null, '16:10'] });

  expect(days[0].maghrib).toEqual({ adhan: '16:02', iqamah: '16:10' });
});

it('never prefills an adhan after its iqamah', () => {
  expect(compareDay('2027-01-01', { maghrib: [null, '16:00'] }).days[0].maghrib.adhan).toBe(
    '16:00',
  );
});

it('warns of a time about an hour from the calculated one near a clock change', () => {
  expect(compareDay('2027-03-28', { maghrib: ['18:28'] }).clockChangeWarnings).toMatchObject([
    { rowNumber: 2, field: 'maghrib.adhan' },
  ]);
});

it('does not shift the time that it warns of', () => {
  expect(compareDay('2027-03-28', { maghrib: ['18:28'] }).days[0].maghrib.adhan).toBe('18:28');
});

it('counts a day whose Maghrib is far from sunset', () => {
  expect(compareDay('2027-01-01', { maghrib: ['21:20'] }).divergentDayCount).toBe(1);
});
