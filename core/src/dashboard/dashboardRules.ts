import type { AttendanceCounts } from '../attendance/attendanceApi';
import { calculateAttendanceRate } from '../attendance/attendanceRules';
import type { TeachingSchool, TeachingSection } from '../attendance/teachingSchool';
import { isSectionMeetingDate, listEnrolledStudents } from '../attendance/teachingSchoolRules';
import { findGrade, sortGrades, type Grade } from '../exams/gradeRules';
import {
  addCalendarDays,
  getMonthRange,
  getWeekRange,
  type CalendarDate,
  type DateRange,
} from '../time/calendarDate';
import type {
  DashboardPeriod,
  GradeFrequency,
  ScoreFrequency,
  TrendInterval,
} from './dashboardApi';

const ALL_DATES: DateRange = { startDate: '1900-01-01', endDate: '2999-12-31' };

/** A week starts on Monday. A year is the last twelve months, because school years differ. */
export function getDashboardRange(period: DashboardPeriod, today: CalendarDate): DateRange {
  switch (period) {
    case 'general':
      return ALL_DATES;
    case 'today':
      return { startDate: today, endDate: today };
    case 'week':
      return getWeekRange(today);
    case 'month':
      return getMonthRange(today);
    case 'year':
      return { ...getMonthRange(today), startDate: getMonthRange(today, -11).startDate };
  }
}

/** The period before. For today it is the same day last week, since many schools meet weekly. */
export function getComparisonRange(
  period: DashboardPeriod,
  today: CalendarDate,
): DateRange | undefined {
  if (period === 'general') {
    return undefined;
  }
  const { startDate } = getDashboardRange(period, today);
  return getDashboardRange(period, addCalendarDays(startDate, period === 'today' ? -7 : -1));
}

export function getTrendInterval(period: DashboardPeriod): TrendInterval {
  return period === 'general' || period === 'year' ? 'month' : 'day';
}

/** The difference between the two rates as they are displayed, in whole percentage points. */
export function calculateRateChange(
  counts: AttendanceCounts,
  previousCounts: AttendanceCounts,
): number | null {
  const rate = calculateAttendanceRate(counts);
  const previousRate = calculateAttendanceRate(previousCounts);
  return rate === null || previousRate === null
    ? null
    : Math.round(rate * 100) - Math.round(previousRate * 100);
}

export function countMarksByGrade(
  scoreFrequencies: readonly ScoreFrequency[],
  maxMarks: number,
  grades: readonly Grade[],
): GradeFrequency[] {
  const markCounts = new Map<Grade | undefined, number>();
  for (const { score, markCount } of scoreFrequencies) {
    const grade = findGrade({ score, maxMarks, grades });
    markCounts.set(grade, (markCounts.get(grade) ?? 0) + markCount);
  }
  return sortGrades(grades).map(grade => ({
    letter: grade.letter,
    markCount: markCounts.get(grade) ?? 0,
  }));
}

/** The sections that have students and meet on `date`, and have neither a daily nor a subject register. */
export function listSectionsWithoutRegister(
  school: TeachingSchool,
  date: CalendarDate,
): TeachingSection[] {
  const takenRegisters = school.takenRegisters.filter(register => register.date === date);
  return school.sections.filter(
    section =>
      isSectionMeetingDate(school, section.id, date) &&
      listEnrolledStudents(section, date).length > 0 &&
      !takenRegisters.some(register => register.sectionId === section.id),
  );
}
