import type { ServerFeature } from '../serverFeature';
import { registerRosterRoutes } from './rosterRoutes';

export const studentsFeature: ServerFeature = { apiRoutes: [registerRosterRoutes] };
