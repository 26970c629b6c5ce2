import type { ServerFeature } from '../serverFeature';
import { registerCityRoutes } from './cityRoutes';

export const citiesFeature: ServerFeature = { apiRoutes: [registerCityRoutes] };
