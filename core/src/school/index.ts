export * from './schoolApi';
export * from './schoolRules';
export * from './sectionRights';
