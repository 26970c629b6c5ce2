import type { ServerFeature } from '../serverFeature';
import { deleteExpiredAuthRecordsJob, sendAccountEmailJob } from './authJobs';
import { registerAuthRoutes } from './authRoutes';

export const authFeature: ServerFeature = {
  apiRoutes: [registerAuthRoutes],
  jobs: [sendAccountEmailJob, deleteExpiredAuthRecordsJob],
};
