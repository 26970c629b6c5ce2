import type { ServerFeature } from '../serverFeature';

export const accountFeature: ServerFeature = {};
