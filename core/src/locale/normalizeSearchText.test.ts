import { matchesSearchQuery } from './normalizeSearchText';

it.each([
  ['أحمد', 'احمد'],
  ['فاطمة', 'فاطمه'],
  ['مصطفى', 'مصطفي'],
  ['عبد الله', 'عبدالله'],
  ['زکریا', 'زكريا'],
  ['Hifz 2', '٢'],
])('finds "%s" by "%s"', (text, query) => {
  expect(matchesSearchQuery(text, query)).toBe(true);
});
