import type { ServerFeature } from '../serverFeature';
import { registerTimetableRoutes } from './timetableRoutes';

export const timetableFeature: ServerFeature = { apiRoutes: [registerTimetableRoutes] };
