import type { ServerFeature } from '../serverFeature';
import { registerCatalogueRoutes } from './catalogueRoutes';
import { registerLoanRoutes } from './loanRoutes';

export const libraryFeature: ServerFeature = {
  apiRoutes: [registerCatalogueRoutes, registerLoanRoutes],
};
