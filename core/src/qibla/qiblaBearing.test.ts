import { calculateQiblaBearing, roundBearing } from './qiblaBearing';

// The expected values were computed on a sphere with geographiclib-geodesic.
it.each([
  ['London', 51.5074, -0.1278, 118.987],
  ['New York', 40.7128, -74.0059, 58.482],
  ['San Francisco', 37.7749, -122.4194, 18.844],
  ['Anchorage', 61.2181, -149.9003, 350.883],
])('calculates the bearing from %s', (_city, latitude, longitude, expectedBearing) => {
  expect(calculateQiblaBearing({ latitude, longitude })).toBeCloseTo(expectedBearing, 2);
});

it('rounds 359.6 degrees to 0', () => {
  expect(roundBearing(359.6)).toBe(0);
});
