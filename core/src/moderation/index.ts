export * from './moderationApi';
export * from './moderationSchemas';
