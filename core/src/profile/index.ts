export * from './mediaLinks';
export * from './profileApi';
export * from './profileSchemas';
export * from './setupChecklist';
