import type { ServerFeature } from '../serverFeature';
import { registerReportCardRoutes } from './reportCardRoutes';
import { registerTableReportRoutes } from './tableReportRoutes';

export const reportsFeature: ServerFeature = {
  apiRoutes: [registerReportCardRoutes, registerTableReportRoutes],
};
