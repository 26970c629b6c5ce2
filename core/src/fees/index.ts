export * from './billingPeriods';
export * from './chargeRules';
export * from './feeApi';
export * from './feeSchemas';
export * from './money';
export * from './planCharges';
