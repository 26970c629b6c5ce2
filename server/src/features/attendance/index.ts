import type { ServerFeature } from '../serverFeature';
import { sendAbsenceMessagesJob } from './absenceJobs';
import { registerHistoryRoutes } from './historyRoutes';
import { registerSheetRoutes } from './sheetRoutes';

export const attendanceFeature: ServerFeature = {
  apiRoutes: [registerSheetRoutes, registerHistoryRoutes],
  jobs: [sendAbsenceMessagesJob],
};
