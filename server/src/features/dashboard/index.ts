import type { ServerFeature } from '../serverFeature';

export const dashboardFeature: ServerFeature = {};
