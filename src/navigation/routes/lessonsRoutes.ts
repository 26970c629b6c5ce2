import { FAMILY_ROLES, SCHOOL_STAFF_ROLES } from '@riwaq/core';
import type { OrganizationParams, PortalMenuEntry, RouteTable } from '../routeTypes';

export type LessonsRouteParams = {
  Assignments: OrganizationParams & { sectionId?: string };
  Assignment: OrganizationParams & { assignmentId: string };
  /** `studentId` is the student to start with. */
  Marking: OrganizationParams & { assignmentId: string; studentId?: string };
  StudentAssignments: OrganizationParams & { studentId: string };
  FamilyAssignments: OrganizationParams;
  Recognitions: OrganizationParams;
  /** `studentId` selects that child. */
  FamilyRecognitions: OrganizationParams & { studentId?: string };
};

const STAFF_ROUTE = { access: SCHOOL_STAFF_ROLES, tab: 'Portal' } as const;
const FAMILY_ROUTE = { access: FAMILY_ROLES, tab: 'Portal' } as const;
const ASSIGNMENTS_MENU_ENTRY: PortalMenuEntry = {
  icon: 'book-open-page-variant-outline',
  tone: 'success',
  order: 300,
};
const RECOGNITIONS_MENU_ENTRY: PortalMenuEntry = {
  icon: 'trophy-outline',
  tone: 'primary',
  order: 320,
};

export const LESSONS_ROUTES: RouteTable<LessonsRouteParams> = {
  Assignments: {
    ...STAFF_ROUTE,
    path: 'portal/:organizationId/assignments',
    titleKey: 'lessons.title',
    portalMenu: ASSIGNMENTS_MENU_ENTRY,
    loadScreen: async () =>
      (await import('../../screens/school/lessons/list/AssignmentsScreen')).AssignmentsScreen,
  },
  Assignment: {
    ...STAFF_ROUTE,
    path: 'portal/:organizationId/assignments/:assignmentId',
    titleKey: 'lessons.assignment',
    loadScreen: async () =>
      (await import('../../screens/school/lessons/list/AssignmentScreen')).AssignmentScreen,
  },
  Marking: {
    ...STAFF_ROUTE,
    path: 'portal/:organizationId/assignments/:assignmentId/marking',
    titleKey: 'lessons.marking.title',
    loadScreen: async () =>
      (await import('../../screens/school/lessons/marking/MarkingScreen')).MarkingScreen,
  },
  StudentAssignments: {
    ...STAFF_ROUTE,
    path: 'portal/:organizationId/students/:studentId/assignments',
    titleKey: 'lessons.title',
    loadScreen: async () =>
      (await import('../../screens/school/lessons/student/StudentAssignmentsScreen'))
        .StudentAssignmentsScreen,
  },
  FamilyAssignments: {
    ...FAMILY_ROUTE,
    path: 'portal/:organizationId/family-assignments',
    titleKey: 'lessons.title',
    portalMenu: ASSIGNMENTS_MENU_ENTRY,
    loadScreen: async () =>
      (await import('../../screens/school/lessons/student/FamilyAssignmentsScreen'))
        .FamilyAssignmentsScreen,
  },
  Recognitions: {
    ...STAFF_ROUTE,
    path: 'portal/:organizationId/recognitions',
    titleKey: 'lessons.recognitions.title',
    portalMenu: RECOGNITIONS_MENU_ENTRY,
    loadScreen: async () =>
      (await import('../../screens/school/lessons/recognitions/RecognitionsScreen'))
        .RecognitionsScreen,
  },
  FamilyRecognitions: {
    ...FAMILY_ROUTE,
    path: 'portal/:organizationId/family-recognitions',
    titleKey: 'lessons.recognitions.title',
    portalMenu: RECOGNITIONS_MENU_ENTRY,
    loadScreen: async () =>
      (await import('../../screens/school/lessons/recognitions/FamilyRecognitionsScreen'))
        .FamilyRecognitionsScreen,
  },
};
