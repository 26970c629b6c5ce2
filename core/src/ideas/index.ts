export * from './ideaApi';
export * from './ideaRules';
export * from './ideaSchemas';
