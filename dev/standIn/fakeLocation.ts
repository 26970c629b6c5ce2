import type { LocationProvider, LocationResult } from '../../src/platform/locationProvider';

export interface FakeLocation extends LocationProvider {
  /** Null hands control to the real provider. */
  setResult(result: LocationResult | null): void;
}

export function createFakeLocation(realLocation: LocationProvider): FakeLocation {
  let fakeResult: LocationResult | null = null;
  return {
    hasPermission: async () =>
      fakeResult ? fakeResult.status === 'found' : realLocation.hasPermission(),
    requestPosition: async () => fakeResult ?? realLocation.requestPosition(),
    setResult(result) {
      fakeResult = result;
    },
  };
}
