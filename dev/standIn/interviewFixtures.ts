import {
  toMinuteOfDay,
  toWallClockTime,
  type CalendarDate,
  type Interview,
  type InterviewSlot,
  type InterviewTime,
  type WallClockTime,
} from '@riwaq/core';
import { createSeedId, SEED_SCHOOL_ID } from '../seed/seedIds';
import { TEST_LOGINS } from '../seed/testLogins';
import { STUDENT_FIXTURES } from './schoolFixtures';

const TEACHER_AND_ROOM = {
  teacherId: TEST_LOGINS.teacher.id,
  teacherName: TEST_LOGINS.teacher.name,
  location: 'Room 2',
};

/** Ten minutes in London in winter, when its clocks show UTC. */
export function buildInterviewTime(date: CalendarDate, startTime: WallClockTime): InterviewTime {
  const endTime = toWallClockTime(toMinuteOfDay(startTime) + 10);
  return {
    date,
    startTime,
    endTime,
    startsAt: `${date}T${startTime}:00.000Z`,
    endsAt: `${date}T${endTime}:00.000Z`,
  };
}

/** On 16 January 2027. */
export function buildInterviewSlot(startTime: WallClockTime, isFree = true): InterviewSlot {
  return {
    ...TEACHER_AND_ROOM,
    ...buildInterviewTime('2027-01-16', startTime),
    id: createSeedId(`fixture slot ${startTime}`),
    isFree,
  };
}

/** About Aisha, confirmed for 10:00 on 16 January 2027. */
export function buildInterview(overrides: Partial<Interview> = {}): Interview {
  const { id: studentId, name: studentName, className, sectionName } = STUDENT_FIXTURES.aisha;
  return {
    ...TEACHER_AND_ROOM,
    ...buildInterviewTime('2027-01-16', '10:00'),
    id: createSeedId('fixture interview'),
    organizationId: SEED_SCHOOL_ID,
    status: 'confirmed',
    studentId,
    studentName,
    className,
    sectionName,
    parentName: TEST_LOGINS.parent.name,
    note: '',
    ...overrides,
  };
}
