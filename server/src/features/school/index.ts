import type { ServerFeature } from '../serverFeature';
import { registerClassRoutes } from './classRoutes';
import { registerSchoolRoutes } from './schoolRoutes';

export const schoolFeature: ServerFeature = {
  apiRoutes: [registerSchoolRoutes, registerClassRoutes],
};
