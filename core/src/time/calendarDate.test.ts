import {
  addCalendarDays,
  getMonthRange,
  getWeekday,
  getWeekRange,
  listDates,
} from './calendarDate';

it('adds days across a year end', () => {
  expect(addCalendarDays('2026-12-30', 3)).toBe('2027-01-02');
});

it('numbers Sunday 7', () => {
  expect(getWeekday('2027-01-10')).toBe(7);
});

it('lists both ends of a range', () => {
  expect(listDates({ startDate: '2027-02-28', endDate: '2027-03-01' })).toEqual([
    '2027-02-28',
    '2027-03-01',
  ]);
});

it('ends February on the 29th in a leap year', () => {
  expect(getMonthRange('2028-01-31', 1)).toEqual({
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});

it.each(['2027-01-04', '2027-01-10'])('puts %s in the week from Monday 4 January', date => {
  expect(getWeekRange(date)).toEqual({ startDate: '2027-01-04', endDate: '2027-01-10' });
});
