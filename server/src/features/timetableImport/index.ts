import { registerSpreadsheetRoutes } from '../../spreadsheets/spreadsheetRoutes';
import type { ServerFeature } from '../serverFeature';

export const timetableImportFeature: ServerFeature = { apiRoutes: [registerSpreadsheetRoutes] };
