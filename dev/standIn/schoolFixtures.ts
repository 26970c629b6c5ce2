import {
  matchesSearchQuery,
  SCHOOL_PATHS,
  STUDENT_PATHS,
  studentListQuerySchema,
  type Enrolment,
  type LinkedStudent,
  type Page,
  type SchoolSection,
  type SchoolStructure,
  type StudentSummary,
} from '@riwaq/core';
import { createSeedId } from '../seed/seedIds';
import { TEST_LOGINS } from '../seed/testLogins';
import type { StandInServer } from './standInServer';

export const SCHOOL_FIXTURE_IDS = {
  termId: createSeedId('fixture term'),
  programId: createSeedId('fixture program'),
  classId: createSeedId('fixture class'),
  sectionId: createSeedId('fixture section'),
  subjectId: createSeedId('fixture subject'),
};

const { termId, programId, classId, sectionId, subjectId } = SCHOOL_FIXTURE_IDS;

/** "Hifz 1 · Section A", in which the caller has every right. */
export function buildSection(overrides: Partial<SchoolSection> = {}): SchoolSection {
  return {
    id: sectionId,
    classId,
    className: 'Hifz 1',
    sectionName: 'Section A',
    classTeacherId: TEST_LOGINS.teacher.id,
    capacity: 20,
    studentCount: 3,
    rights: {
      canReadRoster: true,
      canTeach: true,
      canTakeDailyAttendance: true,
      recordableSubjectIds: [subjectId],
      readableSubjectIds: [subjectId],
    },
    ...overrides,
  };
}

export function buildSchool(overrides: Partial<SchoolStructure> = {}): SchoolStructure {
  const { id: teacherId, name: teacherName } = TEST_LOGINS.teacher;
  return {
    currency: 'GBP',
    teachingWeekdays: [1, 2, 4, 6],
    hasSavedSettings: true,
    hasStudentRecords: true,
    terms: [{ id: termId, name: 'Spring term', startDate: '2027-01-04', endDate: '2027-04-30' }],
    holidays: [],
    programs: [{ id: programId, name: 'Hifz', description: '', isAcceptingApplications: true }],
    classes: [{ id: classId, name: 'Hifz 1', programId, capacity: 20 }],
    sections: [buildSection()],
    archivedSections: [],
    subjects: [{ id: subjectId, classId, name: 'Tajwid', teacherId, syllabus: '', author: '' }],
    teachers: [{ id: teacherId, name: teacherName }],
    ...overrides,
  };
}

export function buildStudent(
  name: string,
  overrides: Partial<StudentSummary> = {},
): StudentSummary {
  return {
    id: createSeedId(`student ${name}`),
    name,
    status: 'active',
    dateOfBirth: '2015-03-14',
    classId,
    className: 'Hifz 1',
    sectionId,
    sectionName: 'Section A',
    ...overrides,
  };
}

export const STUDENT_FIXTURES = {
  aisha: buildStudent('Aisha Mansour'),
  bilal: buildStudent('Bilal Osman'),
  yusuf: buildStudent('Yusuf Mansour'),
};

/** Enrolled since 1 September 2026, unless `enrolment` says otherwise. */
export function buildLinkedStudent(
  student: StudentSummary,
  role: LinkedStudent['role'],
  enrolment: Partial<Enrolment> = {},
): LinkedStudent {
  const { className, sectionName } = student;
  return {
    ...student,
    role,
    enrolments: [
      {
        className,
        sectionName,
        joinedOn: '2026-09-01',
        leftOn: null,
        leaveReason: null,
        ...enrolment,
      },
    ],
  };
}

export interface SchoolFixtures {
  school: SchoolStructure;
  students: StudentSummary[];
  linkedStudents: LinkedStudent[];
}

export function addSchoolRoutes(
  server: StandInServer,
  { school, students, linkedStudents }: SchoolFixtures,
): void {
  server.addRoute('GET', SCHOOL_PATHS.structure, () => school);
  server.addRoute('GET', STUDENT_PATHS.linkedStudents, () => linkedStudents);
  server.addRoute('GET', STUDENT_PATHS.students, (request): Page<StudentSummary> => {
    const { query = '' } = studentListQuerySchema.parse(request.query);
    return {
      items: students.filter(({ name }) => matchesSearchQuery(name, query)),
      nextCursor: null,
    };
  });
}
