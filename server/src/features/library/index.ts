import type { ServerFeature } from '../serverFeature';

export const libraryFeature: ServerFeature = {};
