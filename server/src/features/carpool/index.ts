import type { ServerFeature } from '../serverFeature';

export const carpoolFeature: ServerFeature = {};
