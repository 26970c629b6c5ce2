import type { ServerFeature } from '../serverFeature';
import { registerOutletApiRoutes } from './outletApiRoutes';

export const outletsFeature: ServerFeature = { apiRoutes: [registerOutletApiRoutes] };
