import type { ScheduleSlot } from '../schedule/scheduleApi';
import {
  isOccurrenceTaughtBy,
  listCoveredTeacherIds,
  listSlotOccurrences,
} from '../schedule/scheduleRules';
import type { SectionName } from '../school/schoolApi';
import { findHoliday } from '../school/schoolRules';
import { getSectionRights, type SectionRights } from '../school/sectionRights';
import { getWeekday, isDateInRange, type CalendarDate } from '../time/calendarDate';
import type { AttendanceSheet, RegisterKey } from './attendanceApi';
import { canRecordRegister } from './registerRights';
import type { EnrolledStudent, TeachingSchool, TeachingSection } from './teachingSchool';

/** A daily register or a lesson of the user's on one date. */
export interface TeachingClass extends SectionName {
  registerKey: RegisterKey;
  /** Null for a daily register. */
  slot: ScheduleSlot | null;
  /** True when the user takes it as a substitute. */
  isSubstitution: boolean;
  canRecord: boolean;
}

export function getTeachingRights(
  school: TeachingSchool,
  section: TeachingSection,
  date: CalendarDate,
): SectionRights {
  const { userId, isAdmin, substitutions } = school;
  const coveredTeacherIds = listCoveredTeacherIds(substitutions, userId, date);
  return getSectionRights({ userId, isAdmin, coveredTeacherIds }, section);
}

/** A section meets on the weekdays of its timetable or, without one, on the teaching weekdays. */
export function isSectionMeetingDate(
  school: TeachingSchool,
  sectionId: string,
  date: CalendarDate,
): boolean {
  const term = school.terms.find(candidate => isDateInRange(date, candidate));
  if (findHoliday(school.holidays, date) || (!term && school.terms.length > 0)) {
    return false;
  }
  const slots = school.slots.filter(
    slot => slot.termId === term?.id && slot.sectionId === sectionId,
  );
  const weekdays = slots.length > 0 ? slots.map(slot => slot.weekday) : school.teachingWeekdays;
  return weekdays.includes(getWeekday(date));
}

function listDailyRegisters(school: TeachingSchool, date: CalendarDate): TeachingClass[] {
  const { organizationId, userId } = school;
  const teacherIds = [userId, ...listCoveredTeacherIds(school.substitutions, userId, date)];
  return [...new Set(teacherIds)]
    .flatMap(teacherId => school.sections.filter(section => section.classTeacherId === teacherId))
    .filter(section => isSectionMeetingDate(school, section.id, date))
    .map(({ id, className, sectionName, classTeacherId }) => ({
      registerKey: { organizationId, sectionId: id, subjectId: null, date },
      className,
      sectionName,
      slot: null,
      isSubstitution: classTeacherId !== userId,
      canRecord: true,
    }));
}

function listTaughtSlots(school: TeachingSchool, date: CalendarDate): TeachingClass[] {
  const { organizationId, userId } = school;
  return listSlotOccurrences(school, date)
    .filter(slot => isOccurrenceTaughtBy(slot, userId))
    .map(slot => {
      const { sectionId, subjectId, className, sectionName } = slot;
      const section = school.sections.find(({ id }) => id === sectionId);
      return {
        registerKey: { organizationId, sectionId, subjectId, date },
        className,
        sectionName,
        slot,
        isSubstitution: slot.teacherId !== userId,
        canRecord:
          section !== undefined &&
          canRecordRegister(getTeachingRights(school, section, date), subjectId),
      };
    });
}

/** The user's daily registers, then their lessons in time order. */
export function listTeachingClasses(school: TeachingSchool, date: CalendarDate): TeachingClass[] {
  return [...listDailyRegisters(school, date), ...listTaughtSlots(school, date)];
}

export function listEnrolledStudents(
  section: TeachingSection,
  date: CalendarDate,
): EnrolledStudent[] {
  return section.students.filter(
    ({ joinedOn, leftOn }) => joinedOn <= date && (leftOn === null || date < leftOn),
  );
}

/** A sheet with no records. Undefined unless `school` has its roster and the user may record it. */
export function buildOfflineSheet(
  school: TeachingSchool,
  key: RegisterKey,
): AttendanceSheet | undefined {
  const { sectionId, subjectId, date } = key;
  const section = school.sections.find(({ id }) => id === sectionId);
  if (
    !section ||
    date < school.startDate ||
    !canRecordRegister(getTeachingRights(school, section, date), subjectId)
  ) {
    return undefined;
  }
  return {
    ...key,
    className: section.className,
    sectionName: section.sectionName,
    subjectName: section.subjects.find(({ id }) => id === subjectId)?.name ?? null,
    holidayName: findHoliday(school.holidays, date)?.name ?? null,
    canRecord: true,
    rows: listEnrolledStudents(section, date).map(({ id, name }) => ({ id, name, record: null })),
  };
}
