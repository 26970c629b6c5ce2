import type { Job } from '../../jobs/jobQueue';
import { recheckDueSubscriptions } from './premiumService';

export const recheckSubscriptionsJob: Job = {
  name: 'recheck_subscriptions',
  schedule: '* * * * *',
  run: recheckDueSubscriptions,
};
