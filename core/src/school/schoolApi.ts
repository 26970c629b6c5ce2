import type { Role } from '../organizations/organizationTypes';
import type { DateRange } from '../time/calendarDate';
import type { SectionRights } from './sectionRights';

export const SCHOOL_PATHS = {
  structure: '/organizations/:organizationId/school',
  settings: '/organizations/:organizationId/school/settings',
  term: '/organizations/:organizationId/terms/:id',
  holiday: '/organizations/:organizationId/holidays/:id',
  programs: '/organizations/:organizationId/programs',
  program: '/organizations/:organizationId/programs/:id',
  class: '/organizations/:organizationId/classes/:id',
  section: '/organizations/:organizationId/sections/:id',
  subject: '/organizations/:organizationId/subjects/:id',
} as const;

export const SCHOOL_STAFF_ROLES: readonly Role[] = ['school_admin', 'teacher'];
export const FAMILY_ROLES = ['parent', 'student'] as const;
export type FamilyRole = (typeof FAMILY_ROLES)[number];
export const SCHOOL_ROLES: readonly Role[] = [...SCHOOL_STAFF_ROLES, ...FAMILY_ROLES];

export const MAX_CLASS_CAPACITY = 2000;

// prettier-ignore
export const SCHOOL_CURRENCIES = [
  'AED', 'AUD', 'BDT', 'BHD', 'CAD', 'CHF', 'DKK', 'DZD', 'EGP', 'EUR', 'GBP', 'GHS', 'IDR', 'INR',
  'JOD', 'JPY', 'KES', 'KWD', 'LKR', 'MAD', 'MYR', 'NGN', 'NOK', 'NZD', 'OMR', 'PKR', 'QAR', 'SAR',
  'SEK', 'SGD', 'TND', 'TRY', 'TZS', 'USD', 'XOF', 'ZAR',
] as const;

export interface SchoolSettings {
  /** An ISO 4217 code. */
  currency: string;
  /** ISO weekdays, ascending: 1 is Monday. */
  teachingWeekdays: number[];
}

export interface Term extends DateRange {
  id: string;
  name: string;
}

export interface Holiday extends DateRange {
  id: string;
  name: string;
}

export interface Program {
  id: string;
  name: string;
  description: string;
  isAcceptingApplications: boolean;
}

export interface PublicProgram extends Program {
  subjectNames: string[];
}

export interface SchoolClass {
  id: string;
  name: string;
  programId: string | null;
  /** Applies to each of the class's sections. */
  capacity: number;
}

export interface SectionName {
  className: string;
  sectionName: string;
}

export interface SchoolSection extends SectionName {
  id: string;
  classId: string;
  classTeacherId: string | null;
  capacity: number;
  /** Active students. */
  studentCount: number;
  /** What the caller may do in it today. */
  rights: SectionRights;
}

/** Taught in every section of its class. */
export interface Subject {
  id: string;
  classId: string;
  name: string;
  teacherId: string | null;
  syllabus: string;
  author: string;
}

export interface Teacher {
  /** The teacher's user id. */
  id: string;
  name: string;
}

/** Terms and holidays are in date order and the rest in name order. Archived records are left out. */
export interface SchoolStructure extends SchoolSettings {
  /** False while `currency` and `teachingWeekdays` are the defaults. */
  hasSavedSettings: boolean;
  /** Counts students who have left, too. */
  hasStudentRecords: boolean;
  terms: Term[];
  holidays: Holiday[];
  programs: Program[];
  classes: SchoolClass[];
  sections: SchoolSection[];
  /** Closed sections that once had students, for past registers and reports. */
  archivedSections: SchoolSection[];
  subjects: Subject[];
  teachers: Teacher[];
}
