import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ORGANIZATION_PATTERN } from '../../../dev/testing/server/apiRoutes';
import { createUser } from '../../../dev/testing/server/builders';
import { renderApiDocument } from '../../../dev/testing/server/renderApiDocument';
import { measureRouteAccess, type RouteAccess } from '../../../dev/testing/server/routeAccess';
import { setUpTestServer } from '../../../dev/testing/server/testServer';
import { deleteUserSessions } from '../features/auth/tokenQueries';

const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/verify-email',
  'POST /auth/forgot-password',
  'POST /auth/reset-password',
  'GET /cities',
  'GET /cities/nearest',
  'GET /events/:eventId',
  'GET /hall-displays/:slug',
  'GET /images/:imageId/:size',
  'GET /organization-count',
  'GET /organizations',
  'GET /organizations/:organizationId',
  'GET /organizations/:organizationId/approved-verdicts',
  'GET /organizations/:organizationId/prayer-timetable',
  'GET /organizations/:organizationId/prayer-timetable.pdf',
  'GET /organizations/:organizationId/programs',
  'GET /organizations/:organizationId/upcoming-events',
];

/** These write the caller's own request to an organization, so they need no role in it. */
const APPLICANT_ROUTES = [
  'PUT /organizations/:organizationId/claim',
  'DELETE /organizations/:organizationId/claim',
  'PUT /organizations/:organizationId/applications/:applicationId',
  'DELETE /organizations/:organizationId/applications/:applicationId',
];

const server = setUpTestServer();
let routes: RouteAccess[];

beforeAll(async () => {
  routes = await measureRouteAccess(server);
});

function listRouteNames(isMatch: (route: RouteAccess) => boolean) {
  return routes.filter(isMatch).map(route => route.name);
}

function isMemberRoute({ name, pattern }: RouteAccess) {
  return (
    pattern.startsWith(ORGANIZATION_PATTERN) &&
    ![...PUBLIC_ROUTES, ...APPLICANT_ROUTES].includes(name)
  );
}

it('refuses a guest on every route that is not declared public', () => {
  const admittingNames = listRouteNames(route => route.statuses.guest !== 401);

  expect(new Set(admittingNames)).toEqual(new Set(PUBLIC_ROUTES));
});

it('refuses the token of a deleted user wherever it refuses a guest', () => {
  expect(
    listRouteNames(({ statuses }) => statuses.guest === 401 && statuses.deletedUser !== 401),
  ).toEqual([]);
});

it.each(['otherMosqueAdmin', 'otherSchoolAdmin', 'operator'] as const)(
  'refuses %s on every member route of an organization',
  actor => {
    expect(listRouteNames(route => isMemberRoute(route) && route.statuses[actor] !== 403)).toEqual(
      [],
    );
  },
);

it('answers no actor with a server error', () => {
  expect(listRouteNames(route => Math.max(...Object.values(route.statuses)) >= 500)).toEqual([]);
});

it('refuses a cached access token 30 seconds after its session ends', async () => {
  const user = await createUser(server);
  server.clock.setTime('2027-01-07T12:00:00Z');
  await user.get('/me').expect(200);

  await deleteUserSessions(server.pool, user.id);
  server.clock.setTime('2027-01-07T12:00:30Z');

  await user.get('/me').expect(401);
});

it('matches docs/api.md, which `npm run generate:api-docs` updates', async () => {
  const documentPath = path.resolve('docs/api.md');

  const document = await renderApiDocument(await readFile(documentPath, 'utf8'), routes);

  await expect(document).toMatchFileSnapshot(documentPath);
});
