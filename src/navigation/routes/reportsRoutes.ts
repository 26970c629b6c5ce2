import { SCHOOL_STAFF_ROLES } from '@riwaq/core';
import type { OrganizationParams, RouteTable } from '../routeTypes';

export type ReportsRouteParams = { SchoolReports: OrganizationParams };

export const REPORTS_ROUTES: RouteTable<ReportsRouteParams> = {
  SchoolReports: {
    path: 'portal/:organizationId/reports',
    titleKey: 'reports.title',
    access: SCHOOL_STAFF_ROLES,
    tab: 'Portal',
    portalMenu: { icon: 'file-chart-outline', tone: 'primary', order: 700, group: 'office' },
    loadScreen: async () =>
      (await import('../../screens/school/reports/ReportsScreen')).ReportsScreen,
  },
};
