export * from './schoolApi';
export * from './schoolRules';
export * from './schoolSchemas';
export * from './sectionRights';
export * from './weekdays';
