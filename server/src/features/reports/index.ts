import type { ServerFeature } from '../serverFeature';

export const reportsFeature: ServerFeature = {};
