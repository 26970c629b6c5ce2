import type { ServerFeature } from '../serverFeature';

export const moderationFeature: ServerFeature = {};
