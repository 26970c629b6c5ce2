export * from './onboardingApi';
export * from './onboardingSchemas';
