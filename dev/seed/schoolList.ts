import {
  addCalendarDays,
  getDateParts,
  getWeekday,
  type CalendarDate,
  type Holiday,
  type Term,
} from '@riwaq/core';
import { createSeedId } from './seedIds';
import { TEST_LOGINS, type TestLogin } from './testLogins';

export function createSchoolLogin(name: string): TestLogin {
  const email = `${name.toLowerCase().replaceAll(' ', '.')}@noor.riwaq.test`;
  return { id: createSeedId(email), email, name };
}

export const SEED_TEACHERS = {
  idris: TEST_LOGINS.teacher,
  hafsa: createSchoolLogin('Hafsa Noor'),
  salman: createSchoolLogin('Salman Qureshi'),
  nusayba: createSchoolLogin('Nusayba Warsame'),
  harun: createSchoolLogin('Harun Demir'),
  asma: createSchoolLogin('Asma Chowdhury'),
  zubair: createSchoolLogin('Zubair Patel'),
};

type TeacherName = keyof typeof SEED_TEACHERS;

function createProgram(
  name: string,
  description: string,
): { id: string; name: string; description: string } {
  return { id: createSeedId(`program ${name}`), name, description };
}

export const SEED_PROGRAMS = {
  reading: createProgram(
    'Quran reading',
    'From the first letters to fluent recitation, for ages 5 to 10.',
  ),
  hifz: createProgram(
    'Hifz',
    'Memorisation for fluent readers aged 9 and over. Every child recites to a teacher at every lesson.',
  ),
  studies: createProgram(
    'Islamic studies and Arabic',
    'Belief, worship, the Prophet’s life and Quranic Arabic, for ages 12 to 16.',
  ),
};

interface ClassPlan {
  name: string;
  program: keyof typeof SEED_PROGRAMS;
  capacity: number;
  minAge: number;
  sections: [name: string, classTeacher: TeacherName, studentCount: number][];
  subjects: [name: string, teacher: TeacherName, syllabus: string, author: string][];
}

const CLASS_PLANS: ClassPlan[] = [
  {
    name: 'Qaida 1',
    program: 'reading',
    capacity: 18,
    minAge: 5,
    sections: [
      ['Section A', 'hafsa', 16],
      ['Section B', 'asma', 14],
    ],
    subjects: [
      ['Qaida', 'hafsa', 'Letters, vowels and joining: lessons 1 to 12.', 'Nur Muhammad Haqqani'],
      ['Duas and manners', 'asma', 'Twenty everyday duas, and how to make wudu.', ''],
    ],
  },
  {
    name: 'Nazirah',
    program: 'reading',
    capacity: 20,
    minAge: 7,
    sections: [['Section A', 'nusayba', 17]],
    subjects: [
      ['Recitation', 'nusayba', 'Juz 1 to 10, read aloud from the mushaf.', ''],
      ['Tajwid', 'salman', 'Points of articulation and the rules of nun sakinah.', ''],
    ],
  },
  {
    name: 'Hifz 1',
    program: 'hifz',
    capacity: 20,
    minAge: 9,
    sections: [
      ['Section A', 'salman', 19],
      ['Section B', 'zubair', 14],
    ],
    subjects: [
      ['Hifz', 'salman', 'Juz 30, with daily revision.', ''],
      ['Tajwid', 'idris', 'Tuhfat al-Atfal, memorised and applied.', 'Sulayman al-Jamzuri'],
      ['Arabic', 'harun', 'Madinah Arabic Reader, book 1.', 'V. Abdur Rahim'],
    ],
  },
  {
    name: 'Hifz 2',
    program: 'hifz',
    capacity: 20,
    minAge: 11,
    sections: [['Section A', 'idris', 18]],
    subjects: [
      ['Hifz', 'idris', 'Juz 27 to 29, with a weekly revision of juz 30.', ''],
      ['Tajwid', 'zubair', 'Al-Muqaddimah al-Jazariyyah, first half.', 'Ibn al-Jazari'],
      ['Arabic', 'harun', 'Madinah Arabic Reader, book 2.', 'V. Abdur Rahim'],
    ],
  },
  {
    name: 'Senior studies',
    program: 'studies',
    capacity: 24,
    minAge: 13,
    sections: [['Section A', 'harun', 22]],
    subjects: [
      ['Arabic', 'harun', 'Madinah Arabic Reader, book 3.', 'V. Abdur Rahim'],
      ['Hadith', 'nusayba', 'The Forty Hadith, numbers 1 to 20.', 'Imam an-Nawawi'],
      ['Sirah', 'asma', 'The Makkan years.', ''],
    ],
  },
];

export function getSeedClassId(className: string): string {
  return createSeedId(`class ${className}`);
}

export function getSeedSectionId(className: string, sectionName = 'Section A'): string {
  return createSeedId(`section ${className} ${sectionName}`);
}

export function getSeedSubjectId(className: string, subjectName: string): string {
  return createSeedId(`subject ${className} ${subjectName}`);
}

export const SEED_CLASSES = CLASS_PLANS.map(({ name, capacity, program }) => ({
  id: getSeedClassId(name),
  name,
  capacity,
  programId: SEED_PROGRAMS[program].id,
}));

/** The teacher login is the class teacher of Hifz 2. Hifz 1, Section A has 19 of 20 seats taken. */
export const SEED_SECTIONS = CLASS_PLANS.flatMap(({ name: className, minAge, sections }) =>
  sections.map(([sectionName, classTeacher, studentCount]) => ({
    id: getSeedSectionId(className, sectionName),
    classId: getSeedClassId(className),
    className,
    sectionName,
    classTeacherId: SEED_TEACHERS[classTeacher].id,
    studentCount,
    minAge,
  })),
);

export const SEED_SUBJECTS = CLASS_PLANS.flatMap(({ name: className, subjects }) =>
  subjects.map(([name, teacher, syllabus, author]) => ({
    id: getSeedSubjectId(className, name),
    classId: getSeedClassId(className),
    name,
    teacherId: SEED_TEACHERS[teacher].id,
    syllabus,
    author,
  })),
);

const SEASON_NAMES = ['Winter', 'Spring', 'Summer', 'Autumn'];

function getMonday(today: CalendarDate, weekOffset: number): CalendarDate {
  return addCalendarDays(today, weekOffset * 7 + 1 - getWeekday(today));
}

function createTerm(idName: string, startDate: CalendarDate): Term {
  const middleMonth = getDateParts(addCalendarDays(startDate, 52)).month;
  return {
    id: createSeedId(idName),
    name: `${SEASON_NAMES[Math.floor((middleMonth % 12) / 3)]} term`,
    startDate,
    endDate: addCalendarDays(startDate, 15 * 7 - 1),
  };
}

/** The current term began seven weeks before this week. */
export function getSeedTerms(today: CalendarDate): Record<'past' | 'current' | 'next', Term> {
  return {
    past: createTerm('past term', getMonday(today, -23)),
    current: createTerm('current term', getMonday(today, -7)),
    next: createTerm('next term', getMonday(today, 9)),
  };
}

export function listSeedHolidays(today: CalendarDate): Holiday[] {
  const plans = [
    ['Mid-term break', -2, 7],
    ['Staff training day', 3, 1],
  ] as const;
  return plans.map(([name, weekOffset, dayCount]) => ({
    id: createSeedId(name),
    name,
    startDate: getMonday(today, weekOffset),
    endDate: addCalendarDays(getMonday(today, weekOffset), dayCount - 1),
  }));
}

/** Monday, Tuesday, Thursday, Saturday and today's weekday, so that there are always classes today. */
export function listSeedTeachingWeekdays(today: CalendarDate): number[] {
  return [...new Set([1, 2, 4, 6, getWeekday(today)])].sort();
}
