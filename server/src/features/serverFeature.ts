import type { Router } from 'express';
import type { Job } from '../jobs/jobQueue';
import type { ServerContext } from '../serverContext';

type RouteRegistrar = (router: Router, context: ServerContext) => void;

/** What one area adds to the server. */
export interface ServerFeature {
  /** Mounted under /api. */
  apiRoutes?: RouteRegistrar[];
  /** Mounted at the root, before the web app. */
  pageRoutes?: RouteRegistrar[];
  jobs?: Job<never>[];
}
