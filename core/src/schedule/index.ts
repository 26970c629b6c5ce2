export * from './scheduleApi';
export * from './scheduleRules';
export * from './scheduleSchemas';
