import { addCalendarDays, type CalendarDate, type DateRange } from '../time/calendarDate';
import { toHijriDate } from '../time/hijriDate';

export const PRAYER_OCCASIONS = ['taraweeh', 'eidAlFitr', 'eidAlAdha'] as const;
export type PrayerOccasion = (typeof PRAYER_OCCASIONS)[number];

const EID_DATES = { eidAlFitr: { month: 10, day: 1 }, eidAlAdha: { month: 12, day: 10 } };

function getNextEid(
  eid: keyof typeof EID_DATES,
  fromDate: CalendarDate,
  offsetDays: number,
): CalendarDate {
  for (let date = fromDate; ; date = addCalendarDays(date, 1)) {
    const { month, day } = toHijriDate(date, offsetDays);
    if (month === EID_DATES[eid].month && day === EID_DATES[eid].day) {
      return date;
    }
  }
}

/** The expected dates, which prefill the special prayer form. */
export function getNextOccasionRange(
  occasion: PrayerOccasion,
  today: CalendarDate,
  hijriOffsetDays: number,
): DateRange {
  if (occasion !== 'taraweeh') {
    const date = getNextEid(occasion, today, hijriOffsetDays);
    return { startDate: date, endDate: date };
  }
  // Taraweeh is prayed on the evening before each day of fasting.
  const lastFastDate = addCalendarDays(getNextEid('eidAlFitr', today, hijriOffsetDays), -1);
  const fastDayCount = toHijriDate(lastFastDate, hijriOffsetDays).day;
  return {
    startDate: addCalendarDays(lastFastDate, -fastDayCount),
    endDate: addCalendarDays(lastFastDate, -1),
  };
}
