import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import {
  buildSamplePath,
  listApiRoutes,
  type ApiRoute,
} from '../../../dev/testing/server/apiRoutes';
import { createMember, createOrganization } from '../../../dev/testing/server/builders';
import { createSchool, type TestSchool } from '../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../dev/testing/server/testServer';
import { insertMembership } from '../features/organizations/membershipQueries';

const BAD_IDS = ['not-a-uuid'];
const BAD_TEXTS = ['a\0b', '2027-02-30', '9'.repeat(20)];

/** Enough for most GET routes, so that a request fails only on the value that a test replaces. */
const VALID_QUERY = {
  startDate: '2027-01-04',
  endDate: '2027-01-10',
  latitude: 51.5,
  longitude: 0,
  radiusKm: 5,
  query: 'noor',
};

const server = setUpTestServer();
let school: TestSchool;

beforeAll(async () => {
  // An unlisted school has no poster, which would be rendered for every query.
  school = await createSchool(server, { listing_status: 'unlisted' });
  // With every role, one user passes the role check of every route.
  for (const role of ['mosque_admin', 'teacher', 'parent', 'student'] as const) {
    await insertMembership(server.pool, school.organizationId, school.admin.id, role);
  }
  await server.pool.query('UPDATE users SET is_operator = true WHERE id = $1', [school.admin.id]);
});

function sendRequest(route: ApiRoute, queryOrBody?: object, pathParameters = {}) {
  const { organizationId, termId, sectionId, studentId } = school;
  const recordIds = route.method === 'delete' ? {} : { termId, sectionId, studentId };
  const path = buildSamplePath(route, { organizationId, ...recordIds, ...pathParameters });
  return school.admin[route.method](path, queryOrBody);
}

/** Sends each route's requests, and returns the method and URL of those that get a 5xx. */
async function listServerErrors(createRequests: (route: ApiRoute) => Test[]) {
  const descriptions = [];
  for (const route of listApiRoutes(server)) {
    const responses = await Promise.all(createRequests(route));
    const failures = responses.filter(response => response.serverError);
    descriptions.push(...failures.map(({ request }) => `${request.method} ${request.url}`));
  }
  return descriptions;
}

function listQueryErrors(overrides: object[]) {
  return listServerErrors(route =>
    route.method === 'get'
      ? overrides.map(query => sendRequest(route, { ...VALID_QUERY, ...query }))
      : [],
  );
}

describe('no route gives a server error', () => {
  it('for a bad value in any one path parameter', async () => {
    const errors = await listServerErrors(route =>
      (route.pattern.match(/(?<=:)\w+/g) ?? []).flatMap(name =>
        (name.endsWith('Id') ? BAD_IDS : BAD_TEXTS).map(text =>
          sendRequest(route, {}, { [name]: encodeURIComponent(text) }),
        ),
      ),
    );

    expect(errors).toEqual([]);
  });

  it('for a bad query value', async () => {
    const errors = await listQueryErrors([
      { query: 'a\0b', searchText: 'a\0b' },
      { query: ['a', 'b'], searchText: ['a', 'b'] },
      { date: '2027-02-30', endDate: '2027-02-30', month: '2027-13' },
      { date: '0000-01-01', startDate: '0000-01-01', month: '0000-01' },
      { latitude: '1e400', radiusKm: '9'.repeat(20) },
      { organizationId: 'x', classId: 'x', sectionId: 'x', subjectId: 'x', termId: 'x' },
    ]);

    expect(errors).toEqual([]);
  });

  it('for a forged cursor', async () => {
    const sortKeys = [
      null,
      ['a\0b', randomUUID()],
      ['2027-02-30', randomUUID()],
      ['2027-01-07T12:00:00+23:59', randomUUID()],
      ['2027-01-07', 1e300],
      [1e300, randomUUID()],
    ];

    const errors = await listQueryErrors(
      sortKeys.map(sortKey => ({
        cursor: Buffer.from(JSON.stringify(sortKey)).toString('base64url'),
      })),
    );

    expect(errors).toEqual([]);
  });

  it('for a body of the wrong shape or type', async () => {
    const errors = await listServerErrors(route =>
      route.method === 'get'
        ? []
        : [
            sendRequest(route, {}),
            sendRequest(route, [null]),
            sendRequest(route).type('json').send('{"name":'),
            sendRequest(route).type('multipart/form-data; boundary=x').send('--x'),
          ],
    );

    expect(errors).toEqual([]);
  });
});

it.each([
  ['malformed JSON', '{"name":', 400, 'MALFORMED_REQUEST'],
  ['a NUL character', '{"name":"a\\u0000b"}', 400, 'VALIDATION_FAILED'],
  ['a body above 1 MB', JSON.stringify({ name: 'a'.repeat(2 ** 20) }), 413, 'PAYLOAD_TOO_LARGE'],
])('refuses %s', async (_description, body, status, code) => {
  const response = await school.admin.put('/me/name').type('json').send(body);

  expect(response).toMatchObject({ status, body: { error: { code } } });
});

it('treats an id in capitals as the same id', async () => {
  const { body } = await school.admin.put(`/me/blocks/${school.admin.id.toUpperCase()}`);

  expect(body.error.code).toBe('CANNOT_BLOCK_SELF');
});

it('refuses a date range above 400 days', async () => {
  const range = { startDate: '2027-01-01', endDate: '2028-02-05' };

  const { body } = await school.admin.get(`${school.path}/prayer-timetable`, range);

  expect(body.error.details.issues).toEqual([{ path: 'endDate', messageKey: 'rangeTooLong' }]);
});

it('refuses a path that is not valid percent-encoding', async () => {
  await server.guest.get('/events/%E0%A4%A').expect(400);
});

it('refuses a user’s upload after 120 attempts', async () => {
  const mosque = await createOrganization(server);
  const admin = await createMember(server, mosque.id, 'mosque_admin');
  const path = `/organizations/${mosque.id}`;
  await Promise.all(
    Array.from({ length: 120 }, () => admin.post(`${path}/spreadsheets`).expect(400)),
  );

  await admin.post(`${path}/gallery/${randomUUID()}`).expect(429);
});

it('refuses a user’s PDF after 120 attempts', async () => {
  const getReceipt = () => school.parent.get(`${school.path}/payments/${randomUUID()}/receipt`);
  await Promise.all(Array.from({ length: 120 }, () => getReceipt().expect(404)));

  await getReceipt().expect(429);
});
