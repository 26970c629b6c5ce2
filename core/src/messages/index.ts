export * from './matchesInboxFilters';
export * from './messageApi';
export * from './messageSchemas';
export * from './messageTypes';
