import type { OrganizationParams, RouteTable } from '../routeTypes';

export type OnboardingRouteParams = {
  Roles: undefined;
  RegisterOrganization: undefined;
  ClaimOrganization: OrganizationParams;
  Operator: { view?: string } | undefined;
};

export const ONBOARDING_ROUTES: RouteTable<OnboardingRouteParams> = {
  Roles: {
    path: 'roles',
    titleKey: 'onboarding.roles.title',
    access: 'signedIn',
    tab: null,
    loadScreen: async () => (await import('../../screens/onboarding/RolesScreen')).RolesScreen,
  },
  RegisterOrganization: {
    path: 'register',
    titleKey: 'onboarding.register.title',
    access: 'signedIn',
    tab: 'Mosques',
    loadScreen: async () =>
      (await import('../../screens/onboarding/RegisterOrganizationScreen'))
        .RegisterOrganizationScreen,
  },
  ClaimOrganization: {
    path: 'claim/:organizationId',
    titleKey: 'onboarding.claim.title',
    access: 'signedIn',
    tab: 'Mosques',
    loadScreen: async () =>
      (await import('../../screens/onboarding/ClaimOrganizationScreen')).ClaimOrganizationScreen,
  },
  Operator: {
    path: 'operator',
    titleKey: 'onboarding.operator.title',
    access: 'operator',
    tab: null,
    loadScreen: async () => (await import('../../screens/operator/OperatorScreen')).OperatorScreen,
  },
};
