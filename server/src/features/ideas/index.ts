import type { ServerFeature } from '../serverFeature';

export const ideasFeature: ServerFeature = {};
