import { FAMILY_ROLES, SCHOOL_STAFF_ROLES } from '@riwaq/core';
import type { OrganizationParams, RouteTable } from '../routeTypes';

export type DashboardRouteParams = {
  PortalMenu: OrganizationParams;
  StudentActivity: OrganizationParams & { studentId: string };
  FamilyActivity: OrganizationParams;
};

export const DASHBOARD_ROUTES: RouteTable<DashboardRouteParams> = {
  PortalMenu: {
    path: 'portal/:organizationId/menu',
    titleKey: 'dashboard.manage',
    access: ['school_admin'],
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/portal/PortalMenuScreen')).PortalMenuScreen,
  },
  StudentActivity: {
    path: 'portal/:organizationId/students/:studentId/activity',
    titleKey: 'dashboard.activity.title',
    access: SCHOOL_STAFF_ROLES,
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/school/activity/StudentActivityScreen')).StudentActivityScreen,
  },
  FamilyActivity: {
    path: 'portal/:organizationId/family-activity',
    titleKey: 'dashboard.activity.title',
    access: FAMILY_ROLES,
    tab: 'Portal',
    portalMenu: { icon: 'timeline-clock-outline', tone: 'info', order: 330 },
    loadScreen: async () =>
      (await import('../../screens/school/activity/FamilyActivityScreen')).FamilyActivityScreen,
  },
};
