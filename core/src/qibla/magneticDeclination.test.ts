import { calculateMagneticDeclination } from './magneticDeclination';

// The expected values were computed with the geomagnetism package (WMM 2025).
it.each([
  ['London', 51.5074, -0.1278, 1.2],
  ['New York', 40.7128, -74.0059, -12.5],
  ['Anchorage', 61.2181, -149.9003, 13.9],
])('calculates the declination in %s', (_city, latitude, longitude, expectedDeclination) => {
  const declination = calculateMagneticDeclination({ latitude, longitude }, new Date('2027-01-01'));

  expect(Math.abs(declination - expectedDeclination)).toBeLessThan(0.1);
});
