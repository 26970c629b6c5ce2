import { findHoliday, getWeekday, listDates, type CalendarDate, type Term } from '@riwaq/core';
import { insertAttendanceHistory } from './insertAttendanceHistory';
import {
  getSeedSectionId,
  getSeedSubjectId,
  getSeedTerms,
  listSeedHolidays,
  listSeedTeachingWeekdays,
  SEED_SECTIONS,
} from './schoolList';
import type { SeedContext } from './seedContext';

function listPastTeachingDates(term: Term, today: CalendarDate): CalendarDate[] {
  const weekdays = listSeedTeachingWeekdays(today);
  const holidays = listSeedHolidays(today);
  return listDates(term).filter(
    date => date < today && weekdays.includes(getWeekday(date)) && !findHoliday(holidays, date),
  );
}

/** The teacher login has taken none of today's registers. */
export async function seedAttendance({ client, today }: SeedContext): Promise<void> {
  const { past, current } = getSeedTerms(today);
  const sectionIds = SEED_SECTIONS.map(section => section.id);
  const teacherLoginSectionIds = [
    getSeedSectionId('Hifz 2'),
    getSeedSectionId('Hifz 1', 'Section B'),
  ];

  await insertAttendanceHistory(client, {
    sectionIds,
    subjectId: null,
    dates: [past, current].flatMap(term => listPastTeachingDates(term, today)),
  });
  await insertAttendanceHistory(client, {
    sectionIds: [getSeedSectionId('Hifz 1'), getSeedSectionId('Hifz 1', 'Section B')],
    subjectId: getSeedSubjectId('Hifz 1', 'Tajwid'),
    dates: listPastTeachingDates(current, today),
  });
  await insertAttendanceHistory(client, {
    sectionIds: sectionIds.filter(id => !teacherLoginSectionIds.includes(id)),
    subjectId: null,
    dates: [today],
  });
}
