import { getEventStatus, listWeeklyEventTimes, toEventSchedule, toEventTimes } from './eventRules';

const LONDON = 'Europe/London';
const SCHEDULE = { startDate: '2027-03-25', startTime: '20:00', endDate: null, endTime: '21:00' };

it('keeps the wall-clock time of a weekly event when the clocks go forward', () => {
  const times = listWeeklyEventTimes(SCHEDULE, '2027-04-01', LONDON);

  expect(times.map(({ startsAt }) => startsAt)).toEqual([
    '2027-03-25T20:00:00.000Z',
    '2027-04-01T19:00:00.000Z',
  ]);
});

it('starts no occurrence after untilDate', () => {
  expect(listWeeklyEventTimes(SCHEDULE, '2027-04-14', LONDON)).toHaveLength(3);
});

it('keeps the duration of an event that starts in a skipped hour', () => {
  const schedule = { ...SCHEDULE, startDate: '2027-03-28', startTime: '01:30', endTime: '02:15' };

  expect(toEventTimes(schedule, LONDON)).toEqual({
    startsAt: '2027-03-28T01:30:00.000Z',
    endsAt: '2027-03-28T02:15:00.000Z',
  });
});

it('gives an overnight event an endDate in its own time zone', () => {
  const times = { startsAt: '2027-07-01T21:00:00Z', endsAt: '2027-07-01T23:30:00Z' };

  expect(toEventSchedule(times, LONDON)).toEqual({
    startDate: '2027-07-01',
    startTime: '22:00',
    endDate: '2027-07-02',
    endTime: '00:30',
  });
});

it.each([
  ['19:59', 'upcoming'],
  ['20:00', 'inProgress'],
  ['21:00', 'ended'],
])('at %s an event from 20:00 to 21:00 is %s', (time, expectedStatus) => {
  const event = { ...toEventTimes(SCHEDULE, LONDON), isCancelled: false };

  expect(getEventStatus(event, new Date(`2027-03-25T${time}Z`))).toBe(expectedStatus);
});
