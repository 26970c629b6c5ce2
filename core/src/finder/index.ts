export * from './countryCalculation';
export * from './finderApi';
export * from './finderSchemas';
export * from './upcomingPrayer';
