import { findFocusedRoute } from '@react-navigation/native';
import { ROUTE_SAMPLES } from '../../e2e/support/routeSamples';
import { createStateForPath } from './linking';
import { ROUTES } from './routes';

describe('ROUTE_SAMPLES', () => {
  it('lists every route', () => {
    expect(Object.keys(ROUTE_SAMPLES).sort()).toEqual(Object.keys(ROUTES).sort());
  });

  it('gives each route a path that resolves to it', () => {
    const resolvedNames = Object.values(ROUTE_SAMPLES).map(
      ({ path }) => findFocusedRoute(createStateForPath(path))?.name,
    );

    expect(resolvedNames).toEqual(Object.keys(ROUTE_SAMPLES));
  });
});
