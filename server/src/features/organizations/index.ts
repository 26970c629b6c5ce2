import type { ServerFeature } from '../serverFeature';
import { registerOrganizationRoutes } from './organizationRoutes';

export const organizationsFeature: ServerFeature = { apiRoutes: [registerOrganizationRoutes] };
