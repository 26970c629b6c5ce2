export * from './studentApi';
export * from './studentSchemas';
