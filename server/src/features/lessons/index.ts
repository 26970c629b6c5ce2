import type { ServerFeature } from '../serverFeature';

export const lessonsFeature: ServerFeature = {};
