import type { ServerFeature } from '../serverFeature';
import { deliverEmailsJob, deliverPushesJob, fanOutBroadcastJob } from './messageJobs';

export const messagesFeature: ServerFeature = {
  jobs: [fanOutBroadcastJob, deliverEmailsJob, deliverPushesJob],
};
