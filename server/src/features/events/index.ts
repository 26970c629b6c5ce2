import type { ServerFeature } from '../serverFeature';
import { registerEventAdminRoutes, registerEventRoutes } from './eventRoutes';

export const eventsFeature: ServerFeature = {
  apiRoutes: [registerEventAdminRoutes, registerEventRoutes],
};
