import type { ServerFeature } from '../serverFeature';

export const outletsFeature: ServerFeature = {};
