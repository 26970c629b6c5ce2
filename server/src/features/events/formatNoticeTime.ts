import { formatCalendarDate, getZonedDate, getZonedTime, type Language } from '@riwaq/core';

/** "Thursday 7 January at 20:00" in each language. A notice is read later, so never "today". */
export function formatNoticeTime(instant: string, timeZone: string): Record<Language, string> {
  const date = getZonedDate(new Date(instant), timeZone);
  const time = getZonedTime(new Date(instant), timeZone);
  return {
    en: `${formatCalendarDate(date, 'weekdayDayMonth', 'en')} at ${time}`,
    ar: `${formatCalendarDate(date, 'weekdayDayMonth', 'ar')} الساعة ${time}`,
  };
}
