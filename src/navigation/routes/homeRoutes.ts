import type { OrganizationParams, RouteTable } from '../routeTypes';

export type HomeRouteParams = {
  Home: undefined;
  PrayerTimes: undefined;
  PrayerMonth: OrganizationParams;
};

export const HOME_ROUTES: RouteTable<HomeRouteParams> = {
  Home: {
    path: '',
    titleKey: 'home.title',
    access: 'signedIn',
    tab: 'Home',
    loadScreen: async () => (await import('../../screens/home/HomeScreen')).HomeScreen,
  },
  PrayerMonth: {
    path: 'mosques/:organizationId/month',
    titleKey: 'prayer.month.title',
    access: 'public',
    tab: 'Mosques',
    loadScreen: async () =>
      (await import('../../screens/prayerTimes/month/PrayerMonthScreen')).PrayerMonthScreen,
  },
  PrayerTimes: {
    path: 'prayer-times',
    titleKey: 'prayer.title',
    access: 'signedIn',
    tab: 'Home',
    loadScreen: async () =>
      (await import('../../screens/prayerTimes/PrayerTimesScreen')).PrayerTimesScreen,
  },
};
