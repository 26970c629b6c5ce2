import type { ServerFeature } from '../serverFeature';
import { registerOutletApiRoutes } from './outletApiRoutes';
import { registerOutletPageRoutes } from './outletPageRoutes';

export const outletsFeature: ServerFeature = {
  apiRoutes: [registerOutletApiRoutes],
  pageRoutes: [registerOutletPageRoutes],
};
