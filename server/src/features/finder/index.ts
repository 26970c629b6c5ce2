import type { ServerFeature } from '../serverFeature';
import { registerFinderRoutes } from './finderRoutes';
import { importMosquesCommand } from './import/importMosquesCommand';

export const finderFeature: ServerFeature = {
  apiRoutes: [registerFinderRoutes],
  commands: [importMosquesCommand],
};
