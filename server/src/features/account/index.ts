import type { ServerFeature } from '../serverFeature';
import { registerAccountRoutes } from './accountRoutes';

export const accountFeature: ServerFeature = { apiRoutes: [registerAccountRoutes] };
