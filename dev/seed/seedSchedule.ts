import { addCalendarDays } from '@riwaq/core';
import {
  getSeedTerms,
  listSeedTeachingWeekdays,
  SEED_SECTIONS,
  SEED_SUBJECTS,
  SEED_TEACHERS,
} from './schoolList';
import type { SeedContext } from './seedContext';
import { insertSchoolRows } from './seedSchool';

const SATURDAY = 6;
const EVENING_PERIODS = [
  ['16:30', '17:15'],
  ['17:15', '18:00'],
  ['18:15', '19:00'],
];
const WEEKEND_PERIODS = [
  ['10:00', '10:50'],
  ['11:00', '11:50'],
  ['12:00', '12:50'],
];

/** Each section's subject in each period. No teacher appears twice in a column. */
const SUBJECT_NAMES_BY_SECTION: Record<string, (string | null)[]> = {
  'Qaida 1 Section A': ['Qaida', 'Duas and manners', 'Qaida'],
  'Qaida 1 Section B': ['Duas and manners', 'Qaida', null],
  'Nazirah Section A': ['Recitation', 'Tajwid', 'Recitation'],
  'Hifz 1 Section A': ['Hifz', 'Arabic', 'Tajwid'],
  'Hifz 1 Section B': [null, 'Tajwid', 'Hifz'],
  'Hifz 2 Section A': ['Hifz', null, 'Arabic'],
  'Senior studies Section A': ['Arabic', 'Hadith', 'Sirah'],
};

/** Subjects taught in a short fourth period. */
const CLOSING_SUBJECT_NAMES: Record<string, string> = {
  'Hifz 1 Section B': 'Arabic',
  'Hifz 2 Section A': 'Tajwid',
};
const EVENING_CLOSING_PERIOD = ['19:00', '19:30'];
const WEEKEND_CLOSING_PERIOD = ['13:30', '14:00'];

function listSlotRows(termId: string, weekday: number): Record<string, unknown>[] {
  const periods =
    weekday >= SATURDAY
      ? [...WEEKEND_PERIODS, WEEKEND_CLOSING_PERIOD]
      : [...EVENING_PERIODS, EVENING_CLOSING_PERIOD];
  // Rotating every section's subjects by the same offset varies the days and adds no clash.
  const offset = weekday % EVENING_PERIODS.length;

  return SEED_SECTIONS.flatMap(({ id, classId, className, sectionName }) => {
    const sectionKey = `${className} ${sectionName}`;
    const names = SUBJECT_NAMES_BY_SECTION[sectionKey] ?? [];
    const dayNames = [
      ...names.slice(offset),
      ...names.slice(0, offset),
      CLOSING_SUBJECT_NAMES[sectionKey],
    ];
    return periods.flatMap(([startTime, endTime], index) =>
      SEED_SUBJECTS.filter(
        subject => subject.classId === classId && subject.name === dayNames[index],
      ).map(subject => ({
        term_id: termId,
        section_id: id,
        subject_id: subject.id,
        teacher_id: subject.teacherId,
        weekday,
        start_time: startTime,
        end_time: endTime,
      })),
    );
  });
}

const DELEGATIONS = [
  ['zubair', 'idris', -1, 4, 'Away for Umrah. Hifz 2 have reached the rules of madd.'],
  ['asma', 'nusayba', 10, 12, 'On a safeguarding course.'],
  ['harun', 'salman', -32, -29, ''],
] as const;

/** The next term has no timetable yet, and the teacher login is a substitute today. */
export async function seedSchedule(context: SeedContext): Promise<void> {
  const { today } = context;
  const { past, current } = getSeedTerms(today);
  await insertSchoolRows(
    context,
    'schedule_slots',
    [past, current].flatMap(term =>
      listSeedTeachingWeekdays(today).flatMap(weekday => listSlotRows(term.id, weekday)),
    ),
  );
  await insertSchoolRows(
    context,
    'delegations',
    DELEGATIONS.map(([absentTeacher, substitute, startOffset, endOffset, note]) => ({
      absent_teacher_id: SEED_TEACHERS[absentTeacher].id,
      substitute_id: SEED_TEACHERS[substitute].id,
      start_date: addCalendarDays(today, startOffset),
      end_date: addCalendarDays(today, endOffset),
      note,
    })),
  );
}
