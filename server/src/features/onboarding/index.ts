import type { ServerFeature } from '../serverFeature';
import { grantOperatorCommand } from './grantOperatorCommand';
import { sendDecisionEmailJob, sendListingStatusEmailJob } from './onboardingJobs';
import { registerOnboardingRoutes } from './onboardingRoutes';
import { registerOperatorRoutes } from './operatorRoutes';

export const onboardingFeature: ServerFeature = {
  apiRoutes: [registerOnboardingRoutes, registerOperatorRoutes],
  jobs: [sendDecisionEmailJob, sendListingStatusEmailJob],
  commands: [grantOperatorCommand],
};
