import {
  formatCalendarDate,
  formatSectionName,
  type AttendanceStatus,
  type Language,
  type NamedRegister,
} from '@riwaq/core';
import type { Tone } from '../../../constants/theme';
import { joinDetails } from '../../../utils/joinDetails';

const GOOD_RATE = 0.9;
const FAIR_RATE = 0.8;

export const STATUS_TONES: Record<AttendanceStatus, Tone> = {
  present: 'success',
  absent: 'danger',
  late: 'warning',
  excused: 'info',
};

export function getRateTone(rate: number | null): Tone {
  if (rate === null) {
    return 'neutral';
  }
  if (rate >= GOOD_RATE) {
    return 'success';
  }
  return rate >= FAIR_RATE ? 'warning' : 'danger';
}

/** "Hifz 2 · Section A · Tajwid · Thu 7 January" */
export function describeRegister(register: NamedRegister, language: Language): string {
  return joinDetails(
    formatSectionName(register),
    register.subjectName,
    formatCalendarDate(register.date, 'weekdayShortDayMonth', language),
  );
}
