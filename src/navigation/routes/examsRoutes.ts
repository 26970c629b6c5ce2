import { FAMILY_ROLES, SCHOOL_STAFF_ROLES } from '@riwaq/core';
import type { OrganizationParams, RouteTable } from '../routeTypes';

export type ExamsRouteParams = {
  Exams: OrganizationParams;
  /** With `sectionId`, it opens that section's view by student. */
  Exam: OrganizationParams & { examId: string; sectionId?: string };
  MarksEntry: OrganizationParams & { examId: string; sectionId: string; subjectId: string };
  StudentMarks: OrganizationParams & { studentId: string };
  FamilyMarks: OrganizationParams;
};

export const EXAMS_ROUTES: RouteTable<ExamsRouteParams> = {
  Exams: {
    path: 'portal/:organizationId/exams',
    titleKey: 'exams.title',
    access: SCHOOL_STAFF_ROLES,
    tab: 'Portal',
    portalMenu: { icon: 'clipboard-text-outline', tone: 'warning', order: 310 },
    loadScreen: async () =>
      (await import('../../screens/school/exams/list/ExamsScreen')).ExamsScreen,
  },
  Exam: {
    path: 'portal/:organizationId/exams/:examId',
    titleKey: 'exams.exam',
    access: SCHOOL_STAFF_ROLES,
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/school/exams/results/ExamScreen')).ExamScreen,
  },
  MarksEntry: {
    path: 'portal/:organizationId/exams/:examId/sections/:sectionId/subjects/:subjectId',
    titleKey: 'exams.marks',
    access: SCHOOL_STAFF_ROLES,
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/school/exams/entry/MarksEntryScreen')).MarksEntryScreen,
  },
  StudentMarks: {
    path: 'portal/:organizationId/students/:studentId/marks',
    titleKey: 'exams.marks',
    access: SCHOOL_STAFF_ROLES,
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/school/exams/student/StudentMarksScreen')).StudentMarksScreen,
  },
  FamilyMarks: {
    path: 'portal/:organizationId/family-marks',
    titleKey: 'exams.marks',
    access: FAMILY_ROLES,
    tab: 'Portal',
    portalMenu: { icon: 'clipboard-text-outline', tone: 'warning', order: 310 },
    loadScreen: async () =>
      (await import('../../screens/school/exams/student/FamilyMarksScreen')).FamilyMarksScreen,
  },
};
