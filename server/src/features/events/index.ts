import type { ServerFeature } from '../serverFeature';

export const eventsFeature: ServerFeature = {};
