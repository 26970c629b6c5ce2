export * from './activityApi';
export * from './dashboardApi';
export * from './dashboardRules';
export * from './dashboardSchemas';
export * from './planningRules';
