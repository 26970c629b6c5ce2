import { SCHOOL_STAFF_ROLES } from '@riwaq/core';
import type { OrganizationParams, RouteTable } from '../routeTypes';

export type InterviewsRouteParams = {
  Interviews: OrganizationParams;
  FamilyInterviews: OrganizationParams & { studentId?: string };
};

export const INTERVIEWS_ROUTES: RouteTable<InterviewsRouteParams> = {
  Interviews: {
    path: 'portal/:organizationId/interviews',
    titleKey: 'interviews.title',
    access: SCHOOL_STAFF_ROLES,
    tab: 'Portal',
    portalMenu: { icon: 'account-voice', tone: 'info', order: 600, group: 'community' },
    loadScreen: async () =>
      (await import('../../screens/school/interviews/InterviewsScreen')).InterviewsScreen,
  },
  FamilyInterviews: {
    path: 'portal/:organizationId/family-interviews',
    titleKey: 'interviews.title',
    access: ['parent'],
    tab: 'Portal',
    portalMenu: { icon: 'account-voice', tone: 'info', order: 600, group: 'community' },
    loadScreen: async () =>
      (await import('../../screens/school/interviews/FamilyInterviewsScreen'))
        .FamilyInterviewsScreen,
  },
};
