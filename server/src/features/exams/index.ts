import type { ServerFeature } from '../serverFeature';
import { registerExamRoutes } from './examRoutes';

export const examsFeature: ServerFeature = { apiRoutes: [registerExamRoutes] };
