export * from './calculatePrayerDay';
export * from './iqamahRules';
export * from './jumuah';
export * from './nextPrayer';
export * from './prayerTypes';
export * from './resolvePrayerDay';
export * from './skyPeriod';
export * from './travelMode';
