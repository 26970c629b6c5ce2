import { SCHOOL_STAFF_ROLES } from '@riwaq/core';
import type { OrganizationParams, RouteTable } from '../routeTypes';

export type StudentsRouteParams = {
  Students: OrganizationParams & { sectionId?: string; status?: string };
  Student: OrganizationParams & { studentId: string; tab?: string };
  MoveStudents: OrganizationParams & { sectionId?: string; studentId?: string };
  RosterImport: OrganizationParams;
  Applications: OrganizationParams;
  Apply: OrganizationParams & { programId?: string; applicationId?: string };
  OwnApplications: undefined;
};

export const STUDENTS_ROUTES: RouteTable<StudentsRouteParams> = {
  Students: {
    path: 'portal/:organizationId/students',
    titleKey: 'students.title',
    access: SCHOOL_STAFF_ROLES,
    tab: 'Portal',
    portalMenu: { icon: 'account-group-outline', tone: 'primary', group: 'teaching', order: 100 },
    loadScreen: async () =>
      (await import('../../screens/school/admin/students/StudentsScreen')).StudentsScreen,
  },
  Student: {
    path: 'portal/:organizationId/students/:studentId',
    titleKey: 'students.student',
    access: SCHOOL_STAFF_ROLES,
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/school/admin/students/StudentScreen')).StudentScreen,
  },
  MoveStudents: {
    path: 'portal/:organizationId/students/move',
    titleKey: 'students.move.title',
    access: ['school_admin'],
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/school/admin/migration/MoveStudentsScreen')).MoveStudentsScreen,
  },
  RosterImport: {
    path: 'portal/:organizationId/students/import',
    titleKey: 'students.import.title',
    access: ['school_admin'],
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/school/admin/rosterImport/RosterImportScreen'))
        .RosterImportScreen,
  },
  Applications: {
    path: 'portal/:organizationId/applications',
    titleKey: 'students.applications.title',
    access: ['school_admin'],
    tab: 'Portal',
    portalMenu: {
      icon: 'file-document-edit-outline',
      tone: 'warning',
      group: 'office',
      order: 140,
    },
    loadScreen: async () =>
      (await import('../../screens/school/admin/applications/ApplicationsScreen'))
        .ApplicationsScreen,
  },
  Apply: {
    path: 'schools/:organizationId/apply',
    titleKey: 'students.apply.title',
    access: 'signedIn',
    tab: 'Mosques',
    loadScreen: async () =>
      (await import('../../screens/school/applicant/ApplyScreen')).ApplyScreen,
  },
  OwnApplications: {
    path: 'applications',
    titleKey: 'students.own.title',
    access: 'signedIn',
    tab: 'Mosques',
    loadScreen: async () =>
      (await import('../../screens/school/applicant/OwnApplicationsScreen')).OwnApplicationsScreen,
  },
};
