import { buildPath } from './buildPath';

it('fills every parameter', () => {
  expect(buildPath('/terms/:termId/days/:day', { termId: 'a', day: 3 })).toBe('/terms/a/days/3');
});

it('keeps a value inside its segment', () => {
  expect(buildPath('/codes/:code', { code: '../me?x' })).toBe('/codes/..%2Fme%3Fx');
});
