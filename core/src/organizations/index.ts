export * from './organizationApi';
export * from './organizationSchemas';
export * from './organizationTypes';
export * from './translateUnnamedMosque';
