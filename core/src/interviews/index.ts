export * from './interviewApi';
export * from './interviewRules';
export * from './interviewSchemas';
