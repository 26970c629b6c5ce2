export * from './compassRules';
export * from './magneticDeclination';
export * from './qiblaBearing';
