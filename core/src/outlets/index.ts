export * from './congregationSummaries';
export * from './formatOutletTime';
export * from './outletApi';
export * from './outletSchemas';
export * from './outletTexts';
