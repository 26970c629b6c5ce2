import type { ServerFeature } from '../serverFeature';
import { registerAssignmentRoutes } from './assignmentRoutes';
import { registerRecognitionRoutes } from './recognitionRoutes';

export const lessonsFeature: ServerFeature = {
  apiRoutes: [registerAssignmentRoutes, registerRecognitionRoutes],
};
