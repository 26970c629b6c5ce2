import type { TermSchedule } from '../schedule/scheduleApi';
import type { SchoolCalendar } from '../schedule/scheduleRules';
import type { SectionName } from '../school/schoolApi';
import type { RosterStudent } from '../students/studentApi';
import type { CalendarDate } from '../time/calendarDate';
import type { RegisterKey } from './attendanceApi';

/** How many days before a download the offline rosters are still complete. */
export const OFFLINE_REGISTER_DAY_COUNT = 31;

export interface EnrolledStudent extends RosterStudent {
  joinedOn: CalendarDate;
  /** Exclusive. */
  leftOn: CalendarDate | null;
}

export interface TeachingSection extends SectionName {
  id: string;
  classTeacherId: string | null;
  subjects: { id: string; name: string; teacherId: string | null }[];
  students: EnrolledStudent[];
}

/** What a device stores to take a register offline. It holds no contact, medical or attendance data. */
export interface TeachingSchool extends SchoolCalendar, TermSchedule {
  organizationId: string;
  timeZone: string;
  userId: string;
  isAdmin: boolean;
  teachingWeekdays: number[];
  /** The first date for which the sections list all of their students. */
  startDate: CalendarDate;
  /** The sections whose roster the user could read at the time of the download. */
  sections: TeachingSection[];
  /** The registers already taken on the date of the download. */
  takenRegisters: RegisterKey[];
}
