import {
  buildPath,
  STUDENT_PATHS,
  type Guardian,
  type GuardianInput,
  type RosterImportInput,
  type RosterImportSummary,
  type RosterStudent,
  type StudentDepartureInput,
  type StudentInput,
  type StudentMigrationInput,
  type StudentProfile,
} from '@riwaq/core';
import { t } from 'i18next';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import { baseApi } from './baseApi';

export type StudentKey = { organizationId: string; studentId: string };
type GuardianKey = StudentKey & { guardianId: string };
type RosterImportArguments = RosterImportInput & { organizationId: string };

/** A change of enrolment also changes the sections' student counts. */
const ENROLMENT_TAGS = ['Student', 'School'];

const studentRecordsApi = baseApi
  .enhanceEndpoints({ addTagTypes: [...ENROLMENT_TAGS, 'Interview'] })
  .injectEndpoints({
    endpoints: build => ({
      getStudentProfile: build.query<StudentProfile, StudentKey>({
        query: key => buildPath(STUDENT_PATHS.student, key),
        providesTags: ['Student'],
      }),
      getSeatedStudents: build.query<
        RosterStudent[],
        { organizationId: string; sectionId: string }
      >({
        query: key => buildPath(STUDENT_PATHS.seatedStudents, key),
        providesTags: ['Student'],
      }),
      searchGuardians: build.query<Guardian[], { organizationId: string; query: string }>({
        query: ({ query, ...key }) => ({
          url: buildPath(STUDENT_PATHS.guardians, key),
          params: { query },
        }),
        providesTags: ['Student'],
      }),
      previewRosterImport: build.query<RosterImportSummary, RosterImportArguments>({
        query: ({ organizationId, ...data }) => ({
          method: 'POST',
          url: buildPath(STUDENT_PATHS.importPreview, { organizationId }),
          data,
        }),
        providesTags: ['School'],
        keepUnusedDataFor: 0,
      }),
      importRoster: build.mutation<RosterImportSummary, RosterImportArguments>({
        query: ({ organizationId, ...data }) => ({
          method: 'POST',
          url: buildPath(STUDENT_PATHS.import, { organizationId }),
          data,
        }),
        invalidatesTags: ENROLMENT_TAGS,
      }),
    }),
  });

export const {
  useGetStudentProfileQuery,
  useGetSeatedStudentsQuery,
  useSearchGuardiansQuery,
  usePreviewRosterImportQuery,
  useImportRosterMutation,
} = studentRecordsApi;

export function saveStudent(key: StudentKey, input: StudentInput): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(STUDENT_PATHS.student, key),
    body: input,
    label: t('school.writes.save', { name: input.name }),
    invalidatedTags: ENROLMENT_TAGS,
  });
}

export function deleteStudent(key: StudentKey, name: string): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: buildPath(STUDENT_PATHS.student, key),
    label: t('school.writes.remove', { name }),
    invalidatedTags: ENROLMENT_TAGS,
  });
}

export function reenrolStudent(key: StudentKey, name: string, sectionId: string): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(STUDENT_PATHS.reenrolment, key),
    body: { sectionId },
    label: t('students.reenrol.title', { name }),
    invalidatedTags: ENROLMENT_TAGS,
  });
}

export function migrateStudents(organizationId: string, input: StudentMigrationInput): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(STUDENT_PATHS.migration, { organizationId }),
    body: input,
    label: t('students.move.submit', { count: input.studentIds.length }),
    invalidatedTags: ENROLMENT_TAGS,
  });
}

export function recordDepartures(organizationId: string, input: StudentDepartureInput): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(STUDENT_PATHS.departure, { organizationId }),
    body: input,
    label: t(`students.departure.${input.status}.submit`, { count: input.studentIds.length }),
    invalidatedTags: [...ENROLMENT_TAGS, 'Interview'],
  });
}

export function saveGuardian(key: GuardianKey, input: GuardianInput): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(STUDENT_PATHS.guardian, key),
    body: input,
    label: t('school.writes.save', { name: input.name }),
    invalidatedTags: ['Student'],
  });
}

export function removeGuardian(key: GuardianKey, name: string): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: buildPath(STUDENT_PATHS.guardian, key),
    label: t('school.writes.remove', { name }),
    invalidatedTags: ['Student'],
  });
}
