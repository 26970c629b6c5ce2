import type { ServerFeature } from '../serverFeature';

export const interviewsFeature: ServerFeature = {};
