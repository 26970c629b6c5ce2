export * from './assignmentApi';
export * from './assignmentRules';
export * from './assignmentSchemas';
export * from './passageRules';
export * from './recognitionApi';
export * from './recognitionSchemas';
