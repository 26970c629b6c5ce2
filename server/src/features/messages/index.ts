import type { ServerFeature } from '../serverFeature';

export const messagesFeature: ServerFeature = {};
