import { registerSpreadsheetRoutes } from '../../spreadsheets/spreadsheetRoutes';
import type { ServerFeature } from '../serverFeature';
import { registerTimetableImportRoutes } from './timetableImportRoutes';

export const timetableImportFeature: ServerFeature = {
  apiRoutes: [registerSpreadsheetRoutes, registerTimetableImportRoutes],
};
