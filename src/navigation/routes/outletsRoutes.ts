import { ADMIN_ROLES } from '@riwaq/core';
import type { OrganizationParams, RouteTable } from '../routeTypes';

export type OutletsRouteParams = { Outlets: OrganizationParams };

export const OUTLETS_ROUTES: RouteTable<OutletsRouteParams> = {
  Outlets: {
    path: 'portal/:organizationId/screen-and-website',
    titleKey: 'outlets.title',
    access: ADMIN_ROLES,
    tab: 'Portal',
    portalMenu: { icon: 'monitor', tone: 'info', group: 'publicPage', order: 950 },
    loadScreen: async () =>
      (await import('../../screens/mosqueAdmin/outlets/OutletsScreen')).OutletsScreen,
  },
};
