import type { ServerFeature } from '../serverFeature';
import { registerDelegationRoutes } from './delegationRoutes';
import { registerScheduleRoutes } from './scheduleRoutes';

export const scheduleFeature: ServerFeature = {
  apiRoutes: [registerScheduleRoutes, registerDelegationRoutes],
};
