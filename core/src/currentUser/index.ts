export * from './currentUserApi';
export * from './currentUserSchemas';
