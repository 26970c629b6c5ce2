export * from './verdictApi';
export * from './verdictSchemas';
