import { toLatinDigits } from '../locale/toLatinDigits';
import type { DailyTime } from '../prayer/prayerTypes';
import { MINUTES_PER_DAY, toWallClockTime, type WallClockTime } from '../time/wallClockTime';

/** A date before the time, a note in brackets, a footnote mark or a unit. */
const DECORATION_PATTERN = /^\d{4}-\d\d-\d\d[t ]|\([^()]*\)|[*']|(uhr|hrs)$/g;
const DAY_PERIOD_PATTERN = /([ap]\.?m?\.?|ص|م)$/;
const MAX_TEXT_LENGTH = 40;

/** Without AM or PM, an hour from this one to 11 is in the afternoon. */
const FIRST_AFTERNOON_HOURS: Record<DailyTime, number> = {
  fajr: Infinity,
  sunrise: Infinity,
  dhuhr: 1,
  asr: 1,
  maghrib: 1,
  isha: 3,
};

function splitHourAndMinute(text: string): [hour: number, minute: number] | null {
  const match =
    /^(\d{1,2})[:h](\d\d)(?::\d\d(?:\.\d+)?)?$/.exec(text) ??
    /^(\d{1,2})[.,٫](\d\d?)$/.exec(text) ??
    /^(\d{1,2})(\d\d)?h?$/.exec(text);
  // A spreadsheet drops the trailing zeros of 12.20 and 5.00.
  return match ? [Number(match[1]), Number((match[2] ?? '').padEnd(2, '0'))] : null;
}

function inferHour(hour: number, name: DailyTime): number {
  if (hour === 12) {
    return name === 'fajr' || name === 'isha' ? 0 : 12;
  }
  const isLateMorning = (name === 'dhuhr' || name === 'asr') && hour >= 10;
  return hour >= FIRST_AFTERNOON_HOURS[name] && hour < 12 && !isLateMorning ? hour + 12 : hour;
}

/** An unformatted time cell is a fraction of a day, but an Isha of 0.20 is just after midnight. */
function isDayFraction(text: string, name: DailyTime): boolean {
  return /^0\.\d+$/.test(text) && !(name === 'isha' && /^0\.[0-5]\d?$/.test(text));
}

/**
 * Reads `05:45`, `5:45 pm`, `545`, `5h45` or `5.45`, or returns null. Without AM or PM, `name`
 * decides: `545` is 05:45 for Fajr and 17:45 for Maghrib.
 */
export function parseTimeText(text: string, name: DailyTime): WallClockTime | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const compactText = toLatinDigits(text.normalize('NFKC'))
    .toLowerCase()
    .replace(DECORATION_PATTERN, '')
    .replace(/\s/g, '');
  if (isDayFraction(compactText, name)) {
    return toWallClockTime(Math.round(Number(compactText) * MINUTES_PER_DAY));
  }

  const parts = splitHourAndMinute(compactText.replace(DAY_PERIOD_PATTERN, ''));
  if (!parts || parts[0] > 24 || parts[1] > 59) {
    return null;
  }
  const [hour, minute] = parts;
  const dayPeriod = DAY_PERIOD_PATTERN.exec(compactText)?.[0];
  if (!dayPeriod) {
    return toWallClockTime(inferHour(hour, name) * 60 + minute);
  }
  const isMorning = /^[aص]/.test(dayPeriod);
  if (isMorning && hour > 12) {
    return null;
  }
  return toWallClockTime(((hour % 12) + (isMorning ? 0 : 12)) * 60 + minute);
}
