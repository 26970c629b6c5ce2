export * from './examApi';
export * from './examSchemas';
export * from './gradeRules';
export * from './scoreArithmetic';
