import { SCHOOL_STAFF_ROLES, STUDENT_ATTENDANCE_ROLES } from '@riwaq/core';
import type { OrganizationParams, RouteTable } from '../routeTypes';

type AttendanceOverviewParams = OrganizationParams & {
  view?: 'day' | 'month';
  date?: string;
  sectionId?: string;
  subjectId?: string;
};

export type AttendanceRouteParams = {
  Attendance: AttendanceOverviewParams;
  /** The daily register without `subjectId`, and today's without `date`. */
  AttendanceSheet: OrganizationParams & { sectionId: string; subjectId?: string; date?: string };
  StudentAttendance: OrganizationParams & { studentId: string; date?: string };
  ChildAttendance: OrganizationParams & { date?: string };
};

export const ATTENDANCE_ROUTES: RouteTable<AttendanceRouteParams> = {
  Attendance: {
    path: 'portal/:organizationId/attendance',
    titleKey: 'attendance.title',
    access: SCHOOL_STAFF_ROLES,
    tab: 'Portal',
    portalMenu: { icon: 'calendar-check-outline', tone: 'success', order: 200 },
    loadScreen: async () =>
      (await import('../../screens/school/attendance/overview/AttendanceScreen')).AttendanceScreen,
  },
  AttendanceSheet: {
    path: 'portal/:organizationId/attendance/:sectionId',
    titleKey: 'attendance.title',
    access: SCHOOL_STAFF_ROLES,
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/school/attendance/sheet/AttendanceSheetScreen'))
        .AttendanceSheetScreen,
  },
  StudentAttendance: {
    path: 'portal/:organizationId/students/:studentId/attendance',
    titleKey: 'attendance.title',
    access: STUDENT_ATTENDANCE_ROLES,
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/school/attendance/student/StudentAttendanceScreen'))
        .StudentAttendanceScreen,
  },
  ChildAttendance: {
    path: 'portal/:organizationId/child-attendance',
    titleKey: 'attendance.title',
    access: ['parent'],
    tab: 'Portal',
    portalMenu: { icon: 'calendar-check-outline', tone: 'success', order: 200 },
    loadScreen: async () =>
      (await import('../../screens/school/attendance/student/ChildAttendanceScreen'))
        .ChildAttendanceScreen,
  },
};
