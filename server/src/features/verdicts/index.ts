import type { ServerFeature } from '../serverFeature';
import { registerVerdictRoutes } from './verdictRoutes';

export const verdictsFeature: ServerFeature = { apiRoutes: [registerVerdictRoutes] };
