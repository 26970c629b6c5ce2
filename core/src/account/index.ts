export * from './accountApi';
export * from './accountSchemas';
