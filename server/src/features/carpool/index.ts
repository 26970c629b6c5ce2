import type { ServerFeature } from '../serverFeature';
import { registerCarpoolRoutes } from './carpoolRoutes';

export const carpoolFeature: ServerFeature = { apiRoutes: [registerCarpoolRoutes] };
