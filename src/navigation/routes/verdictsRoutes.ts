import type { OrganizationParams, RouteTable } from '../routeTypes';

export type VerdictsRouteParams = {
  Verdicts: OrganizationParams;
  OwnVerdict: OrganizationParams;
  SchoolVerdicts: OrganizationParams;
};

export const VERDICTS_ROUTES: RouteTable<VerdictsRouteParams> = {
  Verdicts: {
    path: 'portal/:organizationId/verdicts',
    titleKey: 'verdicts.title',
    access: ['school_admin'],
    tab: 'Portal',
    portalMenu: { icon: 'comment-quote-outline', tone: 'warning', order: 610, group: 'community' },
    loadScreen: async () =>
      (await import('../../screens/school/verdicts/VerdictsScreen')).VerdictsScreen,
  },
  OwnVerdict: {
    path: 'portal/:organizationId/my-verdict',
    titleKey: 'verdicts.own.title',
    access: ['student'],
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/school/verdicts/OwnVerdictScreen')).OwnVerdictScreen,
  },
  SchoolVerdicts: {
    path: 'schools/:organizationId/verdicts',
    titleKey: 'verdicts.public.title',
    access: 'public',
    tab: 'Mosques',
    loadScreen: async () =>
      (await import('../../screens/school/verdicts/SchoolVerdictsScreen')).SchoolVerdictsScreen,
  },
};
