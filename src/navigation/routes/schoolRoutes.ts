import type { OrganizationParams, RouteTable } from '../routeTypes';

export type SchoolRouteParams = {
  SchoolSetup: OrganizationParams;
  Classes: OrganizationParams & { classId?: string };
  SchoolClass: OrganizationParams & { classId: string };
};

export const SCHOOL_ROUTES: RouteTable<SchoolRouteParams> = {
  SchoolSetup: {
    path: 'portal/:organizationId/school-setup',
    titleKey: 'school.setup.title',
    access: ['school_admin'],
    tab: 'Portal',
    portalMenu: { icon: 'tune-variant', tone: 'info', group: 'office', order: 800 },
    loadScreen: async () =>
      (await import('../../screens/school/admin/setup/SchoolSetupScreen')).SchoolSetupScreen,
  },
  Classes: {
    path: 'portal/:organizationId/classes',
    titleKey: 'school.classes.title',
    access: ['school_admin'],
    tab: 'Portal',
    portalMenu: { icon: 'google-classroom', tone: 'primary', group: 'teaching', order: 120 },
    loadScreen: async () =>
      (await import('../../screens/school/admin/classes/ClassesScreen')).ClassesScreen,
  },
  SchoolClass: {
    path: 'portal/:organizationId/classes/:classId',
    titleKey: 'school.class',
    access: ['school_admin'],
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/school/admin/classes/ClassScreen')).ClassScreen,
  },
};
