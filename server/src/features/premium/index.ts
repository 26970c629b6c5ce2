import type { ServerFeature } from '../serverFeature';

export const premiumFeature: ServerFeature = {};
