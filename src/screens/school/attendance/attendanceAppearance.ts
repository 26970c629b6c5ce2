import {
  formatCalendarDate,
  formatSectionName,
  toAttendancePercentage,
  type AttendanceStatus,
  type Language,
  type NamedRegister,
} from '@riwaq/core';
import type { Tone } from '../../../constants/theme';
import { joinDetails } from '../../../utils/joinDetails';

const GOOD_PERCENTAGE = 90;
const FAIR_PERCENTAGE = 80;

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
  const percentage = toAttendancePercentage(rate);
  if (percentage >= GOOD_PERCENTAGE) {
    return 'success';
  }
  return percentage >= FAIR_PERCENTAGE ? 'warning' : 'danger';
}

/** "Hifz 2 · Section A · Tajwid · Thu 7 January" */
export function describeRegister(register: NamedRegister, language: Language): string {
  return joinDetails(
    formatSectionName(register),
    register.subjectName,
    formatCalendarDate(register.date, 'weekdayShortDayMonth', language),
  );
}
