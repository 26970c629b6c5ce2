import { findNextInterviewReminder, listInterviewSlotTimes } from './interviewRules';

describe('listInterviewSlotTimes', () => {
  it('fills the range with consecutive slots', () => {
    const times = listInterviewSlotTimes({
      startTime: '10:00',
      endTime: '10:30',
      durationMinutes: 10,
    });

    expect(times).toEqual(['10:00', '10:10', '10:20']);
  });

  it('leaves out a slot that would run past endTime', () => {
    const times = listInterviewSlotTimes({
      startTime: '10:00',
      endTime: '10:40',
      durationMinutes: 15,
    });

    expect(times).toEqual(['10:00', '10:15']);
  });

  it('returns no slots when endTime is before startTime', () => {
    const times = listInterviewSlotTimes({
      startTime: '10:00',
      endTime: '09:00',
      durationMinutes: 10,
    });

    expect(times).toEqual([]);
  });
});

describe('findNextInterviewReminder', () => {
  it.each([
    ['2027-01-07T10:00:00Z', '2027-01-15T10:00:00.000Z'],
    ['2027-01-15T10:00:00Z', '2027-01-16T09:00:00.000Z'],
    ['2027-01-16T09:00:00Z', undefined],
  ])('at %s returns %s', (now, expected) => {
    const reminderTime = findNextInterviewReminder('2027-01-16T10:00:00Z', new Date(now));

    expect(reminderTime?.toISOString()).toBe(expected);
  });
});
