import type { ServerFeature } from '../serverFeature';

export const attendanceFeature: ServerFeature = {};
