import type { ReceivedApplication, StudentProfile } from '@riwaq/core';
import { createSeedId, SEED_SCHOOL_ID } from '../seed/seedIds';
import { TEST_LOGINS } from '../seed/testLogins';
import { SCHOOL_FIXTURE_IDS, STUDENT_FIXTURES } from './schoolFixtures';

const { aisha, yusuf } = STUDENT_FIXTURES;

/** Aisha, who moved up from Nazirah and shares her mother with Yusuf. */
export function buildStudentProfile(overrides: Partial<StudentProfile> = {}): StudentProfile {
  return {
    ...aisha,
    emergencyPhone: '07700 900100',
    medicalNote: 'Asthma',
    guardians: [
      {
        ...TEST_LOGINS.parent,
        phone: '07700 900100',
        relation: 'mother',
        children: [aisha, yusuf],
      },
    ],
    enrolments: [
      {
        className: 'Nazirah',
        sectionName: 'Section A',
        joinedOn: '2026-09-01',
        leftOn: '2027-01-04',
        leaveReason: 'moved',
      },
      {
        className: 'Hifz 1',
        sectionName: 'Section A',
        joinedOn: '2027-01-04',
        leftOn: null,
        leaveReason: null,
      },
    ],
    ...overrides,
  };
}

export function buildApplication(
  overrides: Partial<ReceivedApplication> = {},
): ReceivedApplication {
  return {
    id: createSeedId('fixture application'),
    organizationId: SEED_SCHOOL_ID,
    organizationName: 'Noor Academy',
    programId: SCHOOL_FIXTURE_IDS.programId,
    programName: 'Hifz',
    studentName: 'Ilyas Rahman',
    dateOfBirth: '2020-06-01',
    relation: 'mother',
    phone: '',
    note: '',
    status: 'submitted',
    decisionNote: '',
    submittedAt: '2027-01-06T10:00:00.000Z',
    applicantId: TEST_LOGINS.member.id,
    applicantName: TEST_LOGINS.member.name,
    applicantEmail: TEST_LOGINS.member.email,
    studentId: null,
    hasNamesake: false,
    ...overrides,
  };
}
