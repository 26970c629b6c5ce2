import type { ServerFeature } from '../serverFeature';

export const timetableImportFeature: ServerFeature = {};
