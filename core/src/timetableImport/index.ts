export * from './compareWithCalculation';
export * from './parseTimetable';
export * from './swapAdhanAndIqamah';
export * from './timetableImportApi';
export * from './timetableImportSchemas';
export * from './timetableImportTypes';
