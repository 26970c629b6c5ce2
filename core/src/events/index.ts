export * from './eventApi';
export * from './eventRules';
export * from './eventSchemas';
