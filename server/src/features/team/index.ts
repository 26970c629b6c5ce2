import type { ServerFeature } from '../serverFeature';

export const teamFeature: ServerFeature = {};
