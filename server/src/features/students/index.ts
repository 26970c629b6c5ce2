import type { ServerFeature } from '../serverFeature';
import { registerApplicationRoutes } from './applicationRoutes';
import { registerGuardianRoutes } from './guardianRoutes';
import { registerRosterImportRoutes } from './rosterImportRoutes';
import { registerRosterRoutes } from './rosterRoutes';
import { registerStudentAccountRoutes } from './studentAccountRoutes';
import { registerStudentRoutes } from './studentRoutes';

export const studentsFeature: ServerFeature = {
  apiRoutes: [
    registerRosterRoutes,
    registerStudentRoutes,
    registerGuardianRoutes,
    registerStudentAccountRoutes,
    registerRosterImportRoutes,
    registerApplicationRoutes,
  ],
};
