import { parseAyahReference, searchSurahs } from './searchSurahs';

it.each([
  ['18', 'Al-Kahf'],
  ['١٨', 'Al-Kahf'],
  ['2:', 'Al-Baqarah'],
  ['baqara', 'Al-Baqarah'],
  ['Surah Yaseen', 'Ya-Sin'],
  ['al-noor', 'An-Nur'],
  ['anbiya', 'Al-Anbya'],
  ['mujadilah', 'Al-Mujadila'],
  ['the cave', 'Al-Kahf'],
  ['سورة الاخلاص', 'Al-Ikhlas'],
])('finds only one surah for %s: %s', (query, expectedName) => {
  expect(searchSurahs(query).map(surah => surah.name)).toEqual([expectedName]);
});

it.each(['0', '115', 'xyz'])('finds no surah for %s', query => {
  expect(searchSurahs(query)).toEqual([]);
});

it.each(['2:255', ' 2 : 255 ', '2.255', '2 255', '٢:٢٥٥'])('parses the reference %s', query => {
  expect(parseAyahReference(query)).toEqual({ surah: 2, ayah: 255 });
});

it('does not parse a single number as a reference', () => {
  expect(parseAyahReference('255')).toBeUndefined();
});
