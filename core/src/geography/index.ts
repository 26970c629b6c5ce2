export * from './buildDirectionsUrl';
export * from './coordinates';
