import type { ServerFeature } from '../serverFeature';

export const schoolFeature: ServerFeature = {};
