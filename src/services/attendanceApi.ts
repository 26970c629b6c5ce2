import {
  ATTENDANCE_PATHS,
  buildPath,
  buildRegisterPath,
  type AttendanceSave,
  type AttendanceSaveResult,
  type AttendanceSheet,
  type DateRange,
  type RegisterKey,
  type SectionAttendanceQuery,
  type SectionAttendanceRow,
  type StudentAttendance,
  type TakenRegister,
  type TeachingSchool,
} from '@riwaq/core';
import { t } from 'i18next';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import { baseApi } from './baseApi';

type SectionAttendanceArgument = SectionAttendanceQuery & {
  organizationId: string;
  sectionId: string;
};
type StudentAttendanceArgument = DateRange & { organizationId: string; studentId: string };

/** A sheet depends on holidays, enrolments and delegations as well as on its own records. */
const SOURCE_TAGS = ['Attendance', 'School', 'Student', 'Schedule'];

export const attendanceApi = baseApi
  .enhanceEndpoints({ addTagTypes: [...SOURCE_TAGS, 'CurrentUser'] })
  .injectEndpoints({
    endpoints: build => ({
      listTeachingSchools: build.query<TeachingSchool[], void>({
        query: () => ATTENDANCE_PATHS.teachingSchools,
        providesTags: [...SOURCE_TAGS, 'CurrentUser'],
      }),
      getAttendanceSheet: build.query<AttendanceSheet, RegisterKey>({
        query: buildRegisterPath,
        providesTags: SOURCE_TAGS,
      }),
      listTakenRegisters: build.query<
        TakenRegister[],
        Pick<RegisterKey, 'organizationId' | 'date'>
      >({
        query: parameters => buildPath(ATTENDANCE_PATHS.registers, parameters),
        providesTags: SOURCE_TAGS,
      }),
      getSectionAttendance: build.query<SectionAttendanceRow[], SectionAttendanceArgument>({
        query: ({ organizationId, sectionId, ...params }) => ({
          url: buildPath(ATTENDANCE_PATHS.sectionAttendance, { organizationId, sectionId }),
          params,
        }),
        providesTags: SOURCE_TAGS,
      }),
      getStudentAttendance: build.query<StudentAttendance, StudentAttendanceArgument>({
        query: ({ organizationId, studentId, ...params }) => ({
          url: buildPath(ATTENDANCE_PATHS.studentAttendance, { organizationId, studentId }),
          params,
        }),
        providesTags: SOURCE_TAGS,
      }),
      // Never queued: a late replay would also delete records that others have saved since.
      deleteRegister: build.mutation<void, RegisterKey>({
        query: key => ({ method: 'DELETE', url: buildRegisterPath(key) }),
        invalidatesTags: ['Attendance'],
      }),
    }),
  });

export const {
  useListTeachingSchoolsQuery,
  useGetAttendanceSheetQuery,
  useListTakenRegistersQuery,
  useGetSectionAttendanceQuery,
  useGetStudentAttendanceQuery,
  useDeleteRegisterMutation,
} = attendanceApi;

export function saveAttendance(
  sheet: AttendanceSheet,
  save: AttendanceSave,
  registerName: string,
): WriteThunk<AttendanceSaveResult> {
  return submitWrite({
    method: 'PUT',
    path: buildRegisterPath(sheet),
    body: save,
    label: t('attendance.writeLabel', { name: registerName }),
    invalidatedTags: ['Attendance'],
  });
}
