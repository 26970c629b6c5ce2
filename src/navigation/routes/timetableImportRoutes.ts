import type { OrganizationParams, RouteTable } from '../routeTypes';

export type TimetableImportRouteParams = { TimetableImport: OrganizationParams };

export const TIMETABLE_IMPORT_ROUTES: RouteTable<TimetableImportRouteParams> = {
  TimetableImport: {
    path: 'portal/:organizationId/prayer-times/import',
    titleKey: 'timetableImport.title',
    access: ['mosque_admin'],
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/mosqueAdmin/timetableImport/TimetableImportScreen'))
        .TimetableImportScreen,
  },
};
