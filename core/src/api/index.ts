export * from './apiTypes';
export * from './buildPath';
export * from './commonSchemas';
export * from './toFieldIssue';
