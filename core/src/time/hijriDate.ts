import { gregorianToHijri } from '@tabby_ai/hijri-converter';
import { addCalendarDays, getDateParts, type CalendarDate, type DateParts } from './calendarDate';

const RAMADAN_MONTH = 9;

/** The Umm al-Qura date, moved by a mosque's moon-sighting `offsetDays`. */
export function toHijriDate(date: CalendarDate, offsetDays = 0): DateParts {
  return gregorianToHijri(getDateParts(addCalendarDays(date, offsetDays)));
}

export function isRamadan(date: CalendarDate, offsetDays = 0): boolean {
  return toHijriDate(date, offsetDays).month === RAMADAN_MONTH;
}
