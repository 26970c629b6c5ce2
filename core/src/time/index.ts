export * from './calendarDate';
export * from './clock';
export * from './hijriDate';
export * from './wallClockTime';
export * from './zonedTime';
