import type { ServerFeature } from '../serverFeature';

export const studentsFeature: ServerFeature = {};
