import {
  countDaysBetween,
  formatCalendarDate,
  formatHijriDate,
  formatRecordDate,
  formatWallClockTime,
  getZonedDate,
  getZonedTime,
  INTL_LOCALES,
  isDistantDate,
  isolateText,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  toLatinNumerals,
  type CalendarDate,
  type Clock,
  type DateStyle,
  type Language,
  type TimeFormat,
  type WallClockTime,
  type YearlessDateStyle,
} from '@riwaq/core';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useAppServices } from '../platform/appServices';
import { useAppSelector } from '../store/storeHooks';
import { useLanguage } from './useLanguage';

export interface Formatters {
  language: Language;
  timeFormat: TimeFormat;
  /** 19:30 or 7:30 pm */
  formatTime(time: WallClockTime): string;
  formatDate(date: CalendarDate, style?: DateStyle): string;
  /** 7 January, or 7 January 2026 for a date that is more than half a year away. */
  formatRecordDate(date: CalendarDate, style?: YearlessDateStyle): string;
  formatHijriDate(date: CalendarDate, offsetDays: number): string;
  /** Yesterday, Today, Tomorrow, or the date in `style`. A distant date has its year. */
  formatRelativeDate(date: CalendarDate, today: CalendarDate, style?: DateStyle): string;
  /** Tomorrow, 19:30 */
  formatInstant(instant: string, timeZone: string): string;
  /** 2 hours ago */
  formatElapsedTime(instant: string): string;
  /** 1,284.5 */
  formatNumber(value: number): string;
  /** 0.6 km */
  formatDistance(distanceKm: number): string;
}

const RELATIVE_DATE_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;
const NUMBER_FORMATS: Record<Language, Intl.NumberFormat> = {
  en: new Intl.NumberFormat(INTL_LOCALES.en),
  ar: new Intl.NumberFormat(INTL_LOCALES.ar),
};

function formatElapsedMinutes(minuteCount: number): string {
  if (minuteCount < 1) {
    return t('common.justNow');
  }
  if (minuteCount < 60) {
    return t('common.minutesAgo', { count: Math.floor(minuteCount) });
  }
  return minuteCount < MINUTES_PER_DAY
    ? t('common.hoursAgo', { count: Math.floor(minuteCount / 60) })
    : t('common.daysAgo', { count: Math.floor(minuteCount / MINUTES_PER_DAY) });
}

function createFormatters(language: Language, timeFormat: TimeFormat, clock: Clock): Formatters {
  const formatters: Formatters = {
    language,
    timeFormat,
    formatTime(time) {
      const text = formatWallClockTime(time, timeFormat, language);
      // Numeric text is laid out left to right, which would put an Arabic "am" or "pm" first.
      return language === 'ar' && timeFormat === '12h' ? isolateText(text) : text;
    },
    formatDate: (date, style = 'dayMonth') => formatCalendarDate(date, style, language),
    formatRecordDate: (date, style = 'dayMonth') =>
      formatRecordDate(date, getZonedDate(clock.getNow(), 'UTC'), style, language),
    formatHijriDate: (date, offsetDays) => formatHijriDate(date, offsetDays, language),
    formatRelativeDate(date, today, style = 'weekdayShortDayMonth') {
      const key = RELATIVE_DATE_KEYS[countDaysBetween(today, date) + 1];
      return key
        ? t(key)
        : formatters.formatDate(date, isDistantDate(date, today) ? 'dayMonthYear' : style);
    },
    formatInstant: (instant, timeZone) =>
      t('common.dateAndTime', {
        date: formatters.formatRelativeDate(
          getZonedDate(new Date(instant), timeZone),
          getZonedDate(clock.getNow(), timeZone),
        ),
        time: formatters.formatTime(getZonedTime(new Date(instant), timeZone)),
      }),
    formatElapsedTime: instant =>
      formatElapsedMinutes(
        (clock.getNow().getTime() - Date.parse(instant)) / MILLISECONDS_PER_MINUTE,
      ),
    formatNumber: value => toLatinNumerals(NUMBER_FORMATS[language].format(value)),
    formatDistance: distanceKm =>
      t('common.kilometres', {
        distance:
          distanceKm < 10 ? distanceKm.toFixed(1) : formatters.formatNumber(Math.round(distanceKm)),
      }),
  };
  return formatters;
}

export function useFormatters(): Formatters {
  const { clock, locale } = useAppServices();
  const language = useLanguage();
  const timeFormat = useAppSelector(state => state.settings.timeFormat);
  return useMemo(
    () =>
      createFormatters(
        language,
        timeFormat === 'system' ? locale.getTimeFormat() : timeFormat,
        clock,
      ),
    [language, timeFormat, locale, clock],
  );
}
