export * from './countryCalculation';
