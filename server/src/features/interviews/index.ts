import type { ServerFeature } from '../serverFeature';
import { registerAgendaRoutes } from './agendaRoutes';
import { registerInterviewRoutes } from './interviewRoutes';
import { sendInterviewRemindersJob } from './sendInterviewRemindersJob';

export const interviewsFeature: ServerFeature = {
  apiRoutes: [registerAgendaRoutes, registerInterviewRoutes],
  jobs: [sendInterviewRemindersJob],
};
