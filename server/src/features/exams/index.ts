import type { ServerFeature } from '../serverFeature';

export const examsFeature: ServerFeature = {};
