import { FAMILY_ROLES, SCHOOL_STAFF_ROLES } from '@riwaq/core';
import type { OrganizationParams, RouteTable } from '../routeTypes';

export type ScheduleRouteParams = {
  Schedule: OrganizationParams & {
    view?: 'section' | 'teacher';
    termId?: string;
    sectionId?: string;
    teacherId?: string;
  };
  StudentSchedule: OrganizationParams & { termId?: string };
  Delegations: OrganizationParams;
};

export const SCHEDULE_ROUTES: RouteTable<ScheduleRouteParams> = {
  Schedule: {
    path: 'portal/:organizationId/schedule',
    titleKey: 'schedule.title',
    access: SCHOOL_STAFF_ROLES,
    tab: 'Portal',
    portalMenu: { icon: 'calendar-clock-outline', tone: 'info', order: 210 },
    loadScreen: async () =>
      (await import('../../screens/school/schedule/ScheduleScreen')).ScheduleScreen,
  },
  StudentSchedule: {
    path: 'portal/:organizationId/student-schedule',
    titleKey: 'schedule.title',
    access: FAMILY_ROLES,
    tab: 'Portal',
    portalMenu: { icon: 'calendar-clock-outline', tone: 'info', order: 210 },
    loadScreen: async () =>
      (await import('../../screens/school/schedule/StudentScheduleScreen')).StudentScheduleScreen,
  },
  Delegations: {
    path: 'portal/:organizationId/cover',
    titleKey: 'schedule.delegation.title',
    access: SCHOOL_STAFF_ROLES,
    tab: 'Portal',
    portalMenu: { icon: 'account-switch-outline', tone: 'warning', order: 325 },
    loadScreen: async () =>
      (await import('../../screens/school/schedule/DelegationsScreen')).DelegationsScreen,
  },
};
