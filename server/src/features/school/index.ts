import type { ServerFeature } from '../serverFeature';
import { registerSchoolRoutes } from './schoolRoutes';

export const schoolFeature: ServerFeature = { apiRoutes: [registerSchoolRoutes] };
