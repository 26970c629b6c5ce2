import type { ServerFeature } from '../serverFeature';

export const feesFeature: ServerFeature = {};
