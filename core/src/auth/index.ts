export * from './authApi';
export * from './authSchemas';
