import type { ServerFeature } from '../serverFeature';
import { registerEventAdminRoutes } from './eventAdminRoutes';
import { registerEventRoutes } from './eventRoutes';

export const eventsFeature: ServerFeature = {
  apiRoutes: [registerEventAdminRoutes, registerEventRoutes],
};
