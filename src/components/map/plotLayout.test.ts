import { layOutMarkers, projectCoordinates, unprojectOffset } from './plotLayout';

const FRAME = {
  center: { latitude: 0, longitude: 0 },
  radiusKm: 5,
  halfWidth: 200,
  halfHeight: 100,
};

function buildMarker(id, overrides = {}) {
  return { id, latitude: 0, longitude: 0.01, label: '14:15', isSelected: false, ...overrides };
}

function listPinIds(markers) {
  return layOutMarkers(FRAME, markers).pins.map(pin => pin.marker.id);
}

it('plots a position at radiusKm due north on top of the outer ring', () => {
  expect(projectCoordinates(FRAME, { latitude: 0.044966, longitude: 0 })).toEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(-150),
  });
});

it('plots a position across the antimeridian to the east', () => {
  const frame = { ...FRAME, center: { latitude: 0, longitude: 179.99 } };

  expect(projectCoordinates(frame, { latitude: 0, longitude: -179.99 }).x).toBeCloseTo(100, 0);
});

it('converts an offset back to its coordinates', () => {
  const offset = projectCoordinates(FRAME, { latitude: -0.02, longitude: 0.01 });

  expect(unprojectOffset(FRAME, offset)).toEqual({
    latitude: expect.closeTo(-0.02, 6),
    longitude: expect.closeTo(0.01, 6),
  });
});

it('keeps the earlier of two overlapping pins', () => {
  expect(listPinIds([buildMarker('first'), buildMarker('second')])).toEqual(['first']);
});

it('keeps the selected of two overlapping pins', () => {
  expect(listPinIds([buildMarker('first'), buildMarker('second', { isSelected: true })])).toEqual([
    'second',
  ]);
});

it('draws no pin outside the frame', () => {
  expect(listPinIds([buildMarker('north', { latitude: 0.044 })])).toEqual([]);
});
