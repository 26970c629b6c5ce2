import type { ServerFeature } from '../serverFeature';

export const timetableFeature: ServerFeature = {};
