import { FAMILY_ROLES } from '@riwaq/core';
import type { OrganizationParams, RouteTable } from '../routeTypes';

export type LibraryRouteParams = {
  Library: OrganizationParams & {
    tab?: 'catalogue' | 'loans' | 'overdue' | 'acquisitions';
    categoryId?: string;
    locationId?: string;
    /** The item beside the catalogue in a wide layout. */
    itemId?: string;
  };
  LibraryItem: OrganizationParams & { itemId: string };
  LibraryLabels: OrganizationParams;
  FamilyLoans: OrganizationParams;
};

export const LIBRARY_ROUTES: RouteTable<LibraryRouteParams> = {
  Library: {
    path: 'portal/:organizationId/library',
    titleKey: 'library.title',
    access: ['school_admin'],
    tab: 'Portal',
    portalMenu: { icon: 'bookshelf', tone: 'success', group: 'office', order: 500 },
    loadScreen: async () =>
      (await import('../../screens/school/library/SchoolLibraryScreen')).SchoolLibraryScreen,
  },
  LibraryItem: {
    path: 'portal/:organizationId/library/books/:itemId',
    titleKey: 'library.item.title',
    access: ['school_admin'],
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/school/library/catalogue/LibraryItemScreen')).LibraryItemScreen,
  },
  LibraryLabels: {
    path: 'portal/:organizationId/library/shelves',
    titleKey: 'library.labels.title',
    access: ['school_admin'],
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/school/library/labels/LibraryLabelsScreen')).LibraryLabelsScreen,
  },
  FamilyLoans: {
    path: 'portal/:organizationId/loans',
    titleKey: 'library.title',
    access: FAMILY_ROLES,
    tab: 'Portal',
    portalMenu: { icon: 'bookshelf', tone: 'info', group: 'office', order: 500 },
    loadScreen: async () =>
      (await import('../../screens/school/library/family/FamilyLoansScreen')).FamilyLoansScreen,
  },
};
