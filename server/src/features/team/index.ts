import type { ServerFeature } from '../serverFeature';
import { registerInvitationRoutes } from './invitationRoutes';
import { registerMemberRoutes } from './memberRoutes';
import {
  sendConfirmationEmailJob,
  sendInvitationEmailJob,
  sendRedemptionEmailJob,
} from './teamJobs';

export const teamFeature: ServerFeature = {
  apiRoutes: [registerMemberRoutes, registerInvitationRoutes],
  jobs: [sendInvitationEmailJob, sendRedemptionEmailJob, sendConfirmationEmailJob],
};
