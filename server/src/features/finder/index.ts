import type { ServerFeature } from '../serverFeature';

export const finderFeature: ServerFeature = {};
