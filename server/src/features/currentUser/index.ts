import type { ServerFeature } from '../serverFeature';
import { registerCurrentUserRoutes } from './currentUserRoutes';

export const currentUserFeature: ServerFeature = { apiRoutes: [registerCurrentUserRoutes] };
