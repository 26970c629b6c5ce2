import type { ServerFeature } from '../serverFeature';
import { registerFinderRoutes } from './finderRoutes';

export const finderFeature: ServerFeature = {
  apiRoutes: [registerFinderRoutes],
};
