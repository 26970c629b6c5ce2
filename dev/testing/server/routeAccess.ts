import { buildSamplePath, listApiRoutes, type ApiRoute } from './apiRoutes';
import { createMember, createOrganization, createUser } from './builders';
import { createSchool } from './schoolBuilders';
import type { TestClient, TestServer } from './testServer';

export const ROLE_LABELS = {
  operator: 'operator',
  mosqueAdmin: 'mosque admin',
  schoolAdmin: 'school admin',
  teacher: 'teacher',
  parent: 'parent',
  student: 'student',
};

type Actor =
  keyof typeof ROLE_LABELS | 'guest' | 'deletedUser' | 'otherMosqueAdmin' | 'otherSchoolAdmin';
type ActorRequest = [client: TestClient, pathParameters: Record<string, string>];

export interface RouteAccess extends ApiRoute {
  /** Keyed by actor. */
  statuses: Record<string, number>;
  /** Those who lack the role. A 403 with another code, such as ALUMNI_ONLY, follows that check. */
  forbiddenActors: string[];
}

async function createActorRequests(server: TestServer): Promise<Record<Actor, ActorRequest>> {
  const school = await createSchool(server);
  const { organizationId, termId, sectionId, studentId } = school;
  const schoolIds = {
    organizationId,
    termId,
    sectionId,
    studentId,
    teacherId: school.classTeacher.id,
  };
  const mosqueIds = { organizationId: (await createOrganization(server)).id };
  const otherMosque = await createOrganization(server);
  const otherSchool = await createOrganization(server, { type: 'school' });
  return {
    guest: [server.guest, schoolIds],
    deletedUser: [await createDeletedUser(server), schoolIds],
    otherMosqueAdmin: [await createMember(server, otherMosque.id, 'mosque_admin'), mosqueIds],
    otherSchoolAdmin: [await createMember(server, otherSchool.id, 'school_admin'), schoolIds],
    operator: [await createUser(server, { is_operator: true }), schoolIds],
    mosqueAdmin: [await createMember(server, mosqueIds.organizationId, 'mosque_admin'), mosqueIds],
    // Unknown ids, because the admin's DELETE requests would remove the records of the others.
    schoolAdmin: [school.admin, { organizationId }],
    teacher: [school.classTeacher, schoolIds],
    parent: [school.parent, schoolIds],
    student: [school.student, schoolIds],
  };
}

async function createDeletedUser(server: TestServer): Promise<TestClient> {
  const user = await createUser(server);
  await server.pool.query('DELETE FROM users WHERE id = $1', [user.id]);
  return user;
}

/** Sends every route a request without a query or a body, as each actor. */
export async function measureRouteAccess(server: TestServer): Promise<RouteAccess[]> {
  const actorRequests = Object.entries(await createActorRequests(server));
  const routes: RouteAccess[] = [];
  for (const route of listApiRoutes(server)) {
    const requests = actorRequests.map(async ([actor, [client, pathParameters]]) => {
      const response = await client[route.method](buildSamplePath(route, pathParameters));
      return [actor, response] as const;
    });
    const responses = await Promise.all(requests);
    const statuses = Object.fromEntries(responses.map(([actor, { status }]) => [actor, status]));
    const forbiddenActors = responses
      .filter(([, { body }]) => body.error?.code === 'FORBIDDEN')
      .map(([actor]) => actor);
    routes.push({ ...route, statuses, forbiddenActors });
  }
  return routes;
}
