export * from './messageTypes';
