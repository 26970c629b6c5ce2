export * from './libraryApi';
export * from './librarySchemas';
export * from './loanRules';
