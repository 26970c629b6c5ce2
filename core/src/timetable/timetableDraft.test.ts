import { buildEnteredDay, buildTimetable } from '../../../dev/standIn/prayerFixtures';
import {
  applyDraftEdits,
  countDraftChanges,
  listDayEdits,
  resetDraftDay,
  toPrayerDayChanges,
} from './timetableDraft';

const ENTERED_DATE = '2027-01-08';
const CALCULATED_DATE = '2027-01-09';
const timetable = buildTimetable({
  enteredDays: [buildEnteredDay(ENTERED_DATE, { fajr: ['06:00'] })],
});

function editFajr(date, time, draft = new Map()) {
  return applyDraftEdits(timetable, draft, [{ date, field: 'fajr.adhan', time }]);
}

it('publishes the prefilled times of a calculated day with the edited one', () => {
  const { enteredDays } = toPrayerDayChanges(editFajr(CALCULATED_DATE, '05:10'));

  expect(enteredDays).toMatchObject([
    { fajr: { adhan: '05:10' }, dhuhr: { adhan: '12:09', iqamah: null } },
  ]);
});

it('counts only the edited cell of a prefilled day', () => {
  expect(countDraftChanges(editFajr(CALCULATED_DATE, '05:10'))).toBe(1);
});

it('drops a day whose edit is reversed', () => {
  const draft = editFajr(ENTERED_DATE, '06:00', editFajr(ENTERED_DATE, '05:10'));

  expect(draft.size).toBe(0);
});

it('returns an entered day to calculated times', () => {
  const changes = toPrayerDayChanges(resetDraftDay(timetable, new Map(), ENTERED_DATE));

  expect(changes).toEqual({ enteredDays: [], calculatedDates: [ENTERED_DATE] });
});

it('repeats only the changed fields on later dates', () => {
  const before = buildEnteredDay(ENTERED_DATE, { isha: ['17:45', '19:30'] });
  const after = buildEnteredDay(ENTERED_DATE, { isha: ['17:45', '19:45'] });

  expect(listDayEdits(before, after, CALCULATED_DATE)).toEqual([
    { date: ENTERED_DATE, field: 'isha.iqamah', time: '19:45' },
    { date: CALCULATED_DATE, field: 'isha.iqamah', time: '19:45' },
  ]);
});
