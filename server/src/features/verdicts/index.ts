import type { ServerFeature } from '../serverFeature';

export const verdictsFeature: ServerFeature = {};
