import type { OrganizationParams, RouteTable } from '../routeTypes';

export type TimetableRouteParams = {
  TimetableEditor: OrganizationParams;
  TimetableRules: OrganizationParams;
};

export const TIMETABLE_ROUTES: RouteTable<TimetableRouteParams> = {
  TimetableEditor: {
    path: 'portal/:organizationId/prayer-times',
    titleKey: 'prayer.title',
    access: ['mosque_admin'],
    tab: 'Portal',
    portalMenu: { icon: 'clock-outline', tone: 'primary', group: 'publicPage', order: 10 },
    loadScreen: async () =>
      (await import('../../screens/mosqueAdmin/timetable/TimetableEditorScreen'))
        .TimetableEditorScreen,
  },
  TimetableRules: {
    path: 'portal/:organizationId/prayer-times/rules',
    titleKey: 'timetable.rules.title',
    access: ['mosque_admin'],
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/mosqueAdmin/timetableRules/TimetableRulesScreen'))
        .TimetableRulesScreen,
  },
};
