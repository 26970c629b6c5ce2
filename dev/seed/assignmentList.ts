import {
  addCalendarDays,
  findHoliday,
  getSurah,
  getWeekday,
  isDateInRange,
  listDates,
  type Assignment,
  type CalendarDate,
  type Passage,
} from '@riwaq/core';
import {
  getSeedSectionId,
  getSeedSubjectId,
  getSeedTerms,
  listSeedHolidays,
  listSeedTeachingWeekdays,
  SEED_SECTIONS,
} from './schoolList';
import { createSeedId } from './seedIds';

export type SeedAssignment = Omit<
  Assignment,
  'organizationId' | 'className' | 'sectionName' | 'subjectName'
>;

/** Each surah from `firstSurah` to `lastSurah`, in equal parts of at most `maxAyahCount` ayahs. */
export function splitSurahs(
  firstSurah: number,
  lastSurah: number,
  maxAyahCount: number,
): Passage[] {
  const surahs = Array.from(
    { length: lastSurah - firstSurah + 1 },
    (_, index) => firstSurah + index,
  );
  return surahs.flatMap(surah => {
    const { ayahCount } = getSurah(surah);
    const partCount = Math.ceil(ayahCount / maxAyahCount);
    return Array.from({ length: partCount }, (_, index) => ({
      surah,
      ayahFrom: Math.floor((index * ayahCount) / partCount) + 1,
      ayahTo: Math.floor(((index + 1) * ayahCount) / partCount),
    }));
  });
}

/** Each class's daily lessons, ending with today's. Hifz 2 has covered juz 28 to 30 and begun 27. */
const DAILY_PASSAGES: Record<string, Passage[]> = {
  Nazirah: splitSurahs(2, 2, 6).slice(0, 28),
  'Hifz 1': splitSurahs(78, 88, 12),
  'Hifz 2': [
    ...splitSurahs(78, 114, 50).reverse(),
    ...splitSurahs(67, 77, 31),
    ...splitSurahs(58, 66, 12),
    ...splitSurahs(56, 57, 25),
    { surah: 67, ayahFrom: 1, ayahTo: 12 },
  ],
};

const WEEKLY_HOMEWORK: [className: string, subject: string, describe: (week: number) => string][] =
  [
    ['Qaida 1', 'Qaida', week => `Read lesson ${week} aloud three times at home.`],
    ['Nazirah', 'Tajwid', week => `Find five examples of nun sakinah on page ${week + 2}.`],
    ['Hifz 1', 'Tajwid', week => `Learn lines ${week * 3 - 2} to ${week * 3} of Tuhfat al-Atfal.`],
    ['Hifz 2', 'Arabic', week => `Lesson ${week}: learn the new words and do exercises 1 to 3.`],
    ['Senior studies', 'Hadith', week => `Memorise hadith ${week} with its meaning.`],
  ];

/** The id of a section's daily Quran lesson. */
export function getSeedLessonId(sectionId: string, dueDate: CalendarDate): string {
  return createSeedId(`daily lesson ${sectionId} ${dueDate}`);
}

function listTeachingDates(today: CalendarDate, endDate: CalendarDate): CalendarDate[] {
  const { past, current } = getSeedTerms(today);
  const weekdays = listSeedTeachingWeekdays(today);
  const holidays = listSeedHolidays(today);
  return listDates({ startDate: past.startDate, endDate }).filter(
    date =>
      weekdays.includes(getWeekday(date)) &&
      [past, current].some(term => isDateInRange(date, term)) &&
      !findHoliday(holidays, date),
  );
}

function createLesson(sectionId: string, dueDate: CalendarDate, passage: Passage): SeedAssignment {
  return {
    id: getSeedLessonId(sectionId, dueDate),
    sectionId,
    cycle: 'daily',
    kind: 'quran',
    passage,
    subjectId: null,
    description: '',
    fullMarks: 10,
    deductPerMistake: 0.5,
    dueDate,
  };
}

function listDailyLessons(today: CalendarDate): SeedAssignment[] {
  const dates = listTeachingDates(today, today);
  return SEED_SECTIONS.flatMap(({ id, className }) => {
    const passages = DAILY_PASSAGES[className] ?? [];
    return passages.flatMap((passage, index) => {
      const dueDate = dates.at(index - passages.length);
      return dueDate ? [createLesson(id, dueDate, passage)] : [];
    });
  });
}

/** Due on each Saturday of the current term, up to the next one. */
function listWeeklyAssignments(today: CalendarDate): SeedAssignment[] {
  const saturdays = listTeachingDates(today, addCalendarDays(today, 7)).filter(
    date => getWeekday(date) === 6 && date >= getSeedTerms(today).current.startDate,
  );
  const homework = WEEKLY_HOMEWORK.flatMap(([className, subjectName, describe]) =>
    SEED_SECTIONS.filter(section => section.className === className).flatMap(section =>
      saturdays.map((dueDate, index): SeedAssignment => ({
        id: createSeedId(`homework ${section.id} ${dueDate}`),
        sectionId: section.id,
        cycle: 'weekly',
        kind: 'standard',
        passage: null,
        subjectId: getSeedSubjectId(className, subjectName),
        description: describe(index + 1),
        fullMarks: 20,
        deductPerMistake: 1,
        dueDate,
      })),
    ),
  );
  const lesson = createLesson(getSeedSectionId('Hifz 2'), saturdays.at(-1) ?? today, {
    surah: 55,
    ayahFrom: 1,
    ayahTo: 25,
  });
  return [...homework, { ...lesson, cycle: 'weekly' }];
}

export function listSeedAssignments(today: CalendarDate): SeedAssignment[] {
  return [...listDailyLessons(today), ...listWeeklyAssignments(today)];
}
