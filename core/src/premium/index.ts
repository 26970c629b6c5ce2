export * from './premiumApi';
export * from './premiumRules';
export * from './premiumSchemas';
