export * from './reportApi';
export * from './reportSchemas';
