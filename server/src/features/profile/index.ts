import type { ServerFeature } from '../serverFeature';

export const profileFeature: ServerFeature = {};
