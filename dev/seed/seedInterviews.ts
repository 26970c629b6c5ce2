import {
  addCalendarDays,
  findNextInterviewReminder,
  getWeekday,
  type CalendarDate,
  type InterviewStatus,
  type WallClockTime,
} from '@riwaq/core';
import { createPeriod } from '../../server/src/features/interviews/interviewPeriod';
import { getSeedSectionId, SEED_TEACHERS } from './schoolList';
import type { SeedContext } from './seedContext';
import { insertSchoolRows } from './seedSchool';
import { listSeedStudents, SEED_STUDENT_IDS, type SeedStudent } from './studentList';
import { TEST_LOGINS, type TestLogin } from './testLogins';

const SLOT_COUNT = 9;

const PARENTS_MORNING_PLANS = [
  { teacher: SEED_TEACHERS.idris, className: 'Hifz 2', bookedIndexes: [0, 1, 4] },
  { teacher: SEED_TEACHERS.harun, className: 'Senior studies', bookedIndexes: [2, 3, 5, 8] },
  { teacher: SEED_TEACHERS.salman, className: 'Hifz 1', bookedIndexes: [0, 3] },
  { teacher: SEED_TEACHERS.hafsa, className: 'Qaida 1', bookedIndexes: [1, 2, 6] },
  { teacher: SEED_TEACHERS.asma, className: 'Qaida 1', bookedIndexes: [4, 5] },
];

type SlotRow = {
  teacher_id: string;
  starts_at: string;
  ends_at: string;
  location: string;
};

function createSlotRow(
  teacher: TestLogin,
  date: CalendarDate,
  startTime: WallClockTime,
  index = 0,
): SlotRow {
  const period = createPeriod({ date, startTime, durationMinutes: 10 }, 'Europe/London', index);
  return {
    teacher_id: teacher.id,
    starts_at: period.startsAt,
    ends_at: period.endsAt,
    location: `Room ${Object.values(SEED_TEACHERS).indexOf(teacher) + 1}`,
  };
}

/** A parents' morning next Saturday week. Aisha has no booking, Yusuf a proposal, Zaynab a booking. */
export async function seedInterviews(context: SeedContext): Promise<void> {
  const { today, now } = context;
  const saturday = addCalendarDays(today, 13 - getWeekday(today));
  const students = listSeedStudents(today).filter(
    ({ status, family }) => status === 'active' && family.hasAccount,
  );
  const findStudent = (id: string): SeedStudent | undefined =>
    students.find(student => student.id === id);
  const listClassmates = (className: string): SeedStudent[] =>
    students.filter(
      ({ sectionId, family }) =>
        sectionId === getSeedSectionId(className) && family.mother !== TEST_LOGINS.parent,
    );

  function createInterviewRow(
    slot: SlotRow,
    student: SeedStudent | undefined,
    status: InterviewStatus,
    note = '',
  ): Record<string, unknown> {
    return {
      ...slot,
      student_id: student?.id,
      parent_id: status === 'proposed' ? null : student?.family.mother.id,
      status,
      note,
      next_reminder_at: findNextInterviewReminder(slot.starts_at, now) ?? null,
    };
  }

  const { idris, salman, hafsa } = SEED_TEACHERS;
  const hifzStudents = listClassmates('Hifz 2');
  const pastDate = addCalendarDays(saturday, -42);
  await insertSchoolRows(
    context,
    'interview_slots',
    PARENTS_MORNING_PLANS.flatMap(({ teacher }) =>
      Array.from({ length: SLOT_COUNT }, (_, index) =>
        createSlotRow(teacher, saturday, '10:00', index),
      ),
    ),
  );
  await insertSchoolRows(context, 'interviews', [
    ...PARENTS_MORNING_PLANS.flatMap(({ teacher, className, bookedIndexes }) =>
      bookedIndexes.map(index =>
        createInterviewRow(
          createSlotRow(teacher, saturday, '10:00', index),
          listClassmates(className)[index],
          'confirmed',
        ),
      ),
    ),
    ...[findStudent(SEED_STUDENT_IDS.aisha), ...hifzStudents.slice(0, 5)].map((student, index) =>
      createInterviewRow(
        createSlotRow(idris, pastDate, '10:00', index),
        student,
        index === 3 ? 'cancelled' : 'done',
      ),
    ),
    createInterviewRow(
      createSlotRow(idris, today, '19:10'),
      hifzStudents[6],
      'confirmed',
      'How can we help with revision at home?',
    ),
    createInterviewRow(createSlotRow(idris, today, '19:20'), hifzStudents[7], 'proposed'),
    createInterviewRow(
      createSlotRow(hafsa, saturday, '11:20'),
      findStudent(SEED_STUDENT_IDS.zaynab),
      'confirmed',
    ),
    createInterviewRow(
      createSlotRow(salman, addCalendarDays(today, 4), '19:10'),
      findStudent(SEED_STUDENT_IDS.yusuf),
      'proposed',
      'Yusuf has settled in well. I’d like to agree a revision plan with you.',
    ),
  ]);
}
