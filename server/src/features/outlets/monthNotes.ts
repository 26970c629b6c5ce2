import {
  formatCalendarDate,
  getZonedDate,
  OUTLET_TEXTS,
  type Language,
  type PrayerDay,
  type PrayerTimetable,
} from '@riwaq/core';

/** The footnotes of a month table, which marks each calculated day with an asterisk. */
export function listMonthNotes(
  { updatedAt, timeZone }: PrayerTimetable,
  days: PrayerDay[],
  language: Language,
): string[] {
  const texts = OUTLET_TEXTS[language];
  const notes: string[] = [];
  if (days.some(day => day.source === 'calculated')) {
    notes.push(`* ${texts.calculatedNote}`);
  }
  if (updatedAt) {
    const updateDate = getZonedDate(new Date(updatedAt), timeZone);
    notes.push(texts.describeUpdate(formatCalendarDate(updateDate, 'dayMonthYear', language)));
  }
  return notes;
}
