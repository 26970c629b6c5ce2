export * from './carpoolApi';
export * from './carpoolRules';
export * from './carpoolSchemas';
