import type { ServerFeature } from '../serverFeature';
import { registerModerationRoutes } from './moderationRoutes';

export const moderationFeature: ServerFeature = { apiRoutes: [registerModerationRoutes] };
