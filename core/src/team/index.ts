export * from './invitationCode';
export * from './teamApi';
export * from './teamSchemas';
