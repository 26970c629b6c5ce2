import { translateUnnamedMosque } from './translateUnnamedMosque';

it.each([
  ['Mosque on Yarang Road', 'ar', 'مسجد في Yarang Road'],
  ['Mosque near Pattani', 'ar', 'مسجد قرب Pattani'],
  ['Mosque near Pattani', 'en', 'Mosque near Pattani'],
  ['Mosque of Omar', 'ar', 'Mosque of Omar'],
])('shows "%s" in %s as "%s"', (name, language, expectedName) => {
  expect(translateUnnamedMosque({ name }, language).name).toBe(expectedName);
});
