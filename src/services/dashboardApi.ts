import {
  ACTIVITY_PATHS,
  buildPath,
  DASHBOARD_PATHS,
  type AcademicDashboard,
  type ActivityEntry,
  type ActivityKind,
  type DashboardPeriod,
  type Page,
  type SchoolDashboard,
} from '@riwaq/core';
import { baseApi, CURSOR_PAGINATION } from './baseApi';
import type { StudentKey } from './studentRecordsApi';

type DashboardArgument = { organizationId: string; period: DashboardPeriod };
type ActivityArgument = StudentKey & { kind?: ActivityKind };

const ACADEMIC_TAGS = ['School', 'Student', 'Attendance', 'Assignment', 'Exam', 'Recognition'];
export const SCHOOL_RECORD_TAGS = [
  ...ACADEMIC_TAGS,
  'Application',
  'Fee',
  'Interview',
  'Library',
  'Verdict',
];

const dashboardApi = baseApi.enhanceEndpoints({ addTagTypes: SCHOOL_RECORD_TAGS }).injectEndpoints({
  endpoints: build => ({
    getSchoolDashboard: build.query<SchoolDashboard, DashboardArgument>({
      query: ({ period, ...key }) => ({
        url: buildPath(DASHBOARD_PATHS.school, key),
        params: { period },
      }),
      providesTags: SCHOOL_RECORD_TAGS,
    }),
    getTeacherDashboard: build.query<AcademicDashboard, DashboardArgument>({
      query: ({ period, ...key }) => ({
        url: buildPath(DASHBOARD_PATHS.teacher, key),
        params: { period },
      }),
      providesTags: ACADEMIC_TAGS,
    }),
    listStudentActivity: build.infiniteQuery<Page<ActivityEntry>, ActivityArgument, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { kind, ...key }, pageParam: cursor }) => ({
        url: buildPath(ACTIVITY_PATHS.studentActivity, key),
        params: { kind, cursor },
      }),
      providesTags: ACADEMIC_TAGS,
    }),
  }),
});

export const {
  useGetSchoolDashboardQuery,
  useGetTeacherDashboardQuery,
  useListStudentActivityInfiniteQuery,
} = dashboardApi;
