import type { ServerFeature } from '../serverFeature';

export const onboardingFeature: ServerFeature = {};
