import type { ChargeStatus } from '@riwaq/core';
import type { OrganizationParams, RouteTable } from '../routeTypes';

export type FeesRouteParams = {
  Fees: OrganizationParams & {
    tab?: 'charges' | 'payments' | 'fees';
    status?: ChargeStatus;
    classId?: string;
  };
  NewFee: OrganizationParams;
  Charge: OrganizationParams & { chargeId: string };
  FamilyFees: OrganizationParams;
};

export const FEES_ROUTES: RouteTable<FeesRouteParams> = {
  Fees: {
    path: 'portal/:organizationId/fees',
    titleKey: 'fees.title',
    access: ['school_admin'],
    tab: 'Portal',
    portalMenu: { icon: 'cash-multiple', tone: 'success', group: 'office', order: 400 },
    loadScreen: async () =>
      (await import('../../screens/school/fees/admin/SchoolFeesScreen')).SchoolFeesScreen,
  },
  NewFee: {
    path: 'portal/:organizationId/fees/new',
    titleKey: 'fees.fee.add',
    access: ['school_admin'],
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/school/fees/admin/NewFeeScreen')).NewFeeScreen,
  },
  Charge: {
    path: 'portal/:organizationId/charges/:chargeId',
    titleKey: 'fees.charge.title',
    access: ['school_admin', 'parent'],
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/school/fees/charge/ChargeScreen')).ChargeScreen,
  },
  FamilyFees: {
    path: 'portal/:organizationId/family-fees',
    titleKey: 'fees.title',
    access: ['parent'],
    tab: 'Portal',
    portalMenu: { icon: 'cash-multiple', tone: 'success', group: 'office', order: 400 },
    loadScreen: async () =>
      (await import('../../screens/school/fees/family/FamilyFeesScreen')).FamilyFeesScreen,
  },
};
