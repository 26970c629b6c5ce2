export * from './cityApi';
export * from './citySchemas';
