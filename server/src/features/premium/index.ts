import type { ServerFeature } from '../serverFeature';
import { recheckSubscriptionsJob } from './premiumJobs';
import { registerPremiumRoutes } from './premiumRoutes';

export const premiumFeature: ServerFeature = {
  apiRoutes: [registerPremiumRoutes],
  jobs: [recheckSubscriptionsJob],
};
