import type { ServerFeature } from '../serverFeature';
import { registerDashboardRoutes } from './dashboardRoutes';

export const dashboardFeature: ServerFeature = { apiRoutes: [registerDashboardRoutes] };
