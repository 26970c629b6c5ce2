import type { RouteTable } from '../routeTypes';

export type HomeRouteParams = {
  Home: undefined;
  PrayerTimes: undefined;
};

export const HOME_ROUTES: RouteTable<HomeRouteParams> = {
  Home: {
    path: '',
    titleKey: 'home.title',
    access: 'signedIn',
    tab: 'Home',
    loadScreen: async () => (await import('../../screens/home/HomeScreen')).HomeScreen,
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
