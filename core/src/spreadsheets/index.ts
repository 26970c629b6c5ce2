export * from './dateColumn';
export * from './monthNames';
export * from './spreadsheetApi';
export * from './spreadsheetSchemas';
