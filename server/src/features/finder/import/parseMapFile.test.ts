import fc from 'fast-check';
import { createMosqueListing, isMosque } from './mosqueListing';
import { InvalidMapFileError, parseMapFile } from './parseMapFile';

const mutateValue = (arbitrary: fc.Arbitrary<unknown>) =>
  fc.oneof({ weight: 9, arbitrary }, fc.jsonValue({ maxDepth: 2 }));

const anyLatitude = mutateValue(fc.constantFrom(51.5, 90, -91));
const anyLongitude = mutateValue(fc.constantFrom(-0.06, 180, 181));
const anyTags = mutateValue(
  fc.record({
    amenity: fc.constant('place_of_worship'),
    religion: fc.constant('muslim'),
    name: mutateValue(fc.string({ unit: 'binary' })),
    website: mutateValue(fc.string()),
  }),
);
const anyElement = fc.record({
  type: mutateValue(fc.constantFrom('node', 'way')),
  id: mutateValue(fc.nat()),
  lat: anyLatitude,
  lon: anyLongitude,
  tags: anyTags,
});
const anyFeature = fc.record({
  id: mutateValue(fc.constant('node/1')),
  properties: anyTags,
  geometry: mutateValue(
    fc.record({ coordinates: mutateValue(fc.tuple(anyLongitude, anyLatitude)) }),
  ),
});
const anyFileText = fc.oneof(
  fc.string(),
  fc.json(),
  fc.array(anyElement, { maxLength: 2 }).map(elements => JSON.stringify({ elements })),
  fc.array(anyFeature, { maxLength: 2 }).map(features => JSON.stringify({ features })),
);

it('gives listings or an InvalidMapFileError for any file', async () => {
  const property = fc.asyncProperty(anyFileText, async fileText => {
    try {
      await Promise.all(parseMapFile(fileText).filter(isMosque).map(createMosqueListing));
    } catch (error) {
      expect(error).toBeInstanceOf(InvalidMapFileError);
    }
  });

  await fc.assert(property, { seed: 1448, numRuns: 500 });
});
