import type { ServerFeature } from '../serverFeature';
import { registerIdeaRoutes } from './ideaRoutes';

export const ideasFeature: ServerFeature = { apiRoutes: [registerIdeaRoutes] };
