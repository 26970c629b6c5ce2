import type { RouteTable } from '../routeTypes';

export type OnboardingRouteParams = Record<never, never>;

export const ONBOARDING_ROUTES: RouteTable<OnboardingRouteParams> = {};
