import { ADMIN_ROLES } from '@riwaq/core';
import type { OrganizationParams, RouteTable } from '../routeTypes';

export type TeamRouteParams = {
  Team: OrganizationParams & { view?: 'members' | 'invitations' };
  JoinOrganization: { code?: string } | undefined;
};

export const TEAM_ROUTES: RouteTable<TeamRouteParams> = {
  Team: {
    path: 'portal/:organizationId/team',
    titleKey: 'team.title',
    access: ADMIN_ROLES,
    tab: 'Portal',
    portalMenu: { icon: 'account-key-outline', tone: 'primary', group: 'office', order: 990 },
    loadScreen: async () => (await import('../../screens/mosqueAdmin/team/TeamScreen')).TeamScreen,
  },
  JoinOrganization: {
    path: 'join',
    titleKey: 'team.join.title',
    access: 'public',
    tab: null,
    loadScreen: async () =>
      (await import('../../screens/onboarding/JoinOrganizationScreen')).JoinOrganizationScreen,
  },
};
