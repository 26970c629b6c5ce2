import type { ServerFeature } from '../serverFeature';
import { registerInboxRoutes } from './inboxRoutes';
import { deliverEmailsJob, deliverPushesJob, fanOutBroadcastJob } from './messageJobs';
import { registerNoticeRoutes } from './noticeRoutes';
import { registerPreferenceRoutes } from './preferenceRoutes';
import { registerUnsubscribeRoutes } from './unsubscribeRoutes';

export const messagesFeature: ServerFeature = {
  apiRoutes: [registerInboxRoutes, registerNoticeRoutes, registerPreferenceRoutes],
  pageRoutes: [registerUnsubscribeRoutes],
  jobs: [fanOutBroadcastJob, deliverEmailsJob, deliverPushesJob],
};
