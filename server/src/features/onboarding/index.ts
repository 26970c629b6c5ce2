import type { ServerFeature } from '../serverFeature';
import { sendReviewEmailsJob } from './notifyOperators';
import { sendDecisionEmailJob, sendListingStatusEmailJob } from './onboardingJobs';
import { registerOnboardingRoutes } from './onboardingRoutes';
import { registerOperatorRoutes } from './operatorRoutes';

export const onboardingFeature: ServerFeature = {
  apiRoutes: [registerOnboardingRoutes, registerOperatorRoutes],
  jobs: [sendDecisionEmailJob, sendListingStatusEmailJob, sendReviewEmailsJob],
};
