import type { ServerFeature } from '../serverFeature';
import { billSchoolJob, enqueueDailyBillingJob } from './billingJobs';
import { registerChargeRoutes } from './chargeRoutes';
import { registerFeeRoutes } from './feeRoutes';
import { registerPaymentRoutes } from './paymentRoutes';

export const feesFeature: ServerFeature = {
  apiRoutes: [registerFeeRoutes, registerChargeRoutes, registerPaymentRoutes],
  jobs: [enqueueDailyBillingJob, billSchoolJob],
};
