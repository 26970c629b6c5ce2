export * from './artwork';
export * from './colors';
