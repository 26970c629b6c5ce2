import { countDaysBetween, type CalendarDate, type DateRange } from '../time/calendarDate';
import { toHijriDate } from '../time/hijriDate';
import type { WallClockTime } from '../time/wallClockTime';
import { INTL_LOCALES, type Language } from './language';
import { toLatinNumerals } from './toLatinDigits';

export const TIME_FORMATS = ['24h', '12h'] as const;

export type TimeFormat = (typeof TIME_FORMATS)[number];

const DATE_STYLES = {
  /** Thu */
  weekdayShort: { weekday: 'short' },
  /** Thursday */
  weekday: { weekday: 'long' },
  /** Jan */
  monthShort: { month: 'short' },
  /** January */
  month: { month: 'long' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** 7 Jan */
  dayMonthShort: { day: 'numeric', month: 'short' },
  /** 7 Jan 2027 */
  dayMonthShortYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 7 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 7 January 2027 */
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Thu 7 January */
  weekdayShortDayMonth: { weekday: 'short', day: 'numeric', month: 'long' },
  /** Thursday 7 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export type YearlessDateStyle = 'dayMonth' | 'dayMonthShort';

const HALF_YEAR_DAY_COUNT = 183;

const HIJRI_MONTH_NAMES: Record<Language, string[]> = {
  en: [
    'Muharram',
    'Safar',
    'Rabi’ al-Awwal',
    'Rabi’ al-Thani',
    'Jumada al-Ula',
    'Jumada al-Akhirah',
    'Rajab',
    'Sha’ban',
    'Ramadan',
    'Shawwal',
    'Dhul Qa’dah',
    'Dhul Hijjah',
  ],
  ar: [
    'محرم',
    'صفر',
    'ربيع الأول',
    'ربيع الآخر',
    'جمادى الأولى',
    'جمادى الآخرة',
    'رجب',
    'شعبان',
    'رمضان',
    'شوال',
    'ذو القعدة',
    'ذو الحجة',
  ],
};

const HIJRI_ERA_SUFFIXES: Record<Language, string> = { en: '', ar: '\u00A0هـ' };

const DAY_PERIOD_NAMES: Record<Language, { am: string; pm: string }> = {
  en: { am: 'am', pm: 'pm' },
  ar: { am: 'ص', pm: 'م' },
};

// Constructing an Intl.DateTimeFormat costs far more than using one.
const dateFormatCache = new Map<string, Intl.DateTimeFormat>();

export function formatCalendarDate(
  date: CalendarDate,
  style: DateStyle,
  language: Language,
): string {
  const cacheKey = `${language}:${style}`;
  let dateFormat = dateFormatCache.get(cacheKey);
  if (!dateFormat) {
    dateFormat = new Intl.DateTimeFormat(INTL_LOCALES[language], {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    dateFormatCache.set(cacheKey, dateFormat);
  }
  return toLatinNumerals(dateFormat.format(new Date(date)));
}

/** True more than half a year from `today`, where a date is ambiguous without its year. */
export function isDistantDate(date: CalendarDate, today: CalendarDate): boolean {
  return Math.abs(countDaysBetween(today, date)) > HALF_YEAR_DAY_COUNT;
}

/** Adds the year to a distant date. */
export function formatRecordDate(
  date: CalendarDate,
  today: CalendarDate,
  style: YearlessDateStyle,
  language: Language,
): string {
  return formatCalendarDate(date, isDistantDate(date, today) ? `${style}Year` : style, language);
}

/** "7 Jan – 29 Jan", or one date for a range of one day. */
export function formatShortDateRange(
  { startDate, endDate }: DateRange,
  language: Language,
): string {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map(date => formatCalendarDate(date, 'dayMonthShort', language)).join(' – ');
}

/** 29 Rajab */
export function formatHijriDayMonth(
  date: CalendarDate,
  offsetDays: number,
  language: Language,
): string {
  const { day, month } = toHijriDate(date, offsetDays);
  return `${day} ${HIJRI_MONTH_NAMES[language][month - 1]}`;
}

/** 29 Rajab 1448 */
export function formatHijriDate(
  date: CalendarDate,
  offsetDays: number,
  language: Language,
): string {
  const { year } = toHijriDate(date, offsetDays);
  return `${formatHijriDayMonth(date, offsetDays, language)} ${year}${HIJRI_ERA_SUFFIXES[language]}`;
}

export function formatWallClockTime(
  time: WallClockTime,
  timeFormat: TimeFormat,
  language: Language,
): string {
  if (timeFormat === '24h') {
    return time;
  }
  const hour = Number(time.slice(0, 2));
  const dayPeriod = DAY_PERIOD_NAMES[language][hour < 12 ? 'am' : 'pm'];
  return `${hour % 12 || 12}:${time.slice(3)}\u00A0${dayPeriod}`;
}

/** `H:mm:ss` until `target`, rounded up to a whole second and never negative. */
export function formatCountdown(now: Date, target: Date): string {
  const totalSeconds = Math.max(0, Math.ceil((target.getTime() - now.getTime()) / 1000));
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 3600)}:${minutes}:${seconds}`;
}
